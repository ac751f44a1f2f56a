import { createEpisode, createMarks, TODAY } from "#tests/support/episode-fixtures";
import { createItem } from "#tests/support/title-fixtures";
import type { LibraryItem } from "@/core/library/library-item";

import { getStatistics, getWatchYears } from "./statistics";
import { getMovieWatchTotal, getShowWatchTotals, type WatchedTitle } from "./watch-totals";

const DRAMA = 18;
const COMEDY = 35;

interface MovieFields extends Partial<LibraryItem> {
  runtimeMinutes?: number | null;
  genreIds?: number[] | null;
}

function createMovie({
  runtimeMinutes = 120,
  genreIds = [],
  ...itemFields
}: MovieFields = {}): WatchedTitle {
  const item = createItem(1, { watchedAt: null, ...itemFields });
  return { item, totals: [getMovieWatchTotal(item, runtimeMinutes)], genreIds };
}

function createShow(
  watchDates: (string | null)[],
  runtimeMinutes: number | null = 60,
): WatchedTitle {
  const resolvedMarks = watchDates.map((watchedAt, index) => ({
    mark: createMarks(1, [index + 1], { watchedAt })[0]!,
    episode: createEpisode(1, index + 1, { runtimeMinutes }),
  }));
  return {
    item: createItem(2, { mediaType: "tv" }),
    totals: getShowWatchTotals(resolvedMarks),
    genreIds: [],
  };
}

test("all time counts movies, episodes and hours, dated or not", () => {
  const titles = [createMovie(), createShow(["2025-03-01", null, null])];
  expect(getStatistics(titles, null, TODAY)).toMatchObject({
    movieCount: 1,
    episodeCount: 3,
    hours: 5,
  });
});

test("a year counts only what was watched in it", () => {
  const titles = [
    createMovie({ watchedAt: "2025-12-31" }),
    createShow(["2025-12-31", "2026-01-01", null]),
  ];
  expect(getStatistics(titles, 2026, TODAY)).toMatchObject({
    movieCount: 0,
    episodeCount: 1,
    hours: 1,
  });
});

test("undated episodes count in no month", () => {
  const { months } = getStatistics([createShow(["2026-03-01", null])], null, TODAY);
  expect(months.filter(({ hours }) => hours > 0)).toEqual([{ month: "2026-03", hours: 1 }]);
});

test.each([
  [2025, ["2025-01", "2025-12"]],
  [null, ["2026-02", "2027-01"]],
])("the months for year %s span %j", (year, expectedRange) => {
  const { months } = getStatistics([], year, TODAY);
  expect([months[0]?.month, months[11]?.month]).toEqual(expectedRange);
});

test("unknown runtimes are counted and add no hours", () => {
  const titles = [createMovie({ runtimeMinutes: null }), createShow([null, null], null)];
  expect(getStatistics(titles, null, TODAY)).toMatchObject({ hours: 0, unknownRuntimeCount: 3 });
});

test("genres are ordered by their number of titles", () => {
  const titles = [createMovie({ genreIds: [COMEDY, DRAMA] }), createMovie({ genreIds: [DRAMA] })];
  expect(getStatistics(titles, null, TODAY).genres).toEqual([
    { name: "Drama", titleCount: 2 },
    { name: "Comedy", titleCount: 1 },
  ]);
});

test("only titles without metadata have unknown genres", () => {
  const titles = [createMovie({ genreIds: null }), createMovie({ genreIds: [] })];
  expect(getStatistics(titles, null, TODAY).unknownGenreTitleCount).toBe(1);
});

test("the average rating ignores unrated titles", () => {
  const titles = [createMovie({ userRating: 9 }), createMovie({ userRating: 6 }), createMovie()];
  expect(getStatistics(titles, null, TODAY).averageRating).toBe(7.5);
});

test("watch years are unique and newest first", () => {
  expect(getWatchYears([createShow(["2024-05-01", "2026-01-01", "2026-02-01", null])])).toEqual([
    2026, 2024,
  ]);
});
