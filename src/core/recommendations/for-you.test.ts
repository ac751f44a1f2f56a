import { createCache, getRecommendedIds } from "#tests/support/recommendation-fixtures";
import { createItem, createTitle } from "#tests/support/title-fixtures";
import type { LibraryItem } from "@/core/library/library-item";
import type { TitleKey } from "@/core/titles/title";

import { getForYouSeedItems, rankForYou } from "./for-you";
import type { Recommendation, RecommendationCache } from "./recommendation";
import { createTasteProfile } from "./taste-profile";

function getSeedIds(items: LibraryItem[]): number[] {
  return getForYouSeedItems(createTasteProfile({ items })).map(({ tmdbId }) => tmdbId);
}

function rankForTwoSeeds(
  cache: RecommendationCache,
  dismissedKeys: TitleKey[] = [],
): Recommendation[] {
  const profile = createTasteProfile({ items: [createItem(1), createItem(2)], dismissedKeys });
  return rankForYou(getForYouSeedItems(profile), profile, cache);
}

describe("getForYouSeedItems", () => {
  test("returns the five most recently added or moved titles, most recent first", () => {
    const items = [
      createItem(1, { listChangedAt: 100 }),
      ...[2, 3, 4, 5, 6].map((id) => createItem(id)),
    ];
    expect(getSeedIds(items)).toEqual([1, 6, 5, 4, 3]);
  });

  test("skips titles rated 4 or lower", () => {
    expect(
      getSeedIds([createItem(1, { userRating: 5 }), createItem(2, { userRating: 4 })]),
    ).toEqual([1]);
  });

  test("skips a stopped show whatever its rating", () => {
    const stoppedShow = createItem(2, { mediaType: "tv", isStopped: true, userRating: 9 });
    expect(getSeedIds([createItem(1), stoppedShow])).toEqual([1]);
  });
});

describe("rankForYou", () => {
  test("ranks by frequency and then by popularity", () => {
    const cache = createCache({ 1: [11, 12], 2: [12, createTitle(13, { popularity: 99 })] });
    expect(getRecommendedIds(rankForTwoSeeds(cache))).toEqual([12, 13, 11]);
  });

  test("removes library titles", () => {
    expect(getRecommendedIds(rankForTwoSeeds(createCache({ 1: [2, 11] })))).toEqual([11]);
  });

  test("keeps a show that shares its id with a library movie", () => {
    const cache = createCache({ 1: [createTitle(2, { mediaType: "tv" })] });
    expect(rankForTwoSeeds(cache).map(({ key }) => key)).toEqual(["tv-2"]);
  });

  test("removes dismissed titles", () => {
    expect(getRecommendedIds(rankForTwoSeeds(createCache({ 1: [11, 12] }), ["movie-11"]))).toEqual([
      12,
    ]);
  });

  test("attributes a title to the most recent seed whose list holds it", () => {
    const recommendations = rankForTwoSeeds(createCache({ 1: [11, 12], 2: [11] }));
    expect(recommendations.map(({ seedItem }) => seedItem.tmdbId)).toEqual([2, 1]);
  });
});
