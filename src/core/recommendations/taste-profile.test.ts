import { createItem } from "#tests/support/title-fixtures";

import { createTasteProfile } from "./taste-profile";

describe("createTasteProfile", () => {
  test.each([
    { userRating: 10, expectedWeight: 2.5 },
    { userRating: null, expectedWeight: 1 },
    { userRating: 2, expectedWeight: -0.5 },
  ])("weights the rating $userRating as $expectedWeight", ({ userRating, expectedWeight }) => {
    const { seeds } = createTasteProfile({ items: [createItem(1, { userRating })] });
    expect(seeds[0]?.weight).toBe(expectedWeight);
  });

  test("gives a stopped show a negative weight", () => {
    const items = [createItem(1, { mediaType: "tv", isStopped: true })];
    expect(createTasteProfile({ items }).seeds[0]?.weight).toBe(-0.5);
  });

  test("halves the weight of a title that has ten more recent titles", () => {
    const items = Array.from({ length: 11 }, (_, index) => createItem(index + 1));
    expect(createTasteProfile({ items }).seedsByKey.get("movie-1")?.weight).toBe(0.5);
  });

  test("treats an old show with a recent episode as recent", () => {
    const { seeds } = createTasteProfile({
      items: [createItem(1, { mediaType: "tv" }), createItem(2)],
      episodeActivityTimes: new Map([["tv-1", 100]]),
    });
    expect(seeds.map(({ item }) => item.key)).toEqual(["tv-1", "movie-2"]);
  });

  test("has no typical release year if no title has a year", () => {
    const items = [createItem(1, { releaseYear: null })];
    expect(createTasteProfile({ items }).typicalReleaseYear).toBeNull();
  });
});
