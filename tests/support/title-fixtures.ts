import type { LibraryItem } from "@/core/library/library-item";
import {
  getTitleKey,
  type TitleSnapshot,
  type TitleSummary,
  toTitleSnapshot,
} from "@/core/titles/title";
import type { TitleMetadata } from "@/core/titles/title-metadata";

export const ARRIVAL: TitleSnapshot = {
  mediaType: "movie",
  tmdbId: 329865,
  title: "Arrival",
  posterPath: "/arrival.jpg",
  releaseYear: 2016,
  voteAverage: 7.6,
};

export const HEAT: TitleSnapshot = {
  mediaType: "movie",
  tmdbId: 949,
  title: "Heat",
  posterPath: null,
  releaseYear: 1995,
  voteAverage: 7.9,
};

export const DARK: TitleSnapshot = {
  mediaType: "tv",
  tmdbId: 70523,
  title: "Dark",
  posterPath: "/dark.jpg",
  releaseYear: 2017,
  voteAverage: 8.4,
};

export function createTitle(tmdbId: number, overrides: Partial<TitleSummary> = {}): TitleSummary {
  return {
    mediaType: "movie",
    tmdbId,
    title: `Title ${tmdbId}`,
    posterPath: null,
    backdropPath: null,
    releaseYear: 2020,
    releaseDate: "2020-06-01",
    genreIds: [],
    popularity: 10,
    voteAverage: 7,
    voteCount: 100,
    ...overrides,
  };
}

/** By default an unrated, watched movie. A higher `tmdbId` is more recent. */
export function createItem(tmdbId: number, overrides: Partial<LibraryItem> = {}): LibraryItem {
  const title = createTitle(tmdbId, { mediaType: overrides.mediaType ?? "movie" });
  return {
    ...toTitleSnapshot(title),
    key: getTitleKey(title),
    list: "watched",
    userRating: null,
    dateAdded: tmdbId,
    listChangedAt: tmdbId,
    watchedAt: null,
    isStopped: false,
    ...overrides,
  };
}

export function createMetadata(overrides: Partial<TitleMetadata> = {}): TitleMetadata {
  return {
    runtimeMinutes: 100,
    genreIds: [],
    backdropPath: null,
    releaseDate: "2020-06-01",
    streaming: null,
    fetchedAt: 0,
    ...overrides,
  };
}
