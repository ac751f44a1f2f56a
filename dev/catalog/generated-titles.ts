import { range, uniq } from "es-toolkit";

import type { MediaType } from "@/core/titles/title";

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

type RandomInteger = (minimum: number, maximum: number) => number;
type SharedFields = Omit<MovieDefinition, "mediaType" | "releaseDate" | "runtimeMinutes">;

/** Returns a seeded Lehmer generator of integers between two inclusive bounds. */
function createRandomInteger(seed: number): RandomInteger {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) ** 2 * INDEX_STRIDE) % modulus;
  return (minimum, maximum) => {
    state = (state * 48_271) % modulus;
    return minimum + Math.floor((state / modulus) * (maximum - minimum + 1));
  };
}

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

function generateSharedFields(
  mediaType: MediaType,
  index: number,
  getInteger: RandomInteger,
): SharedFields {
  const pickWord = (list: string[]): string => getWord(list, getInteger(0, list.length - 1));
  const genres = words.genres[mediaType];
  return {
    id: FIRST_GENERATED_ID + index,
    name: generateName(mediaType === "movie" ? index : GENERATED_COUNTS.movie + index),
    language: "en",
    genres: uniq([pickWord(genres), pickWord(genres)]),
    themes: [pickWord(words.themes)],
    voteAverage: getInteger(52, 86) / 10,
    voteCount: getInteger(80, 6000),
    popularity: getInteger(10, 120) / 10,
    tagline: "",
    overview: `${pickWord(words.protagonists)} ${pickWord(words.plots)}`,
    cast: {},
    crew: {},
    services: uniq([pickWord(words.services), pickWord(words.services)]),
    missing: [],
  };
}

/** Returns the same fictional movie for the same `index`, from 0 to 7,999. */
export function generateMovie(index: number): Movie {
  const getInteger = createRandomInteger(index);
  return {
    ...generateSharedFields("movie", index, getInteger),
    mediaType: "movie",
    releaseDate: offsetDate(EARLIEST_DATE, getInteger(0, 59 * 365)),
    runtimeMinutes: getInteger(78, 168),
  };
}

/**
 * Returns the same fictional show for the same `index`, from 0 to 999. Show 0 has 1,000 episodes
 * and the others average about 220. Every episode aired before 2025.
 */
export function generateShow(index: number): Show {
  const getInteger = createRandomInteger(GENERATED_COUNTS.movie + index);
  const seasonCount = index === 0 ? 40 : getInteger(2, 22);
  const episodesPerSeason = index === 0 ? 25 : getInteger(13, 24);
  const finalYear = getInteger(2005, 2023);
  const seasons = range(1, seasonCount + 1).map((number): SeasonDefinition => ({
    number,
    premiereDate: `${finalYear - seasonCount + number}-09-${getInteger(10, 28)}`,
    premiereEpisodeCount: 1,
    intervalDays: 7,
    episodes: range(episodesPerSeason).map(() => ({})),
  }));
  return resolveShow(
    {
      ...generateSharedFields("tv", index, getInteger),
      mediaType: "tv",
      runtimeMinutes: getInteger(21, 58),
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
