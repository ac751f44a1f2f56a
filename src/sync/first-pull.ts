import { isErasedByReset } from "@/core/records/library-reset";
import type { StoredRecord } from "@/core/records/stored-record";
import type { AppStore } from "@/store/app-store";
import { deviceStorageAtom } from "@/store/environment";
import { libraryStorageAtom } from "@/store/library-atoms";
import { getResetAt, tombstoneRecords } from "@/store/library-reset";
import { iteratePendingRecords } from "@/store/records/pending-records";
import { updateSyncState } from "@/store/records/sync-state";
import { updateRecords } from "@/store/records/update-records";
import { raiseMaxModifiedAt } from "@/store/storage/device-state";

/** Until the first pull completes, only records that were created on this device lack a tag. */
export function isLocalOnly(stored: StoredRecord): boolean {
  return stored.changeTag === null;
}

/**
 * Signing in never erases a local library: records that the account's earlier "Delete all" would
 * erase are stamped just after it. Edits made on other devices since then still win.
 */
export function completeFirstPull(store: AppStore): void {
  const resetAt = getResetAt(store);
  if (resetAt !== null) {
    const modifiedAt = resetAt + 1;
    const adoptedRecords = [...iteratePendingRecords(store)].filter(
      (stored) => isLocalOnly(stored) && isErasedByReset(stored.record, resetAt),
    );
    raiseMaxModifiedAt(store.get(deviceStorageAtom), modifiedAt);
    updateRecords(store, adoptedRecords, (stored) => ({
      ...stored,
      record: { ...stored.record, modifiedAt },
    }));
    tombstoneRecords(store, resetAt);
  }
  updateSyncState(store.get(libraryStorageAtom), {
    hasCompletedPull: true,
    appliedResetAt: resetAt,
  });
}
