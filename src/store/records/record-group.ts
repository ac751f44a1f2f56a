import { z } from "zod";

import type { KeyValueStorage } from "@/core/key-value-storage";
import { parseJson } from "@/core/parse-json";
import { type StoredRecord, storedRecordSchema } from "@/core/records/stored-record";
import { getMarkGroupShowId, getMarkSummaryKey } from "@/store/storage/storage-keys";
import { backUpValue } from "@/store/storage/stored-json";

import { updateSyncState } from "./sync-state";

const recordGroupSchema = z.compile(z.array(storedRecordSchema));

/** The records under one storage key. */
export type RecordGroup = readonly StoredRecord[];

/** An invalid value is backed up and reduced to its valid records. Sync restores the others. */
export function readGroup(storage: KeyValueStorage, groupKey: string): RecordGroup {
  const json = storage.getString(groupKey);
  if (json === undefined) return [];
  const value = parseJson(json);
  if (z.validate(recordGroupSchema, value)) return value;

  const elements: unknown[] = Array.isArray(value) ? value : [];
  const validRecords = elements.filter((element) => z.validate(storedRecordSchema, element));
  backUpValue(storage, groupKey, json);
  updateSyncState(storage, { isFullPullRequired: true });
  writeGroup(storage, groupKey, validRecords);
  return validRecords;
}

export function writeGroup(storage: KeyValueStorage, groupKey: string, group: RecordGroup): void {
  // The summary is removed first, so that a crash leaves it absent and never stale.
  const showId = getMarkGroupShowId(groupKey);
  if (showId !== null) storage.remove(getMarkSummaryKey(showId));

  if (group.length === 0) storage.remove(groupKey);
  else storage.set(groupKey, JSON.stringify(group));
}
