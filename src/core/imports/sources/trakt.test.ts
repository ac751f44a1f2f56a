import { readLines } from "#tests/support/import-fixtures";
import type { ParsedImport } from "@/core/imports/read-import";

const TIME = "2024-03-05T20:00:00.000Z";
const movie = { title: "Heat", year: 1995, ids: { tmdb: 949, imdb: null } };
const show = { title: "Dark", year: 2017, ids: { tmdb: 70523 } };
const episode = { season: 2, number: 3, ids: { tmdb: null, tvdb: 77 } };

function readEntry(fileName: string, entry: object): Promise<ParsedImport> {
  return readLines(fileName, JSON.stringify([entry]));
}

test("reads an episode play with its ids and instant", async () => {
  const { rows } = await readEntry("watched-history-2.json", { watched_at: TIME, show, episode });
  expect(rows).toMatchObject([
    {
      title: { mediaType: "tv", tmdbId: 70523 },
      episode: { season: 2, episode: 3, tvdbId: 77 },
      watchedAt: Date.UTC(2024, 2, 5, 20),
    },
  ]);
});

test("reads a play at the epoch as watched on an unknown date", async () => {
  const { rows } = await readEntry("watched-history.json", {
    watched_at: "1970-01-01T00:00:00.000Z",
    movie,
  });
  expect(rows).toMatchObject([{ kind: "watched", watchedAt: undefined }]);
});

test("reads one row per nested episode", async () => {
  const seasons = [{ number: 1, episodes: [{ number: 1 }, { number: 2 }] }];
  const { rows } = await readEntry("watched-shows.json", { last_watched_at: TIME, show, seasons });
  expect(rows.map((row) => row.episode)).toEqual([
    { season: 1, episode: 1 },
    { season: 1, episode: 2 },
  ]);
});

test.each([
  ["ratings-shows.json", "rating", { rated_at: TIME, rating: 9, show }],
  ["lists-watchlist.json", "watchlist", { listed_at: TIME, movie }],
  ["hidden-progress-watched.json", "stopped", { hidden_at: TIME, show }],
  ["hidden-recommendations.json", "dismissed", { hidden_at: TIME, show }],
])("reads an entry of %s as %s", async (fileName, kind, entry) => {
  const { rows } = await readEntry(fileName, entry);
  expect(rows).toMatchObject([{ kind }]);
});

test.each([
  ["an episode", { episode }],
  ["a season", { season: { number: 1 } }],
])("never rates a show with the rating of %s", async (_part, fields) => {
  expect(
    await readEntry("ratings.json", { rated_at: TIME, rating: 3, show, ...fields }),
  ).toMatchObject({
    rows: [],
    skippedRows: [{ name: "Dark", reason: { code: "partOfShow" } }],
  });
});

test("lists an entry with an invalid value by its field", async () => {
  const { skippedRows } = await readEntry("ratings-movies.json", {
    rated_at: TIME,
    rating: 11,
    movie,
  });
  expect(skippedRows).toMatchObject([
    { name: "Heat", reason: { code: "invalidValue", field: "rating", value: "11" } },
  ]);
});
