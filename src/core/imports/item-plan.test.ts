import type { ItemFields, LibraryItem } from "@/core/library/library-item";

import { getItemChanges, planItem } from "./item-plan";
import type { ExportedItem } from "./library-export";

const FIELDS: ItemFields = {
  mediaType: "movie",
  tmdbId: 1,
  title: "Heat",
  posterPath: null,
  releaseYear: 1995,
  voteAverage: 8,
  list: "watched",
  dateAdded: 1000,
  listChangedAt: 1000,
  watchedAt: null,
  isStopped: false,
};
const IMPORTED: ExportedItem = { ...FIELDS, userRating: null, marks: [] };
const EXISTING: LibraryItem = { ...FIELDS, key: "movie-1", userRating: null };
const MARK = { season: 1, episode: 1, episodeId: 101, watchedAt: null };

test("never overwrites a rating", () => {
  const plan = planItem({ ...IMPORTED, userRating: 4 }, { ...EXISTING, userRating: 9 }, []);
  expect(getItemChanges(plan)).toEqual([]);
});

test("writes only the rating for an unrated library title", () => {
  const plan = planItem({ ...IMPORTED, userRating: 4 }, EXISTING, []);
  expect(getItemChanges(plan)).toMatchObject([{ recordType: "rating", userRating: 4 }]);
});

test("never moves a Watched title to the Watchlist", () => {
  expect(getItemChanges(planItem({ ...IMPORTED, list: "watchlist" }, EXISTING, []))).toEqual([]);
});

test("moves a Watchlist title that was watched elsewhere to Watched", () => {
  expect(planItem(IMPORTED, { ...EXISTING, list: "watchlist" }, []).item.list).toBe("watched");
});

test("leaves a title on the Watchlist if the viewing is already known", () => {
  const watchedAt = "2020-01-01";
  const plan = planItem(
    { ...IMPORTED, watchedAt },
    { ...EXISTING, list: "watchlist", watchedAt },
    [],
  );
  expect(getItemChanges(plan)).toEqual([]);
});

test("fills in an unknown watch date", () => {
  const plan = planItem({ ...IMPORTED, watchedAt: "2020-01-01" }, EXISTING, []);
  expect(getItemChanges(plan)).toMatchObject([{ recordType: "item", watchedAt: "2020-01-01" }]);
});

test("keeps a known watch date", () => {
  const plan = planItem(
    { ...IMPORTED, watchedAt: "2020-01-01" },
    { ...EXISTING, watchedAt: "2019-01-01" },
    [],
  );
  expect(getItemChanges(plan)).toEqual([]);
});

test("adds only the marks that are new", () => {
  const secondMark = { ...MARK, episode: 2, episodeId: 102 };
  const plan = planItem({ ...IMPORTED, marks: [MARK, secondMark] }, EXISTING, [
    { ...MARK, tmdbId: 1 },
  ]);
  expect(plan.newMarks).toEqual([secondMark]);
});

test("does not mark a renumbered episode twice", () => {
  const plan = planItem({ ...IMPORTED, marks: [MARK] }, EXISTING, [
    { ...MARK, episode: 7, tmdbId: 1 },
  ]);
  expect(plan.newMarks).toEqual([]);
});
