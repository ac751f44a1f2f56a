import { createCache, getRecommendedIds } from "#tests/support/recommendation-fixtures";
import { createItem, createTitle } from "#tests/support/title-fixtures";
import type { LibraryItem } from "@/core/library/library-item";

import type { RecommendationCache } from "./recommendation";
import { createTasteProfile } from "./taste-profile";
import { rankTopPicks } from "./top-picks";

function getTopPickIds(items: LibraryItem[], cache: RecommendationCache): number[] {
  return getRecommendedIds(rankTopPicks(createTasteProfile({ items }), cache));
}

describe("rankTopPicks", () => {
  test("keeps the order of a single list", () => {
    expect(getTopPickIds([createItem(1)], createCache({ 1: [13, 11, 12] }))).toEqual([13, 11, 12]);
  });

  test("prefers a title that several seeds recommend", () => {
    const cache = createCache({ 1: [11, 13], 2: [12, 13] });
    expect(getTopPickIds([createItem(1), createItem(2)], cache)).toEqual([13, 12, 11]);
  });

  test("prefers the list of a title with a higher rating", () => {
    const items = [createItem(1, { userRating: 10 }), createItem(2, { userRating: 6 })];
    expect(getTopPickIds(items, createCache({ 1: [11], 2: [12] }))).toEqual([11, 12]);
  });

  test("demotes a title that a disliked title also recommends", () => {
    const items = [createItem(1), createItem(2, { userRating: 2 })];
    expect(getTopPickIds(items, createCache({ 1: [11, 12], 2: [11] }))).toEqual([12, 11]);
  });

  test("omits a title that only disliked titles recommend", () => {
    expect(getTopPickIds([createItem(1, { userRating: 2 })], createCache({ 1: [11] }))).toEqual([]);
  });

  test("promotes a candidate whose own list holds a library title", () => {
    expect(getTopPickIds([createItem(1)], createCache({ 1: [11, 12], 12: [1] }))).toEqual([12, 11]);
  });

  test("promotes a title with many more votes", () => {
    const cache = createCache({ 1: [11, createTitle(12, { voteCount: 10_000 })] });
    expect(getTopPickIds([createItem(1)], cache)).toEqual([12, 11]);
  });

  test("demotes a title released decades from the recent library titles", () => {
    const cache = createCache({ 1: [createTitle(11, { releaseYear: 1960 }), 12] });
    expect(getTopPickIds([createItem(1, { releaseYear: 2020 })], cache)).toEqual([12, 11]);
  });

  test("omits library titles and dismissed titles", () => {
    const profile = createTasteProfile({
      items: [createItem(1), createItem(2)],
      dismissedKeys: ["movie-11"],
    });
    expect(getRecommendedIds(rankTopPicks(profile, createCache({ 1: [2, 11, 12] })))).toEqual([12]);
  });

  test("attributes a title to the seed that contributed most", () => {
    const items = [createItem(1, { userRating: 9 }), createItem(2)];
    const [pick] = rankTopPicks(createTasteProfile({ items }), createCache({ 1: [11], 2: [11] }));
    expect(pick?.seedItem.tmdbId).toBe(1);
  });

  test("never attributes a title to a disliked seed", () => {
    const items = [5, 5, 5, 1].map((userRating, index) => createItem(index + 1, { userRating }));
    const cache = createCache({ 1: [11], 2: [11], 3: [11], 4: [11] });
    const [pick] = rankTopPicks(createTasteProfile({ items }), cache);
    expect(pick?.seedItem.tmdbId).toBe(3);
  });
});
