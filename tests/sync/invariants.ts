import { isEqual, maxBy, sortBy, uniq } from "es-toolkit";

import { isLiveRecord, type SyncRecord } from "@/core/records/record";
import { getRecordKey } from "@/core/records/record-id";
import { getTitleKey } from "@/core/titles/title";
import {
  dismissalsAtom,
  episodeMarksAtom,
  libraryItemsAtom,
  settingsAtom,
} from "@/store/library-atoms";
import { recordTableAtom } from "@/store/library-state";
import { pendingCountAtom } from "@/store/records/pending-records";

import type { TestDevice } from "../support/test-device";
import { DARK } from "../support/title-fixtures";
import type { Write } from "./simulated-device";

/** One account after the faults have stopped and every device has synced. */
export interface Outcome {
  devices: TestDevice[];
  freshInstall: TestDevice;
  cloudRecords: SyncRecord[];
  /** Every write that a user made under this account. */
  writes: Write[];
}

function getVisibleLibrary({ store }: TestDevice): object {
  return {
    items: Object.fromEntries(store.get(libraryItemsAtom)),
    dismissals: Object.fromEntries(store.get(dismissalsAtom)),
    marks: sortBy(store.get(episodeMarksAtom(DARK.tmdbId)), ["episode"]),
    settings: store.get(settingsAtom),
  };
}

function getResetTimes(writes: Write[]): number[] {
  return writes
    .filter(({ record }) => record.recordType === "libraryReset")
    .map(({ record }) => record.modifiedAt);
}

function getRecordWrites(writes: Write[], record: SyncRecord): Write[] {
  return writes.filter((write) => getRecordKey(write.record) === getRecordKey(record));
}

/** True if `record` is a write that a sign-in stamped again so that it survives a "Delete all". */
function isAdopted(record: SyncRecord, writes: Write[]): boolean {
  const { modifiedAt } = record;
  return (
    getResetTimes(writes).includes(modifiedAt - 1) &&
    writes.some(
      (write) => write.isBeforeFirstPull && isEqual({ ...write.record, modifiedAt }, record),
    )
  );
}

export function expectDevicesToAgree({ devices, freshInstall }: Outcome): void {
  for (const device of devices) {
    const storedRecords = device.store.get(recordTableAtom).getAllRecords();
    expect(getVisibleLibrary(device)).toEqual(getVisibleLibrary(freshInstall));
    expect(storedRecords.filter((stored) => stored.isPending)).toEqual([]);
    expect(device.store.get(pendingCountAtom)).toBe(0);
  }
}

export function expectOneLiveItemPerTitle({ cloudRecords }: Outcome): void {
  const titleKeys = cloudRecords.filter((record) => isLiveRecord(record, "item")).map(getTitleKey);
  expect(titleKeys).toEqual(uniq(titleKeys));
}

export function expectWritesLostOnlyToLaterOnes({ cloudRecords, writes }: Outcome): void {
  const winnersByKey = new Map(cloudRecords.map((record) => [getRecordKey(record), record]));
  for (const { record, replacedRecord } of writes) {
    const winner = winnersByKey.get(getRecordKey(record));
    expect(winner?.modifiedAt).toBeGreaterThanOrEqual(record.modifiedAt);
    // Whatever the clocks say, an action is later than the version that the user saw.
    expect(winner).not.toEqual(replacedRecord);
  }
}

export function expectDeletedTitlesToBeAbsent({ cloudRecords, writes }: Outcome): void {
  const lastResetAt = Math.max(0, ...getResetTimes(writes));
  for (const item of cloudRecords.filter((record) => isLiveRecord(record, "item"))) {
    const removals = getRecordWrites(writes, item).filter(({ record }) => record.deleted);
    const lastRemoval = maxBy(removals, ({ record }) => record.modifiedAt);
    expect(item.modifiedAt).toBeGreaterThanOrEqual(lastRemoval?.record.modifiedAt ?? 0);
    expect(item.modifiedAt).toBeGreaterThan(lastResetAt);
  }
}

export function expectOnlyOwnRecords({ cloudRecords, writes }: Outcome): void {
  const foreignRecords = cloudRecords.filter((record) => {
    const recordWrites = getRecordWrites(writes, record);
    const isWritten = recordWrites.some((write) => isEqual(write.record, record));
    const isErased =
      record.deleted &&
      recordWrites.length > 0 &&
      getResetTimes(writes).includes(record.modifiedAt);
    return !isWritten && !isErased && !isAdopted(record, writes);
  });
  expect(foreignRecords).toEqual([]);
}
