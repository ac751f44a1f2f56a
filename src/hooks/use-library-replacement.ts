import { useStore } from "jotai";
import { useEffect } from "react";

import { clearCatalogCache } from "@/catalog/query-client";
import { discardImportUndo } from "@/jobs/import/import-state";
import { useServices } from "@/lib/services";
import { actionToastAtom } from "@/lib/toasts";
import { eraseCountAtom, libraryGenerationAtom } from "@/store/library-generation";
import { updateProfileSnapshot } from "@/store/recommendations/recommendation-atoms";

/** Discards the state that belongs to a library once it is erased or another account's is opened. */
export function useLibraryReplacement(): void {
  const store = useStore();
  const { openStorage } = useServices();

  useEffect(
    () =>
      store.sub(libraryGenerationAtom, () => {
        store.set(actionToastAtom, null);
        discardImportUndo(store);
        updateProfileSnapshot(store);
      }),
    [store],
  );

  useEffect(
    () => store.sub(eraseCountAtom, () => clearCatalogCache(openStorage)),
    [store, openStorage],
  );
}
