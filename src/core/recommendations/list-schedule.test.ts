import { range } from "es-toolkit";

import { createCache } from "#tests/support/recommendation-fixtures";
import { createItem } from "#tests/support/title-fixtures";
import { DAY_MS } from "@/core/dates/durations";
import type { TitleRef } from "@/core/titles/title";

import {
  selectForYouListsToLoad,
  selectListsToEvict,
  selectTopPicksListsToLoad,
} from "./list-schedule";
import { createTasteProfile } from "./taste-profile";

const ONE_TITLE_PROFILE = createTasteProfile({ items: [createItem(1)] });

function getIds(titles: TitleRef[]): number[] {
  return titles.map(({ tmdbId }) => tmdbId);
}

describe("selectForYouListsToLoad", () => {
  const seeds = [createItem(1), createItem(2)];

  test("selects only the missing list within a day", () => {
    expect(getIds(selectForYouListsToLoad(seeds, createCache({ 1: [] }), DAY_MS - 1))).toEqual([2]);
  });

  test("selects a list again after a day", () => {
    expect(getIds(selectForYouListsToLoad(seeds, createCache({ 1: [] }), DAY_MS))).toEqual([1, 2]);
  });
});

describe("selectTopPicksListsToLoad", () => {
  test("selects the strongest seeds first, liked or disliked", () => {
    const items = [10, 1, 5].map((userRating, index) => createItem(index + 1, { userRating }));
    const batch = selectTopPicksListsToLoad(createTasteProfile({ items }), createCache({}), 0, 0);
    expect(getIds(batch)).toEqual([1, 2, 3]);
  });

  test("selects the best candidates once their seed's list is cached", () => {
    const batch = selectTopPicksListsToLoad(ONE_TITLE_PROFILE, createCache({ 1: [11, 12] }), 0, 0);
    expect(getIds(batch)).toEqual([11, 12]);
  });

  test("selects a list again after 30 days", () => {
    const batch = selectTopPicksListsToLoad(
      ONE_TITLE_PROFILE,
      createCache({ 1: [] }),
      30 * DAY_MS,
      0,
    );
    expect(getIds(batch)).toEqual([1]);
  });

  test.each([
    { requestCount: 58, expectedIds: [100, 99] },
    { requestCount: 60, expectedIds: [] },
    { requestCount: 63, expectedIds: [] },
  ])(
    "stays within the daily limit after $requestCount requests",
    ({ requestCount, expectedIds }) => {
      const profile = createTasteProfile({ items: range(1, 101).map((id) => createItem(id)) });
      expect(getIds(selectTopPicksListsToLoad(profile, createCache({}), 0, requestCount))).toEqual(
        expectedIds,
      );
    },
  );
});

describe("selectListsToEvict", () => {
  test("selects the list of a title that is neither a seed nor a candidate", () => {
    const cache = createCache({ 1: [11], 11: [], 99: [] });
    expect(selectListsToEvict(ONE_TITLE_PROFILE, cache, 0)).toEqual(["movie-99"]);
  });

  test("selects a list that is six months old", () => {
    expect(selectListsToEvict(ONE_TITLE_PROFILE, createCache({ 1: [] }), 180 * DAY_MS)).toEqual([
      "movie-1",
    ]);
  });
});
