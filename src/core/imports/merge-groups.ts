import { partition } from "es-toolkit";

import type { Timestamp } from "@/core/dates/calendar-date";
import { getTitleKey, type TitleKey, type TitleSnapshot } from "@/core/titles/title";

import { forEachInChunks, type YieldControl } from "./chunked-work";
import { type SkippedRow, skipRow } from "./import-row";
import type { ImportedLibrary } from "./imported-library";
import { getSourceEpisodeKey } from "./matching/episode-match";
import type { MatchedGroup } from "./matching/row-group";
import { isWatchEvidence, type MatchedRow, mergeRows, toPastTimestamp } from "./merge-rows";

interface MergeOptions {
  now: Timestamp;
  /** If true, titles that are only in a custom list go to the Watchlist. */
  isIncludingLists: boolean;
  yieldControl: YieldControl;
}

/** Each row of the groups is in exactly one of the three fields. */
export interface MergedGroups {
  library: ImportedLibrary;
  unresolvedGroups: MatchedGroup[];
  skippedRows: SkippedRow[];
}

/** Merges the groups by catalog title, since two files can identify one title differently. */
export async function mergeGroups(
  groups: MatchedGroup[],
  { now, isIncludingLists, yieldControl }: MergeOptions,
): Promise<MergedGroups> {
  const library: ImportedLibrary = { items: [], dismissals: [], settings: {} };
  const unresolvedGroups: MatchedGroup[] = [];
  const skippedRows: SkippedRow[] = [];
  const titles = new Map<TitleKey, { title: TitleSnapshot; rows: MatchedRow[] }>();

  function collectRows(group: MatchedGroup, title: TitleSnapshot): void {
    const rows = titles.get(getTitleKey(title))?.rows ?? [];
    titles.set(getTitleKey(title), { title, rows });
    for (const row of group.rows) {
      const episode = row.episode && group.episodeMatches?.get(getSourceEpisodeKey(row.episode));
      if (row.episode && !episode) {
        skippedRows.push(skipRow(row, { code: "unknownEpisode", episode: row.episode }));
      } else if (row.kind === "dismissed") {
        library.dismissals.push({ ...title, dismissedAt: toPastTimestamp(row.loggedAt, now) });
      } else {
        rows.push({ row, episode });
      }
    }
  }

  function collectGroup(group: MatchedGroup): void {
    const [rows, excludedRows] = partition(
      group.rows,
      (row) => isIncludingLists || row.kind !== "customList",
    );
    for (const row of excludedRows) skippedRows.push(skipRow(row, { code: "customListExcluded" }));

    if (group.match.status === "matched") {
      collectRows({ ...group, rows }, group.match.title);
    } else if (group.match.status === "episode") {
      for (const row of rows) skippedRows.push(skipRow(row, { code: "partOfShow" }));
    } else if (rows.length > 0) {
      unresolvedGroups.push({ ...group, rows });
    }
  }

  function addItem(title: TitleSnapshot, matchedRows: MatchedRow[]): void {
    const isStarted = matchedRows.some(({ row }) => isWatchEvidence(row));
    const [rows, stoppedRows] = partition(
      matchedRows,
      ({ row }) => isStarted || row.kind !== "stopped",
    );
    for (const { row } of stoppedRows) {
      skippedRows.push(skipRow(row, { code: "stoppedBeforeStart" }));
    }
    if (rows.length > 0) library.items.push(mergeRows(title, rows, now));
  }

  await forEachInChunks(groups, yieldControl, collectGroup, ({ rows }) => rows.length);
  await forEachInChunks(
    titles.values(),
    yieldControl,
    ({ title, rows }) => addItem(title, rows),
    ({ rows }) => rows.length,
  );
  return { library, unresolvedGroups, skippedRows };
}
