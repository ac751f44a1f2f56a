import { focusManager } from "@tanstack/react-query";
import { debounce } from "es-toolkit";
import { useFocusEffect } from "expo-router";
import { useStore } from "jotai";
import { useCallback } from "react";

import { libraryItemsAtom } from "@/store/library-atoms";
import { updateProfileSnapshot } from "@/store/recommendations/recommendation-atoms";

const UPDATE_DELAY_MS = 500;

/**
 * Updates the snapshot just after the screen gains focus. While it has focus, the snapshot follows
 * a bulk change, such as a sync, and a return to the foreground. It does not follow a single
 * addition, because that card must stay and show its checkmark.
 */
export function useProfileSnapshot(): void {
  const store = useStore();

  useFocusEffect(
    useCallback(() => {
      const updateSnapshot = (): void => updateProfileSnapshot(store);
      const timeoutId = setTimeout(updateSnapshot);
      const scheduleUpdate = debounce(updateSnapshot, UPDATE_DELAY_MS);
      const unsubscribeFromAppState = focusManager.subscribe(scheduleUpdate);

      let previousCount = store.get(libraryItemsAtom).size;
      const unsubscribeFromLibrary = store.sub(libraryItemsAtom, () => {
        const itemCount = store.get(libraryItemsAtom).size;
        if (Math.abs(itemCount - previousCount) > 1) scheduleUpdate();
        previousCount = itemCount;
      });

      return () => {
        clearTimeout(timeoutId);
        scheduleUpdate.cancel();
        unsubscribeFromAppState();
        unsubscribeFromLibrary();
      };
    }, [store]),
  );
}
