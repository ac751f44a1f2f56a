import type { WatchTime } from "@/core/dates/watch-time";
import type { MediaType } from "@/core/titles/title";

export type ImportSource = "letterboxd" | "imdb" | "trakt" | "tvTime" | "cuemark";

/** A title as another service identifies it. */
export interface SourceTitle {
  /** Empty if the file gives only ids. */
  name: string;
  year?: number;
  mediaType?: MediaType;
  tmdbId?: number;
  imdbId?: string;
  tvdbId?: number;
  /** Identifies a show through one of its episodes, in files without show ids. */
  tvdbEpisodeId?: number;
}

/** An episode as another service identifies it. Its numbers can differ from TMDB's. */
export interface SourceEpisode {
  season?: number;
  episode?: number;
  tmdbId?: number;
  tvdbId?: number;
}

export type RowKind =
  | "watched"
  | "rating"
  | "episode"
  | "watchlist"
  | "customList"
  | "stopped"
  | "dismissed";

/** What one row of any source states about one title. */
export interface RowContent {
  kind: RowKind;
  title: SourceTitle;
  /** When the user created the entry, which need not be when they watched the title. */
  loggedAt?: WatchTime;
  watchedAt?: WatchTime;
  /** 1 to 10. */
  rating?: number;
  /** Present if `kind` is "episode". */
  episode?: SourceEpisode;
}

export type SkipReason =
  | { code: "invalidValue"; field: string; value: string }
  | { code: "unknownEpisode"; episode: SourceEpisode }
  | {
      code:
        | "extraCells"
        | "missingTitle"
        | "videoGame"
        | "partOfShow"
        | "notFollowed"
        | "unsupportedEntry"
        | "stoppedBeforeStart"
        | "customListExcluded";
    };

export interface SkippedContent {
  kind: "skipped";
  name: string;
  reason: SkipReason;
}

interface RowLocation {
  fileName: string;
  /** 1-based: the spreadsheet row of a CSV record, or the position in a JSON array. */
  rowNumber: number;
}

export type ImportRow = RowContent & RowLocation;
export type SkippedRow = SkippedContent & RowLocation;
export type ParsedRow = ImportRow | SkippedRow;

export function skipContent(name: string, reason: SkipReason): SkippedContent {
  return { kind: "skipped", name, reason };
}

export function skipRow({ title, fileName, rowNumber }: ImportRow, reason: SkipReason): SkippedRow {
  return { ...skipContent(title.name, reason), fileName, rowNumber };
}
