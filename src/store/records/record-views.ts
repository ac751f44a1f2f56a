import { getDefaultSettings } from "@/core/library/default-settings";
import type { LibraryItem } from "@/core/library/library-item";
import { type Settings, settingsSchema } from "@/core/library/settings";
import {
  type Dismissal,
  isLiveRecord,
  type LiveRecord,
  type SyncRecord,
} from "@/core/records/record";
import { getTitleKey, type TitleKey, type TitleRef, toTitleSnapshot } from "@/core/titles/title";

import type { RecordTable } from "./record-table";

function toLibraryItem(
  key: TitleKey,
  item: LiveRecord<"item">,
  userRating: number | null,
): LibraryItem {
  return {
    key,
    mediaType: item.mediaType,
    tmdbId: item.tmdbId,
    title: item.title,
    posterPath: item.posterPath,
    releaseYear: item.releaseYear,
    voteAverage: item.voteAverage,
    list: item.list,
    dateAdded: item.dateAdded,
    listChangedAt: item.listChangedAt,
    watchedAt: item.watchedAt,
    isStopped: item.isStopped,
    userRating,
  };
}

/** Joins every live item in `records` with its rating. A rating without an item stays hidden. */
export function joinLibraryItems(records: readonly SyncRecord[]): Map<TitleKey, LibraryItem> {
  const ratings = new Map<TitleKey, number>();
  for (const record of records) {
    if (isLiveRecord(record, "rating")) ratings.set(getTitleKey(record), record.userRating);
  }

  const items = new Map<TitleKey, LibraryItem>();
  for (const record of records) {
    if (!isLiveRecord(record, "item")) continue;
    const key = getTitleKey(record);
    items.set(key, toLibraryItem(key, record, ratings.get(key) ?? null));
  }
  return items;
}

export function readLibraryItem(table: RecordTable, ref: TitleRef): LibraryItem | undefined {
  const { mediaType, tmdbId } = ref;
  const item = table.getRecord({ recordType: "item", mediaType, tmdbId });
  if (!isLiveRecord(item, "item")) return undefined;
  const rating = table.getRecord({ recordType: "rating", mediaType, tmdbId });
  const userRating = isLiveRecord(rating, "rating") ? rating.userRating : null;
  return toLibraryItem(getTitleKey(ref), item, userRating);
}

export function readDismissal(table: RecordTable, ref: TitleRef): Dismissal | undefined {
  const { mediaType, tmdbId } = ref;
  const record = table.getRecord({ recordType: "dismissal", mediaType, tmdbId });
  if (!isLiveRecord(record, "dismissal")) return undefined;
  return { ...toTitleSnapshot(record), dismissedAt: record.dismissedAt };
}

export function readSettings(table: RecordTable, deviceRegion: string | null): Settings {
  const values: Record<string, unknown> = getDefaultSettings(deviceRegion);
  for (const name of settingsSchema.keyof().options) {
    const record = table.getRecord({ recordType: "setting", name });
    if (isLiveRecord(record, "setting")) values[name] = record.value;
  }
  return settingsSchema.parse(values);
}

/** Returns `values` with the titles in `refs` read again. The other values keep their identity. */
export function refreshTitles<Value>(
  table: RecordTable,
  values: ReadonlyMap<TitleKey, Value>,
  refs: readonly TitleRef[],
  readValue: (table: RecordTable, ref: TitleRef) => Value | undefined,
): ReadonlyMap<TitleKey, Value> {
  if (refs.length === 0) return values;
  const nextValues = new Map(values);
  for (const ref of refs) {
    const value = readValue(table, ref);
    if (value === undefined) nextValues.delete(getTitleKey(ref));
    else nextValues.set(getTitleKey(ref), value);
  }
  return nextValues;
}
