import { sumBy } from "es-toolkit";
import { atomWithRefresh } from "jotai/vanilla/utils";

import type { StoredRecord } from "@/core/records/stored-record";
import type { AppStore } from "@/store/app-store";
import { recordTableAtom } from "@/store/library-state";

import { readSyncState } from "./sync-state";
import { recordRevisionAtom, updateRecords } from "./update-records";

/** The number of records that wait for upload. */
export const pendingCountAtom = atomWithRefresh((get) => {
  get(recordRevisionAtom);
  const summaries = [...get(recordTableAtom).getSummaries().values()];
  return sumBy(summaries, (summary) => summary.pendingCount);
});

/** Yields the upload queue. A show's marks are read only when the iteration reaches them. */
export function* iteratePendingRecords(store: AppStore): Generator<StoredRecord> {
  const table = store.get(recordTableAtom);
  for (const [groupKey, { pendingCount }] of table.getSummaries()) {
    if (pendingCount > 0) yield* table.getGroup(groupKey).filter((stored) => stored.isPending);
  }
}

/** Queues every record for upload, after the cloud has lost or may have lost its copy. */
export function requeueAllRecords(store: AppStore): void {
  const table = store.get(recordTableAtom);
  const { hasCompletedPull } = readSyncState(table.storage);
  updateRecords(store, table.getAllRecords(), ({ record, changeTag }) => ({
    record,
    // During the first pull, a null tag would make a pulled record count as local only.
    changeTag: hasCompletedPull ? null : changeTag,
    isPending: true,
  }));
}
