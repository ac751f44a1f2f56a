import type { Timestamp } from "@/core/dates/calendar-date";
import { removeKeys } from "@/core/key-value-storage";
import { applyReset } from "@/core/records/library-reset";
import { readSyncState, updateSyncState } from "@/store/records/sync-state";
import { updateRecords } from "@/store/records/update-records";
import { raiseMaxModifiedAt } from "@/store/storage/device-state";
import { isGroupKey } from "@/store/storage/storage-keys";

import { openCurrentLibrary } from "./accounts";
import type { AppStore } from "./app-store";
import { deviceStorageAtom } from "./environment";
import { eraseUnsyncedData } from "./erase-unsynced-data";
import { libraryStorageAtom } from "./library-atoms";
import { recordTableAtom } from "./library-state";

/** Returns the timestamp of the account's latest "Delete all", or null if there was none. */
export function getResetAt(store: AppStore): Timestamp | null {
  return store.get(recordTableAtom).getRecord({ recordType: "libraryReset" })?.modifiedAt ?? null;
}

/** Tombstones and queues every record that a reset at `resetAt` erases. */
export function tombstoneRecords(store: AppStore, resetAt: Timestamp): void {
  raiseMaxModifiedAt(store.get(deviceStorageAtom), resetAt);
  const storedRecords = store.get(recordTableAtom).getAllRecords();
  updateRecords(store, storedRecords, (stored) => applyReset(stored, resetAt));
}

/** Applies the stored `libraryReset` to every record once. An interrupted pass runs again. */
export function applyStoredReset(store: AppStore): void {
  const storage = store.get(libraryStorageAtom);
  const resetAt = getResetAt(store);
  if (resetAt === null || resetAt === readSyncState(storage).appliedResetAt) return;
  tombstoneRecords(store, resetAt);
  eraseUnsyncedData(store);
  updateSyncState(storage, { appliedResetAt: resetAt });
}

/** Erases the library from this device only: it writes no tombstones, so nothing reaches the cloud. */
export function eraseLibraryStorage(store: AppStore, isRetained: (key: string) => boolean): void {
  const storage = store.get(libraryStorageAtom);
  try {
    // Records are removed last, so that a crash leaves no cached value of marks that are gone.
    removeKeys(storage, (key) => !isRetained(key) && !isGroupKey(key));
    removeKeys(storage, (key) => !isRetained(key));
  } finally {
    openCurrentLibrary(store);
  }
  eraseUnsyncedData(store);
}
