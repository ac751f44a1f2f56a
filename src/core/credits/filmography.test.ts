import { createItem, createTitle } from "#tests/support/title-fixtures";

import { buildFilmography, filterFilmography } from "./filmography";

const MOVIE_AND_SHOW_WITH_ONE_ID = [
  { title: createTitle(1, { mediaType: "movie", title: "Movie" }), role: null },
  { title: createTitle(1, { mediaType: "tv", title: "Show" }), role: null },
];

test("several credits for one title form one entry", () => {
  const title = createTitle(1);
  const filmography = buildFilmography([
    { title, role: "Self" },
    { title, role: "Writer" },
  ]);
  expect(filmography).toMatchObject([{ tmdbId: 1, roles: ["Self", "Writer"] }]);
});

test("entries are newest first, with undated titles last", () => {
  const credits = [null, "2016-01-01", "2016-11-11", "1999-03-31"].map((releaseDate, index) => ({
    title: createTitle(index + 1, { releaseDate }),
    role: null,
  }));
  expect(buildFilmography(credits).map(({ releaseDate }) => releaseDate)).toEqual([
    "2016-11-11",
    "2016-01-01",
    "1999-03-31",
    null,
  ]);
});

test("a movie and a show with the same id stay separate", () => {
  expect(buildFilmography(MOVIE_AND_SHOW_WITH_ONE_ID)).toHaveLength(2);
});

test.each([
  ["all", ["Movie", "Show"]],
  ["movie", ["Movie"]],
  ["tv", ["Show"]],
  ["library", ["Show"]],
] as const)("the %s filter keeps %j", (filter, expectedTitles) => {
  const item = createItem(1, { mediaType: "tv" });
  const entries = filterFilmography(
    buildFilmography(MOVIE_AND_SHOW_WITH_ONE_ID),
    filter,
    new Map([[item.key, item]]),
  );
  expect(entries.map(({ title }) => title)).toEqual(expectedTitles);
});
