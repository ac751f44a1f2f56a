import { getAddedItem, getRatingChanges, getSettingChanges } from "@/core/library/library-changes";
import type { LibraryItem, LibraryList } from "@/core/library/library-item";
import type { Settings } from "@/core/library/settings";
import type { RecordChange } from "@/core/records/record";
import {
  createDismissalChange,
  createItemChange,
  createTitleTombstone,
  LIBRARY_RESET_CHANGE,
} from "@/core/records/record-changes";
import { getTitleKey, type TitleRef, type TitleSnapshot } from "@/core/titles/title";
import { getActionTime, writeRecords } from "@/store/records/write-records";
import { isSettingGroupKey } from "@/store/storage/storage-keys";

import { libraryAccountIdAtom } from "./accounts";
import type { AppStore } from "./app-store";
import { dismissalsAtom, libraryItemsAtom, settingsAtom } from "./library-atoms";
import { applyStoredReset, eraseLibraryStorage } from "./library-reset";

// An action returns its inverse changes: `writeRecords(store, inverseChanges)` undoes it.

export function findLibraryItem(store: AppStore, ref: TitleRef): LibraryItem | undefined {
  return store.get(libraryItemsAtom).get(getTitleKey(ref));
}

/** Adds each title to `list`, or moves it there if it is in the library. */
export function addTitles(
  store: AppStore,
  snapshots: readonly TitleSnapshot[],
  list: LibraryList,
): RecordChange[] {
  const time = getActionTime(store);
  const changes = snapshots.map((snapshot) =>
    createItemChange(getAddedItem(findLibraryItem(store, snapshot), snapshot, list, time)),
  );
  return writeRecords(store, changes);
}

export function addTitle(
  store: AppStore,
  snapshot: TitleSnapshot,
  list: LibraryList,
): RecordChange[] {
  return addTitles(store, [snapshot], list);
}

/** Tombstones the item only, so adding the title again restores its rating and marks. */
export function removeTitle(store: AppStore, ref: TitleRef): RecordChange[] {
  if (!findLibraryItem(store, ref)) return [];
  return writeRecords(store, [createTitleTombstone("item", ref)]);
}

export function rateTitle(
  store: AppStore,
  snapshot: TitleSnapshot,
  userRating: number | null,
): RecordChange[] {
  const item = findLibraryItem(store, snapshot);
  return writeRecords(store, getRatingChanges(item, snapshot, userRating, getActionTime(store)));
}

export function updateSettings(store: AppStore, update: Partial<Settings>): RecordChange[] {
  return writeRecords(store, getSettingChanges(store.get(settingsAtom), update));
}

export function dismissTitle(store: AppStore, snapshot: TitleSnapshot): RecordChange[] {
  const dismissedAt = getActionTime(store).now;
  return writeRecords(store, [createDismissalChange({ ...snapshot, dismissedAt })]);
}

export function restoreDismissedTitle(store: AppStore, ref: TitleRef): RecordChange[] {
  if (!store.get(dismissalsAtom).has(getTitleKey(ref))) return [];
  return writeRecords(store, [createTitleTombstone("dismissal", ref)]);
}

/** Erases everything except settings, on every device of the account. It cannot be undone. */
export function deleteAllLibraryData(store: AppStore): void {
  if (store.get(libraryAccountIdAtom) === null) {
    // Tombstones would delete titles from the cloud library of the account that signs in later.
    eraseLibraryStorage(store, isSettingGroupKey);
    return;
  }
  writeRecords(store, [LIBRARY_RESET_CHANGE]);
  applyStoredReset(store);
}
