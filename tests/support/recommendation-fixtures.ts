import type { Timestamp } from "@/core/dates/calendar-date";
import type { LibraryItem } from "@/core/library/library-item";
import type { Recommendation, RecommendationCache } from "@/core/recommendations/recommendation";
import type { TonightCandidate } from "@/core/recommendations/tonight-candidates";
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

export function createCandidate(
  tmdbId: number,
  overrides: Partial<TonightCandidate> = {},
): TonightCandidate {
  return {
    item: createItem(tmdbId),
    mediaType: "movie",
    genreIds: [],
    runtimeMinutes: 100,
    metadata: null,
    episode: null,
    progress: null,
    affinity: undefined,
    ...overrides,
  };
}

/** `listsByMovieId` holds each movie's list. A number in a list stands for `createTitle(number)`. */
export function createCache(
  listsByMovieId: Record<number, (number | TitleSummary)[]>,
  fetchedAt: Timestamp = 0,
): RecommendationCache {
  const lists = Object.entries(listsByMovieId).map(([movieId, entries]) => ({
    sourceKey: getTitleKey({ mediaType: "movie", tmdbId: Number(movieId) }),
    titles: entries.map((entry) => (typeof entry === "number" ? createTitle(entry) : entry)),
  }));
  const allTitles = lists.flatMap(({ titles }) => titles);
  return {
    lists: new Map(
      lists.map((list) => [list.sourceKey, { titleKeys: list.titles.map(getTitleKey), fetchedAt }]),
    ),
    findTitle: (key) => allTitles.find((title) => getTitleKey(title) === key) ?? null,
  };
}

export function getRecommendedIds(recommendations: Recommendation[]): number[] {
  return recommendations.map(({ title }) => title.tmdbId);
}
