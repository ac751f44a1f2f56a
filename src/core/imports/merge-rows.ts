import { maxBy, minBy } from "es-toolkit";

import type { Timestamp } from "@/core/dates/calendar-date";
import { getWatchTimestamp, type WatchTime } from "@/core/dates/watch-time";
import { formatEpisodeCode } from "@/core/episodes/episode";
import type { TitleSnapshot } from "@/core/titles/title";

import type { ImportRow } from "./import-row";
import type { ImportedItem } from "./imported-library";
import type { ExportedMark } from "./library-export";
import type { CatalogEpisode } from "./matching/episode-match";

export interface MatchedRow {
  row: ImportRow;
  /** Present if `row.kind` is "episode". */
  episode?: CatalogEpisode;
}

function getLatestTime(times: (WatchTime | null | undefined)[]): WatchTime | null {
  return (
    maxBy(
      times.filter((time) => time !== undefined && time !== null),
      getWatchTimestamp,
    ) ?? null
  );
}

/** Never exceeds `now`, or the title would sort above those that the user adds next. */
export function toPastTimestamp(time: WatchTime | null | undefined, now: Timestamp): Timestamp {
  return time === null || time === undefined ? now : Math.min(getWatchTimestamp(time), now);
}

export function isWatchEvidence({ kind }: ImportRow): boolean {
  return kind === "watched" || kind === "rating" || kind === "episode";
}

/** A ratings file holds the current rating. A diary holds the rating given at each viewing. */
function chooseRating(rows: ImportRow[]): number | null {
  const ratedRows = rows.filter((row) => row.rating !== undefined);
  const currentRows = ratedRows.filter((row) => row.kind === "rating");
  const latestRow = maxBy(currentRows.length > 0 ? currentRows : ratedRows, (row) =>
    getWatchTimestamp(row.watchedAt ?? row.loggedAt ?? 0),
  );
  return latestRow?.rating ?? null;
}

/** Returns one mark per episode, dated by its latest play. */
function mergeMarks(matchedRows: MatchedRow[]): ExportedMark[] {
  const marksByCode = new Map<string, ExportedMark>();
  for (const { row, episode } of matchedRows) {
    if (!episode) continue;
    const code = formatEpisodeCode(episode);
    const watchedAt = getLatestTime([marksByCode.get(code)?.watchedAt, row.watchedAt]);
    marksByCode.set(code, { ...episode, watchedAt });
  }
  return [...marksByCode.values()];
}

/** Merges every row about `title` into one item. Any sign of watching outranks a watchlist row. */
export function mergeRows(
  title: TitleSnapshot,
  matchedRows: MatchedRow[],
  now: Timestamp,
): ImportedItem {
  const rows = matchedRows.map(({ row }) => row);
  const watchRows = rows.filter(isWatchEvidence);
  const listRows = watchRows.length > 0 ? watchRows : rows;
  const watchedAt = getLatestTime(rows.map((row) => row.watchedAt));
  const listedAt = watchedAt ?? getLatestTime(listRows.map((row) => row.loggedAt));
  const addedAt = minBy(
    rows.flatMap((row) => row.watchedAt ?? row.loggedAt ?? []),
    getWatchTimestamp,
  );

  return {
    ...title,
    list: watchRows.length > 0 ? "watched" : "watchlist",
    dateAdded: toPastTimestamp(addedAt, now),
    listChangedAt: toPastTimestamp(listedAt, now),
    watchedAt: title.mediaType === "movie" ? watchedAt : null,
    isStopped: title.mediaType === "tv" && rows.some((row) => row.kind === "stopped"),
    userRating: chooseRating(rows),
    marks: mergeMarks(matchedRows),
    rowCount: rows.length,
  };
}
