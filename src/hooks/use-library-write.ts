import { useStore } from "jotai";

import type { RecordChange } from "@/core/records/record";
import { playChangeHaptic } from "@/lib/haptics";
import { useServices } from "@/lib/services";
import { actionToastAtom } from "@/lib/toasts";
import type { AppStore } from "@/store/app-store";
import { writeRecords } from "@/store/records/write-records";

/**
 * Runs a store `action`, which returns its inverse changes, and returns whether it was saved.
 * With `undoMessage`, a toast shows that message and offers Undo.
 */
type WriteLibrary = (action: (store: AppStore) => RecordChange[], undoMessage?: string) => boolean;

/** Every change that a user makes goes through here, for its haptic, Undo and failure alert. */
export function useLibraryWrite(): WriteLibrary {
  const store = useStore();
  const { showAlert } = useServices();

  function tryAction(action: (store: AppStore) => RecordChange[]): RecordChange[] | null {
    // An earlier Undo would overwrite this change if both concern the same record.
    store.set(actionToastAtom, null);
    try {
      const inverseChanges = action(store);
      playChangeHaptic();
      return inverseChanges;
    } catch (error) {
      console.warn("A library write failed", error);
      showAlert(
        "Couldn’t save this change",
        "Check that this device has free storage, then try again.",
      );
      return null;
    }
  }

  return (action, undoMessage) => {
    const inverseChanges = tryAction(action);
    if (inverseChanges && undoMessage !== undefined) {
      store.set(actionToastAtom, {
        message: undoMessage,
        action: {
          label: "Undo",
          onPress: () => tryAction(() => writeRecords(store, inverseChanges)),
        },
      });
    }
    return inverseChanges !== null;
  };
}
