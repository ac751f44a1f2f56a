import type { Timestamp } from "@/core/dates/calendar-date";

import type { LiveRecord, SyncRecord } from "./record";
import { createTombstone } from "./record-changes";
import type { StoredRecord } from "./stored-record";

type ErasableRecord = LiveRecord<"item" | "rating" | "dismissal" | "episodeMark">;

/** "Delete all" erases every live record that is not newer than `resetAt`, except settings. */
export function isErasedByReset(record: SyncRecord, resetAt: Timestamp): record is ErasableRecord {
  if (record.recordType === "setting" || record.recordType === "libraryReset") return false;
  return !record.deleted && record.modifiedAt <= resetAt;
}

/** The tombstone is stamped with `resetAt`, so that any edit made after the reset wins over it. */
export function applyReset(stored: StoredRecord, resetAt: Timestamp): StoredRecord {
  if (!isErasedByReset(stored.record, resetAt)) return stored;
  const tombstone = { ...createTombstone(stored.record), modifiedAt: resetAt };
  return { record: tombstone, changeTag: stored.changeTag, isPending: true };
}
