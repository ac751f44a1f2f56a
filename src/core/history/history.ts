import { groupBy, takeWhile } from "es-toolkit";

import type { CalendarDate, Timestamp } from "@/core/dates/calendar-date";
import { getWatchDate, getWatchTimestamp, type WatchTime } from "@/core/dates/watch-time";
import { compareEpisodes } from "@/core/episodes/episode";
import { renumberMark, type ResolvedMark } from "@/core/episodes/marked-episodes";
import type { LibraryItem } from "@/core/library/library-item";

import { getWatchMonth, type WatchedTitle } from "./watch-totals";

/** One title in one month. History loads these in order, so that it reads few shows' marks. */
interface TitleMonth {
  item: LibraryItem;
  month: string | null;
}

/** A movie, or consecutive episodes of one season that were watched on the same day. */
export interface HistoryEntry {
  item: LibraryItem;
  date: CalendarDate | null;
  /** Orders the entries. 0 if the date is unknown. */
  timestamp: Timestamp;
  /** In episode order. Empty for a movie. */
  marks: ResolvedMark[];
}

/** Returns the months newest first, with the unknown month last. */
export function listTitleMonths(titles: WatchedTitle[]): TitleMonth[] {
  const titleMonths = titles.flatMap(({ item, totals }) =>
    totals.map(({ month }) => ({ item, month })),
  );
  const groups = groupBy(titleMonths, ({ month }) => month ?? "");
  return Object.keys(groups)
    .sort()
    .reverse()
    .flatMap((month) => groups[month] ?? []);
}

/** Returns the first `count` elements and the rest of the last one's month, so no day is partial. */
export function takeWholeMonths(titleMonths: TitleMonth[], count: number): TitleMonth[] {
  const lastMonth = titleMonths[count - 1]?.month;
  if (!lastMonth) return titleMonths.slice(0, count);
  return takeWhile(titleMonths, ({ month }) => month !== null && month >= lastMonth);
}

function createEntry(
  item: LibraryItem,
  watchedAt: WatchTime | null,
  marks: ResolvedMark[],
): HistoryEntry {
  if (watchedAt === null) return { item, date: null, timestamp: 0, marks };
  return { item, date: getWatchDate(watchedAt), timestamp: getWatchTimestamp(watchedAt), marks };
}

function isContinuation(entry: HistoryEntry, resolvedMark: ResolvedMark): boolean {
  const { watchedAt } = resolvedMark.mark;
  const lastMark = entry.marks.at(-1);
  if (!lastMark || entry.date !== (watchedAt === null ? null : getWatchDate(watchedAt))) {
    return false;
  }
  const [last, next] = [renumberMark(lastMark), renumberMark(resolvedMark)];
  return next.season === last.season && next.episode === last.episode + 1;
}

/** Returns the later episodes' entries first. */
function groupEpisodes(item: LibraryItem, resolvedMarks: ResolvedMark[]): HistoryEntry[] {
  const orderedMarks = [...resolvedMarks].sort((first, second) =>
    compareEpisodes(renumberMark(first), renumberMark(second)),
  );
  const entries: HistoryEntry[] = [];
  for (const resolvedMark of orderedMarks) {
    const lastEntry = entries.at(-1);
    if (lastEntry && isContinuation(lastEntry, resolvedMark)) lastEntry.marks.push(resolvedMark);
    else entries.push(createEntry(item, resolvedMark.mark.watchedAt, [resolvedMark]));
  }
  return entries.reverse();
}

/** Returns the entries of `titleMonths`, newest first. */
export function getHistoryEntries(
  titleMonths: TitleMonth[],
  getMarks: (tmdbId: number) => ResolvedMark[],
): HistoryEntry[] {
  return titleMonths
    .flatMap(({ item, month }) => {
      if (item.mediaType === "movie") return createEntry(item, item.watchedAt, []);
      const marks = getMarks(item.tmdbId).filter(
        ({ mark }) => getWatchMonth(mark.watchedAt) === month,
      );
      return groupEpisodes(item, marks);
    })
    .sort((first, second) => second.timestamp - first.timestamp);
}
