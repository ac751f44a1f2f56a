import { z } from "zod";

import type { Timestamp } from "@/core/dates/calendar-date";
import type { KeyValueStorage } from "@/core/key-value-storage";

import { readStoredJson } from "./stored-json";

const STORAGE_SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = "schemaVersion";
const MAX_MODIFIED_AT_KEY = "maxModifiedAt";

const storedNumberSchema = z.number();

export class NewerStorageError extends Error {}

/** Records the schema version on first launch. Throws rather than open data of a newer version. */
export function initializeSchemaVersion(deviceStorage: KeyValueStorage): void {
  const storedVersion = readStoredJson(deviceStorage, SCHEMA_VERSION_KEY, storedNumberSchema);
  if (storedVersion === undefined) {
    deviceStorage.set(SCHEMA_VERSION_KEY, String(STORAGE_SCHEMA_VERSION));
  } else if (storedVersion > STORAGE_SCHEMA_VERSION) {
    throw new NewerStorageError(
      `Stored schemaVersion ${storedVersion} is newer than supported version ${STORAGE_SCHEMA_VERSION}`,
    );
  }
}

/** Returns the highest `modifiedAt` that this device has written or received under any account. */
export function readMaxModifiedAt(deviceStorage: KeyValueStorage): Timestamp {
  return readStoredJson(deviceStorage, MAX_MODIFIED_AT_KEY, storedNumberSchema) ?? 0;
}

/** Call before storing a record with `modifiedAt`, so that a crash cannot leave the maximum lower. */
export function raiseMaxModifiedAt(deviceStorage: KeyValueStorage, modifiedAt: Timestamp): void {
  if (modifiedAt > readMaxModifiedAt(deviceStorage)) {
    deviceStorage.set(MAX_MODIFIED_AT_KEY, String(modifiedAt));
  }
}
