import type { Timestamp } from "@/core/dates/calendar-date";
import { applyReset } from "@/core/records/library-reset";

import type { AppStore } from "./app-store";
import { raiseMaxModifiedAt } from "./device-state";
import { deviceStorageAtom } from "./environment";
import { libraryStorageAtom } from "./library-atoms";
import { recordTableAtom } from "./library-state";
import { readSyncState, updateSyncState } from "./sync-state";
import { updateRecords } from "./update-records";

/** Returns the timestamp of the account's latest "Delete all", or null if there was none. */
export function getResetAt(store: AppStore): Timestamp | null {
  return store.get(recordTableAtom).getRecord({ recordType: "libraryReset" })?.modifiedAt ?? null;
}

/** Tombstones and queues every record that a reset at `resetAt` erases. */
export function eraseRecords(store: AppStore, resetAt: Timestamp): void {
  raiseMaxModifiedAt(store.get(deviceStorageAtom), resetAt);
  const storedRecords = store.get(recordTableAtom).getAllRecords();
  updateRecords(store, storedRecords, (stored) => applyReset(stored, resetAt));
}

/** Applies the stored `libraryReset` to every record once. An interrupted pass runs again. */
export function applyStoredReset(store: AppStore): void {
  const storage = store.get(libraryStorageAtom);
  const resetAt = getResetAt(store);
  if (resetAt === null || resetAt === readSyncState(storage).appliedResetAt) return;
  eraseRecords(store, resetAt);
  updateSyncState(storage, { appliedResetAt: resetAt });
}
