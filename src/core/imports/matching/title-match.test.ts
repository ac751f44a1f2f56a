import type { SourceTitle } from "@/core/imports/import-row";
import type { TitleSearchResult } from "@/core/titles/search-result";

import { chooseCandidate, filterCandidates, type TitleMatch } from "./title-match";

const NOMADLAND = { name: "Nomadland", year: 2020 };

function matchTitle(source: SourceTitle, ...overrides: Partial<TitleSearchResult>[]): TitleMatch {
  const results = overrides.map((fields, index): TitleSearchResult => ({
    mediaType: "movie",
    tmdbId: index + 1,
    title: "Nomadland",
    originalTitle: null,
    releaseYear: 2020,
    releaseDate: null,
    posterPath: null,
    backdropPath: null,
    genreIds: [],
    popularity: 1,
    voteAverage: 7,
    voteCount: 100,
    ...fields,
  }));
  return chooseCandidate(source, filterCandidates(source, results));
}

test.each([
  ["Ame\u0301lie", "AMÉLIE"],
  ["Mission: Impossible – Fallout", "Mission Impossible - Fallout"],
  ["The Queen’s\u00a0Gambit", "The Queen's Gambit"],
  ["Fast & Furious", "Fast and Furious"],
  ["WALL·E", "WALL-E"],
])("treats %s and %s as equal", (first, second) => {
  expect(matchTitle({ name: first }, { title: second }).status).toBe("matched");
});

test.each([
  ["기생충", "괴물"],
  ["Сталкер", "Солярис"],
  ["Arrival", "The Arrival"],
  ["$", "+"],
])("distinguishes %s from %s", (first, second) => {
  expect(matchTitle({ name: first }, { title: second }).status).toBe("unmatched");
});

test("matches a year that differs by one", () => {
  expect(matchTitle(NOMADLAND, { releaseYear: 2021 }).status).toBe("matched");
});

test("does not match a year that differs by two", () => {
  expect(matchTitle(NOMADLAND, { releaseYear: 2022 }).status).toBe("unmatched");
});

test("matches the original title", () => {
  expect(matchTitle(NOMADLAND, { title: "Nomads", originalTitle: "Nomadland" }).status).toBe(
    "matched",
  );
});

test("does not match a show to a row that is a movie", () => {
  expect(matchTitle({ ...NOMADLAND, mediaType: "movie" }, { mediaType: "tv" }).status).toBe(
    "unmatched",
  );
});

test("takes the candidate with ten times the votes", () => {
  expect(matchTitle(NOMADLAND, { voteCount: 30 }, { voteCount: 300 })).toMatchObject({
    title: { tmdbId: 2 },
  });
});

test.each([
  [300, 31],
  [9, 0],
])("asks between candidates with %i and %i votes", (first, second) => {
  expect(matchTitle(NOMADLAND, { voteCount: first }, { voteCount: second }).status).toBe(
    "ambiguous",
  );
});

test("asks between candidates if the row has no year", () => {
  expect(matchTitle({ name: "Nomadland" }, { voteCount: 3000 }, { voteCount: 1 }).status).toBe(
    "ambiguous",
  );
});
