import type { KeyValueStorage } from "@/core/key-value-storage";
import type { RecordRef } from "@/core/records/record";
import { getRecordKey } from "@/core/records/record-id";

const GROUP_PREFIX = "records/";
const MARK_GROUP_PREFIX = "records/marks-";
const SETTING_GROUP_PREFIX = "records/setting-";
const SHOW_PROGRESS_PREFIX = "showProgress/";
const WATCH_TOTALS_PREFIX = "watchTotals/";

/** A group is the records under one storage key: all marks of a show, or any other single record. */
export function getGroupKey(ref: RecordRef): string {
  return ref.recordType === "episodeMark"
    ? getMarkGroupKey(ref.tmdbId)
    : GROUP_PREFIX + getRecordKey(ref);
}

export function isGroupKey(key: string): boolean {
  return key.startsWith(GROUP_PREFIX);
}

export function isSettingGroupKey(key: string): boolean {
  return key.startsWith(SETTING_GROUP_PREFIX);
}

export function getMarkGroupKey(tmdbId: number): string {
  return `${MARK_GROUP_PREFIX}${tmdbId}`;
}

/** Returns the `tmdbId` of the show whose marks `groupKey` holds, or null for any other group. */
export function getMarkGroupShowId(groupKey: string): number | null {
  if (!groupKey.startsWith(MARK_GROUP_PREFIX)) return null;
  return Number(groupKey.slice(MARK_GROUP_PREFIX.length));
}

export function getMarkSummaryKey(tmdbId: number): string {
  return `markSummary/${tmdbId}`;
}

export function getShowProgressKey(tmdbId: number): string {
  return `${SHOW_PROGRESS_PREFIX}${tmdbId}`;
}

export function getWatchTotalsKey(tmdbId: number): string {
  return `${WATCH_TOTALS_PREFIX}${tmdbId}`;
}

export function isDerivedShowKey(key: string): boolean {
  return key.startsWith(SHOW_PROGRESS_PREFIX) || key.startsWith(WATCH_TOTALS_PREFIX);
}

/** Call before a show's marks or episodes change, so that a crash leaves no stale cached value. */
export function removeDerivedShowValues(libraryStorage: KeyValueStorage, tmdbId: number): void {
  libraryStorage.remove(getShowProgressKey(tmdbId));
  libraryStorage.remove(getWatchTotalsKey(tmdbId));
}
