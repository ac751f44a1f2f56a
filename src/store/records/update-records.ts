import { groupBy } from "es-toolkit";
import { atom } from "jotai/vanilla";

import type { RecordRef, SyncRecord } from "@/core/records/record";
import { getRecordKey } from "@/core/records/record-id";
import type { StoredRecord } from "@/core/records/stored-record";
import type { AppStore } from "@/store/app-store";
import { recordTableAtom } from "@/store/library-state";
import {
  getGroupKey,
  getMarkGroupShowId,
  removeDerivedShowValues,
} from "@/store/storage/storage-keys";

import { publishRecords } from "./deferred-items";
import type { RecordGroup } from "./record-group";

/** Increases whenever stored records change, including their tags and pending flags. */
export const recordRevisionAtom = atom(0);

function indexByRecordKey(group: RecordGroup): Map<string, StoredRecord> {
  const storedByKey = new Map<string, StoredRecord>();
  for (const stored of group) storedByKey.set(getRecordKey(stored.record), stored);
  return storedByKey;
}

/**
 * Replaces the stored version of each input's record with the result of `getNext`, which returns
 * `current` to keep it. Each group is written at most once, in the order of `inputs`. If a write
 * throws, the groups before it stay written and the atoms show exactly those.
 */
export function updateRecords<Input extends { record: SyncRecord }>(
  store: AppStore,
  inputs: readonly Input[],
  getNext: (input: Input, current: StoredRecord | undefined) => StoredRecord,
): void {
  const table = store.get(recordTableAtom);
  const inputsByGroupKey = groupBy(inputs, (input) => getGroupKey(input.record));
  const changedRefsByGroup: RecordRef[][] = [];

  try {
    for (const [groupKey, groupInputs] of Object.entries(inputsByGroupKey)) {
      const storedByKey = indexByRecordKey(table.getGroup(groupKey));
      const changedRefs: RecordRef[] = [];
      let isGroupChanged = false;

      for (const input of groupInputs) {
        const recordKey = getRecordKey(input.record);
        const current = storedByKey.get(recordKey);
        const next = getNext(input, current);
        storedByKey.set(recordKey, next);
        if (next !== current) isGroupChanged = true;
        if (next.record !== current?.record) changedRefs.push(next.record);
      }

      const showId = getMarkGroupShowId(groupKey);
      if (showId !== null && changedRefs.length > 0) {
        removeDerivedShowValues(table.storage, showId);
      }
      if (isGroupChanged) {
        table.setGroup(groupKey, [...storedByKey.values()]);
        changedRefsByGroup.push(changedRefs);
      }
    }
  } finally {
    if (changedRefsByGroup.length > 0) {
      publishRecords(store, changedRefsByGroup.flat());
      store.set(recordRevisionAtom, (revision) => revision + 1);
    }
  }
}
