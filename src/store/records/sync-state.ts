import { z } from "zod";

import type { KeyValueStorage } from "@/core/key-value-storage";
import { readStoredJson } from "@/store/storage/stored-json";

export const SYNC_STATE_KEY = "syncState";

const syncStateSchema = z.object({
  /** Where the next pull starts. */
  changeToken: z.string().nullable(),
  lastSyncAt: z.number().nullable(),
  /** False until the first pull has reached its last page. */
  hasCompletedPull: z.boolean(),
  /** True after an invalid stored record was dropped, which a pull from the start restores. */
  isFullPullRequired: z.boolean(),
  /** True from when the user deletes the app's iCloud data until they choose how to continue. */
  isZoneDeleted: z.boolean(),
  /** True while a payload of a newer `schemaVersion` than `payloadSchemaVersion` is stored. */
  hasNewerPayloads: z.boolean(),
  /** The highest `schemaVersion` that the app could read when it last skipped a payload. */
  payloadSchemaVersion: z.int().default(1),
  /** The `modifiedAt` of the last `libraryReset` that was applied to every stored record. */
  appliedResetAt: z.number().nullable(),
});

/** One library's sync bookkeeping. It never leaves the device. */
type SyncState = z.infer<typeof syncStateSchema>;

const INITIAL_SYNC_STATE: SyncState = {
  changeToken: null,
  lastSyncAt: null,
  hasCompletedPull: false,
  isFullPullRequired: false,
  isZoneDeleted: false,
  hasNewerPayloads: false,
  payloadSchemaVersion: 1,
  appliedResetAt: null,
};

export function readSyncState(libraryStorage: KeyValueStorage): SyncState {
  return readStoredJson(libraryStorage, SYNC_STATE_KEY, syncStateSchema) ?? INITIAL_SYNC_STATE;
}

export function updateSyncState(libraryStorage: KeyValueStorage, update: Partial<SyncState>): void {
  const syncState = { ...readSyncState(libraryStorage), ...update };
  libraryStorage.set(SYNC_STATE_KEY, JSON.stringify(syncState));
}
