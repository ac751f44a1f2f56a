import { type CsvFormat, normalizeKeyword } from "@/core/imports/files/csv-format";
import type { CsvRecord } from "@/core/imports/files/csv-record";
import { parseInteger } from "@/core/imports/files/numbers";
import {
  type RowContent,
  skipContent,
  type SkippedContent,
  type SourceTitle,
} from "@/core/imports/import-row";

const BOOLEANS = new Map([
  ["true", true],
  ["1", true],
  ["false", false],
  ["0", false],
]);

function getFlag(record: CsvRecord, column: string): boolean | undefined {
  return record.getValue(column, (text) => BOOLEANS.get(normalizeKeyword(text)));
}

/** Most values have two column names, of which either can be empty or absent. */
function getInteger(record: CsvRecord, column: string, alias: string): number | undefined {
  return record.getValue(column, parseInteger) ?? record.getValue(alias, parseInteger);
}

function parseShow(record: CsvRecord): SourceTitle {
  return {
    name: record.getText("series_name") ?? record.getText("tv_show_name") ?? "",
    mediaType: "tv",
    tvdbId: getInteger(record, "s_id", "tv_show_id"),
  };
}

function parseEpisodeRecord(record: CsvRecord): RowContent | SkippedContent {
  const show = parseShow(record);
  const episode = {
    season:
      getInteger(record, "s_no", "season_number") ??
      record.getValue("episode_season_number", parseInteger),
    episode: getInteger(record, "ep_no", "episode_number"),
    tvdbId: getInteger(record, "ep_id", "episode_id"),
  };
  if (!show.name && !show.tvdbId && !episode.tvdbId) {
    return skipContent("", { code: "missingTitle" });
  }
  const title = show.tvdbId ? show : { ...show, tvdbEpisodeId: episode.tvdbId };
  return { kind: "episode", title, episode, watchedAt: record.getTime("created_at") };
}

function parseShowRecord(record: CsvRecord): RowContent | SkippedContent {
  const title = parseShow(record);
  if (!title.name && !title.tvdbId) return skipContent("", { code: "missingTitle" });
  const loggedAt = record.getTime("created_at");
  if (getFlag(record, "is_archived")) return { kind: "stopped", title, loggedAt };
  if (getFlag(record, "is_followed") === false && !getFlag(record, "is_for_later")) {
    return skipContent(title.name, { code: "notFollowed" });
  }
  return { kind: "watchlist", title, loggedAt };
}

function parseTrackingRecord(record: CsvRecord): RowContent | SkippedContent {
  const key = record.getText("key") ?? "";
  if (/^(re)?watch-episode/i.test(key)) return parseEpisodeRecord(record);
  if (/^user-series/i.test(key)) return parseShowRecord(record);
  return skipContent(record.getText("series_name") ?? "", { code: "unsupportedEntry" });
}

function parseMovieRecord(record: CsvRecord): RowContent | SkippedContent {
  const name = record.getText("movie_name");
  const type = normalizeKeyword(record.getText("type") ?? "");
  const isWatched = type === "watch" || type === "rewatch";
  if (name === undefined || !(isWatched || type === "towatch" || type === "follow")) {
    return skipContent(name ?? record.getText("series_name") ?? "", { code: "unsupportedEntry" });
  }
  const releaseDate = record.getDate("release_date");
  const year = releaseDate ? Number(releaseDate.slice(0, 4)) : undefined;
  const title: SourceTitle = { name, year, mediaType: "movie" };
  const createdAt = record.getTime("created_at");
  return isWatched
    ? { kind: "watched", title, watchedAt: createdAt }
    : { kind: "watchlist", title, loggedAt: createdAt };
}

export const TV_TIME_FORMATS: CsvFormat[] = [
  // tracking-prod-records-v2.csv
  {
    requiredColumns: ["key", "s_id"],
    distinctiveColumn: "series_name",
    parseRecord: parseTrackingRecord,
  },
  // tracking-prod-records.csv
  { requiredColumns: ["type", "movie_name"], parseRecord: parseMovieRecord },
  // seen_episode.csv and rewatched_episode.csv
  {
    requiredColumns: ["episode_id"],
    parseRecord: parseEpisodeRecord,
    fileNamePattern: /(seen|rewatched)_episode/i,
  },
  // user_tv_show_data.csv
  {
    requiredColumns: ["tv_show_id"],
    parseRecord: parseShowRecord,
    fileNamePattern: /user_tv_show_data/i,
  },
].map((format) => ({
  ...format,
  source: "tvTime",
  titleColumns: ["series_name", "movie_name", "tv_show_name"],
  dateColumns: ["created_at", "release_date"],
}));
