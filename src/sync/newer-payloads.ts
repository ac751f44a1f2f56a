import { type KeyValueStorage, removeKeys } from "@/core/key-value-storage";
import { PAYLOAD_SCHEMA_VERSION } from "@/core/records/record-payload";
import { readSyncState, updateSyncState } from "@/store/records/sync-state";

import type { CloudRecord } from "./cloud-store";

const KEY_PREFIX = "newerPayload/";

export function saveNewerPayload(storage: KeyValueStorage, { id, payload }: CloudRecord): void {
  updateSyncState(storage, {
    hasNewerPayloads: true,
    payloadSchemaVersion: PAYLOAD_SCHEMA_VERSION,
  });
  storage.set(KEY_PREFIX + id, payload);
}

/** True if a newer version of the app wrote the cloud's record, which must not be overwritten. */
export function hasNewerPayload(storage: KeyValueStorage, recordId: string): boolean {
  return storage.getString(KEY_PREFIX + recordId) !== undefined;
}

/** True if an older version of the app skipped payloads, which this version may be able to read. */
export function canRetryNewerPayloads(storage: KeyValueStorage): boolean {
  const { hasNewerPayloads, payloadSchemaVersion } = readSyncState(storage);
  return hasNewerPayloads && payloadSchemaVersion < PAYLOAD_SCHEMA_VERSION;
}

/** Call before a pull from the start, which saves again each payload that is still too new. */
export function discardNewerPayloads(storage: KeyValueStorage): void {
  if (!readSyncState(storage).hasNewerPayloads) return;
  removeKeys(storage, (key) => key.startsWith(KEY_PREFIX));
  updateSyncState(storage, { hasNewerPayloads: false });
}
