import { DAY_MS } from "@/core/dates/durations";
import type { AppStore } from "@/store/app-store";
import { environmentAtom } from "@/store/environment";
import { recordTableAtom } from "@/store/library-state";

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

/** Drops old, uploaded tombstones from the device. The cloud keeps them for devices still offline. */
export function purgeTombstones(store: AppStore): void {
  const table = store.get(recordTableAtom);
  const cutoff = store.get(environmentAtom).getCurrentTime() - TOMBSTONE_RETENTION_MS;

  for (const [groupKey, { oldestTombstoneAt }] of table.getSummaries()) {
    if (oldestTombstoneAt === null || oldestTombstoneAt >= cutoff) continue;
    const retainedRecords = table
      .getGroup(groupKey)
      .filter(
        ({ record, isPending }) => isPending || !record.deleted || record.modifiedAt >= cutoff,
      );
    table.setGroup(groupKey, retainedRecords);
  }
}
