import { intersectionBy } from "es-toolkit";

import type { CalendarDate } from "@/core/dates/calendar-date";
import { formatEpisodeCode } from "@/core/episodes/episode";
import type { HistoryEntry } from "@/core/history/history";
import type { RecordChange } from "@/core/records/record";
import { createItemChange, createMarkChange } from "@/core/records/record-changes";
import type { AppStore } from "@/store/app-store";
import { findLibraryItem } from "@/store/library-actions";
import { episodeMarksAtom } from "@/store/library-atoms";
import { writeRecords } from "@/store/records/write-records";

/**
 * Sets when `entry` was watched, or null for unknown, and returns the inverse changes. It starts
 * from the current records, so it restores nothing that sync has removed since `entry` was read.
 */
export function setWatchDate(
  store: AppStore,
  entry: HistoryEntry,
  watchedAt: CalendarDate | null,
): RecordChange[] {
  const item = findLibraryItem(store, entry.item);
  if (!item) return [];
  if (item.mediaType === "movie") {
    return writeRecords(store, [createItemChange({ ...item, watchedAt })]);
  }

  const entryMarks = entry.marks.map(({ mark }) => mark);
  const marks = intersectionBy(
    store.get(episodeMarksAtom(item.tmdbId)),
    entryMarks,
    formatEpisodeCode,
  );
  return writeRecords(
    store,
    marks.map((mark) => createMarkChange({ ...mark, watchedAt })),
  );
}
