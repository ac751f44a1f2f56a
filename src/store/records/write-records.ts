import { atom } from "jotai/vanilla";

import type { ActionTime } from "@/core/library/library-changes";
import { type RecordChange, syncRecordSchema } from "@/core/records/record";
import { createTombstone } from "@/core/records/record-changes";
import type { AppStore } from "@/store/app-store";
import { deviceStorageAtom, environmentAtom } from "@/store/environment";
import { raiseMaxModifiedAt, readMaxModifiedAt } from "@/store/storage/device-state";

import { updateRecords } from "./update-records";

/** Counts the user's actions since launch, so that sync can follow each one. */
export const actionCountAtom = atom(0);

export function getActionTime(store: AppStore): ActionTime {
  const now = store.get(environmentAtom).getCurrentTime();
  const maxModifiedAt = readMaxModifiedAt(store.get(deviceStorageAtom));
  return { now, monotonicNow: Math.max(now, maxModifiedAt + 1) };
}

/**
 * The write path of every user action: validates `changes`, stamps them with one timestamp, stores
 * and queues them, and updates the atoms. Returns the inverse changes; writing those undoes the
 * action. Throws before any write if a change is invalid, and throws if a storage write fails.
 */
export function writeRecords(store: AppStore, changes: readonly RecordChange[]): RecordChange[] {
  if (changes.length === 0) return [];
  const modifiedAt = getActionTime(store).monotonicNow;
  const inputs = changes.map((change) => ({
    record: syncRecordSchema.parse({ ...change, modifiedAt }),
  }));

  const inverseChanges: RecordChange[] = [];
  raiseMaxModifiedAt(store.get(deviceStorageAtom), modifiedAt);
  updateRecords(store, inputs, ({ record }, current) => {
    if (record.recordType !== "libraryReset") {
      inverseChanges.push(current?.record ?? createTombstone(record));
    }
    return { record, changeTag: current?.changeTag ?? null, isPending: true };
  });
  store.set(actionCountAtom, (count) => count + 1);

  // Reversed, so that a record that `changes` contains twice ends in its original state.
  return inverseChanges.reverse();
}
