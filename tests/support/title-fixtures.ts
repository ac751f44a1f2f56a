import type { LibraryItem } from "@/core/library/library-item";
import { getTitleKey, type TitleSummary, toTitleSnapshot } from "@/core/titles/title";
import type { TitleMetadata } from "@/core/titles/title-metadata";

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
