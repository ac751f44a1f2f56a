import { z } from "zod";

import type { KeyValueStorage } from "@/core/key-value-storage";
import { readCachedJson, writeCachedJson } from "@/store/storage/cached-json";
import { getMarkSummaryKey } from "@/store/storage/storage-keys";

import type { RecordGroup } from "./record-group";

const groupSummarySchema = z.object({
  pendingCount: z.int(),
  /** The lowest `modifiedAt` among the tombstones that are not pending. */
  oldestTombstoneAt: z.number().nullable(),
});

/** What sync needs to know about a group. A show's is stored, so that its marks stay unread. */
export type GroupSummary = z.infer<typeof groupSummarySchema>;

export function summarizeGroup(group: RecordGroup): GroupSummary {
  let pendingCount = 0;
  let oldestTombstoneAt: number | null = null;
  for (const { record, isPending } of group) {
    if (isPending) {
      pendingCount += 1;
    } else if (record.deleted) {
      oldestTombstoneAt = Math.min(oldestTombstoneAt ?? Infinity, record.modifiedAt);
    }
  }
  return { pendingCount, oldestTombstoneAt };
}

export function readMarkSummary(storage: KeyValueStorage, showId: number): GroupSummary | null {
  return readCachedJson(storage, getMarkSummaryKey(showId), groupSummarySchema);
}

export function cacheMarkSummary(
  storage: KeyValueStorage,
  showId: number,
  summary: GroupSummary,
): void {
  writeCachedJson(storage, getMarkSummaryKey(showId), summary);
}
