import { range, uniq } from "es-toolkit";

import type { MediaType } from "@/core/titles/title";

import { createRandom, type Random } from "../random";
import type { MovieDefinition, SeasonDefinition } from "./data-schemas";
import words from "./data/generator-words.json";
import { type Movie, offsetDate, resolveShow, type Show, type Title } from "./titles";

/** Generated titles have the ids from here on, far above any that TMDB has assigned. */
const FIRST_GENERATED_ID = 9_000_000;
const GENERATED_COUNTS = { movie: 8000, tv: 1000 };
const EARLIEST_DATE = "1965-01-01";
const RELATED_TITLE_COUNT = 12;
/** A prime, so that multiplying by it permutes the indices of any shorter list. */
const INDEX_STRIDE = 104_729;

type SharedFields = Omit<MovieDefinition, "mediaType" | "releaseDate" | "runtimeMinutes">;

function getWord(list: string[], index: number): string {
  return list[Math.floor(index) % list.length] ?? "";
}

/** Each `nameIndex` below the product of the three word lists' lengths gives a distinct name. */
function generateName(nameIndex: number): string {
  const { adjectives, nouns, namePatterns } = words;
  const combination = nameIndex * INDEX_STRIDE;
  return getWord(namePatterns, combination)
    .replace("{adjective}", getWord(adjectives, combination / namePatterns.length))
    .replace("{noun}", getWord(nouns, combination / (namePatterns.length * adjectives.length)));
}

function generateSharedFields(mediaType: MediaType, index: number, random: Random): SharedFields {
  const genres = words.genres[mediaType];
  return {
    id: FIRST_GENERATED_ID + index,
    name: generateName(mediaType === "movie" ? index : GENERATED_COUNTS.movie + index),
    language: "en",
    genres: uniq([random.pickItem(genres), random.pickItem(genres)]),
    themes: [random.pickItem(words.themes)],
    voteAverage: random.getInteger(52, 86) / 10,
    voteCount: random.getInteger(80, 6000),
    popularity: random.getInteger(10, 120) / 10,
    tagline: "",
    overview: `${random.pickItem(words.protagonists)} ${random.pickItem(words.plots)}`,
    cast: {},
    crew: {},
    services: uniq([random.pickItem(words.services), random.pickItem(words.services)]),
    missing: [],
  };
}

/** Returns the same fictional movie for the same `index`, from 0 to 7,999. */
export function generateMovie(index: number): Movie {
  const random = createRandom(`movie-${index}`);
  return {
    ...generateSharedFields("movie", index, random),
    mediaType: "movie",
    releaseDate: offsetDate(EARLIEST_DATE, random.getInteger(0, 59 * 365)),
    runtimeMinutes: random.getInteger(78, 168),
  };
}

/**
 * Returns the same fictional show for the same `index`, from 0 to 999. Show 0 has 1,000 episodes
 * and the others average about 220. Every episode aired before 2025.
 */
export function generateShow(index: number): Show {
  const random = createRandom(`tv-${index}`);
  const seasonCount = index === 0 ? 40 : random.getInteger(2, 22);
  const episodesPerSeason = index === 0 ? 25 : random.getInteger(13, 24);
  const finalYear = random.getInteger(2005, 2023);
  const seasons = range(1, seasonCount + 1).map((number): SeasonDefinition => ({
    number,
    premiereDate: `${finalYear - seasonCount + number}-09-${random.getInteger(10, 28)}`,
    premiereEpisodeCount: 1,
    intervalDays: 7,
    episodes: range(episodesPerSeason).map(() => ({})),
  }));
  return resolveShow(
    {
      ...generateSharedFields("tv", index, random),
      mediaType: "tv",
      runtimeMinutes: random.getInteger(21, 58),
      status: "Ended",
      creators: [],
      hasContinuousNumbering: false,
      seasons,
    },
    EARLIEST_DATE,
  );
}

function generateTitle(mediaType: MediaType, index: number): Title {
  return mediaType === "movie" ? generateMovie(index) : generateShow(index);
}

export function findGeneratedTitle(mediaType: MediaType, id: number): Title | undefined {
  const index = id - FIRST_GENERATED_ID;
  const isInRange = index >= 0 && index < GENERATED_COUNTS[mediaType];
  return isInRange ? generateTitle(mediaType, index) : undefined;
}

/** Returns further recommendation candidates for a generated title, and none for a real one. */
export function listRelatedGeneratedTitles({ mediaType, id }: Title): Title[] {
  if (id < FIRST_GENERATED_ID) return [];
  return range(1, RELATED_TITLE_COUNT + 1).map((step) =>
    generateTitle(mediaType, (id + step * INDEX_STRIDE) % GENERATED_COUNTS[mediaType]),
  );
}
