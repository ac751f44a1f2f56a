import type { Timestamp } from "@/core/dates/calendar-date";
import type { Recommendation, RecommendationCache } from "@/core/recommendations/recommendation";
import type { TonightCandidate } from "@/core/recommendations/tonight-candidates";
import { getTitleKey, type TitleSummary } from "@/core/titles/title";

import { createItem, createTitle } from "./title-fixtures";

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
