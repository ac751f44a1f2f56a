import { forEachInChunks, type YieldControl } from "@/core/imports/chunked-work";
import type { ImportRow, SourceTitle } from "@/core/imports/import-row";
import type { TitleSnapshot } from "@/core/titles/title";

import type { EpisodeMatches } from "./episode-match";
import { getSourceKey, type TitleMatch } from "./title-match";

/** The rows that identify a title in the same way. */
export interface RowGroup {
  /** Unique within one import. */
  groupId: number;
  source: SourceTitle;
  rows: ImportRow[];
  /** The catalog title that the user picked for these rows. */
  chosenTitle?: TitleSnapshot;
}

export interface MatchedGroup extends RowGroup {
  match: TitleMatch;
  /** Present for a matched show with episode rows. */
  episodeMatches?: EpisodeMatches;
}

export async function groupRows(
  rows: ImportRow[],
  yieldControl: YieldControl,
): Promise<RowGroup[]> {
  const groups = new Map<string, RowGroup>();
  await forEachInChunks(rows, yieldControl, (row) => {
    const sourceKey = getSourceKey(row.title);
    const group = groups.get(sourceKey);
    if (group) group.rows.push(row);
    else groups.set(sourceKey, { groupId: groups.size, source: row.title, rows: [row] });
  });
  return [...groups.values()];
}
