import { isPlainObject } from "es-toolkit";
import { z } from "zod";

import { forEachInChunks, type YieldControl } from "@/core/imports/chunked-work";
import { assertRowLimit } from "@/core/imports/import-error";
import {
  type ParsedRow,
  type RowContent,
  skipContent,
  type SkippedContent,
  type SourceTitle,
} from "@/core/imports/import-row";

import { type TraktEntry, traktEntrySchema } from "./trakt-schema";

const ACTIVITY_FIELDS = ["watched_at", "last_watched_at", "rated_at", "listed_at", "hidden_at"];
const STOPPED_SHOWS_FILE = /hidden-(calendar|dropped|progress-watched)(?!-reset)/i;

const namedSchema = z.object({ title: z.string() }).optional();
const entryNamesSchema = z.object({ movie: namedSchema, show: namedSchema });

function hasActivityField(entry: unknown): boolean {
  return isPlainObject(entry) && ACTIVITY_FIELDS.some((field) => field in entry);
}

/** Accepts an empty array, which Trakt writes for each feature that the account never used. */
export function isTraktExport(json: unknown): json is unknown[] {
  return Array.isArray(json) && (json.length === 0 || json.some(hasActivityField));
}

function getTitle({ movie, show }: TraktEntry): SourceTitle | undefined {
  const media = movie ?? show;
  if (!media) return undefined;
  const { title = "", year, ids } = media;
  if (title === "" && !ids?.tmdb && !ids?.imdb && !ids?.tvdb) return undefined;
  const mediaType = movie ? "movie" : "tv";
  return { name: title, year, mediaType, tmdbId: ids?.tmdb, imdbId: ids?.imdb, tvdbId: ids?.tvdb };
}

function listPlays(entry: TraktEntry, title: SourceTitle): RowContent[] {
  const watchedAt = entry.watched_at ?? entry.last_watched_at;
  if (entry.episode) {
    const { season, number, ids } = entry.episode;
    const episode = { season, episode: number, tmdbId: ids?.tmdb, tvdbId: ids?.tvdb };
    return [{ kind: "episode", title, episode, watchedAt }];
  }
  const nestedPlays = (entry.seasons ?? []).flatMap((season) =>
    season.episodes.map((episode): RowContent => ({
      kind: "episode",
      title,
      episode: { season: season.number, episode: episode.number },
      watchedAt: episode.last_watched_at,
    })),
  );
  return nestedPlays.length > 0 ? nestedPlays : [{ kind: "watched", title, watchedAt }];
}

function convertEntry(entry: TraktEntry, fileName: string): (RowContent | SkippedContent)[] {
  const title = getTitle(entry);
  if (!title) return [skipContent("", { code: "missingTitle" })];

  const isPlay = "watched_at" in entry || "last_watched_at" in entry;
  const isPartOfShow =
    Boolean(entry.episode ?? entry.season) || entry.type === "episode" || entry.type === "season";
  if (isPlay && (entry.episode || !isPartOfShow)) return listPlays(entry, title);
  if (isPartOfShow) return [skipContent(title.name, { code: "partOfShow" })];

  if ("rated_at" in entry || entry.rating) {
    return [{ kind: "rating", title, rating: entry.rating, loggedAt: entry.rated_at }];
  }
  if ("listed_at" in entry) {
    const kind = /watchlist/i.test(fileName) ? "watchlist" : "customList";
    return [{ kind, title, loggedAt: entry.listed_at }];
  }
  if (/hidden-recommendations/i.test(fileName)) {
    return [{ kind: "dismissed", title, loggedAt: entry.hidden_at }];
  }
  if (STOPPED_SHOWS_FILE.test(fileName) && entry.show) {
    return [{ kind: "stopped", title, loggedAt: entry.hidden_at }];
  }
  return [skipContent(title.name, { code: "unsupportedEntry" })];
}

function parseEntry(json: unknown, fileName: string): (RowContent | SkippedContent)[] {
  const result = traktEntrySchema.safeParse(json, { reportInput: true });
  if (result.success) return convertEntry(result.data, fileName);

  const [issue] = result.error.issues;
  const names = entryNamesSchema.safeParse(json).data;
  const name = (names?.movie ?? names?.show)?.title ?? "";
  if (!issue?.path.length) return [skipContent(name, { code: "unsupportedEntry" })];
  const value = typeof issue.input === "string" ? issue.input : JSON.stringify(issue.input ?? null);
  return [skipContent(name, { code: "invalidValue", field: issue.path.join("."), value })];
}

/** Returns one row per entry, or one per episode for an entry that nests seasons. */
export async function parseTraktFile(
  entries: unknown[],
  fileName: string,
  yieldControl: YieldControl,
): Promise<ParsedRow[]> {
  assertRowLimit(entries.length);
  const rows: ParsedRow[] = [];
  await forEachInChunks(entries, yieldControl, (entry, index) => {
    for (const content of parseEntry(entry, fileName)) {
      rows.push({ ...content, fileName, rowNumber: index + 1 });
    }
  });
  return rows;
}
