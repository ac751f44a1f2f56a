import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";
import { atomWithLazy } from "jotai/vanilla/utils";

import type { LibraryItem } from "@/core/library/library-item";
import type { Settings } from "@/core/library/settings";
import type { Dismissal, RecordRef, SyncRecord } from "@/core/records/record";
import type { TitleKey, TitleRef } from "@/core/titles/title";
import { RecordTable } from "@/store/records/record-table";
import {
  joinLibraryItems,
  readDismissal,
  readLibraryItem,
  readSettings,
  refreshTitles,
} from "@/store/records/record-views";
import { getMarkGroupShowId } from "@/store/storage/storage-keys";

import { environmentAtom, throwUninitialized } from "./environment";

// Only this file sets these atoms. The rest of the app reads them through library-atoms.ts.
export const recordTableAtom = atomWithLazy<RecordTable>(throwUninitialized);
export const storageIdStateAtom = atomWithLazy<string>(throwUninitialized);
export const itemsStateAtom = atom<ReadonlyMap<TitleKey, LibraryItem>>(new Map());
export const dismissalsStateAtom = atom<ReadonlyMap<TitleKey, Dismissal>>(new Map());
export const settingsStateAtom = atomWithLazy<Settings>(throwUninitialized);
export const openCountAtom = atom(0);
export const allMarksWriteCountAtom = atom(0);
export const markWriteCountAtom = atomFamily((_tmdbId: number) => atom(0));

/** Updates the atoms that show the records in `refs`, and notifies subscribers once. */
export const publishRecordsAtom = atom(null, (get, set, refs: readonly RecordRef[]) => {
  const table = get(recordTableAtom);
  const itemRefs: TitleRef[] = [];
  const dismissalRefs: TitleRef[] = [];
  const showIds = new Set<number>();
  let hasSetting = false;

  for (const ref of refs) {
    if (ref.recordType === "item" || ref.recordType === "rating") itemRefs.push(ref);
    else if (ref.recordType === "dismissal") dismissalRefs.push(ref);
    else if (ref.recordType === "episodeMark") showIds.add(ref.tmdbId);
    else if (ref.recordType === "setting") hasSetting = true;
  }

  set(itemsStateAtom, (items) => refreshTitles(table, items, itemRefs, readLibraryItem));
  set(dismissalsStateAtom, (dismissals) =>
    refreshTitles(table, dismissals, dismissalRefs, readDismissal),
  );
  for (const showId of showIds) set(markWriteCountAtom(showId), (count) => count + 1);
  if (showIds.size > 0) set(allMarksWriteCountAtom, (count) => count + 1);
  if (hasSetting) set(settingsStateAtom, readSettings(table, get(environmentAtom).deviceRegion));
});

/** Replaces the current library with the one in `storageId`. Reads every record except marks. */
export const openLibraryAtom = atom(null, (get, set, storageId: string) => {
  const { openStorage, deviceRegion } = get(environmentAtom);
  const table = new RecordTable(openStorage(storageId));
  const records: SyncRecord[] = [];
  for (const groupKey of table.getGroupKeys()) {
    if (getMarkGroupShowId(groupKey) !== null) continue;
    for (const { record } of table.getGroup(groupKey)) records.push(record);
  }
  const dismissalRefs = records.filter((record) => record.recordType === "dismissal");

  set(recordTableAtom, table);
  set(storageIdStateAtom, storageId);
  set(itemsStateAtom, joinLibraryItems(records));
  set(dismissalsStateAtom, refreshTitles(table, new Map(), dismissalRefs, readDismissal));
  set(settingsStateAtom, readSettings(table, deviceRegion));
  set(openCountAtom, (count) => count + 1);
});
