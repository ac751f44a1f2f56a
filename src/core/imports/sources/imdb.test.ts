import { readFiles, readLines } from "#tests/support/import-fixtures";

const RATINGS_HEADER = "Const,Your Rating,Date Rated,Title,Title Type,IMDb Rating,Year";
const WATCHLIST_HEADER = "Position,Const,Created,Title,Title Type,Your Rating,Date Rated";

test("reads the user's rating and not the community's", async () => {
  const { rows } = await readLines(
    "ratings.csv",
    RATINGS_HEADER,
    "tt0113277,6,2021-02-03,Heat,Movie,8.0,1995",
  );
  expect(rows).toMatchObject([
    { kind: "rating", title: { imdbId: "tt0113277" }, rating: 6, loggedAt: "2021-02-03" },
  ]);
});

test.each([
  ["TV Episode", "partOfShow"],
  ["tvEpisode", "partOfShow"],
  ["Video Game", "videoGame"],
])("skips the type %s as %s", async (titleType, code) => {
  const { skippedRows } = await readLines(
    "ratings.csv",
    RATINGS_HEADER,
    `tt1,9,2021-02-03,Pilot,${titleType},9.0,2008`,
  );
  expect(skippedRows).toMatchObject([{ name: "Pilot", reason: { code } }]);
});

test("reads a watchlist row as a rating only if it is rated", async () => {
  const { rows } = await readLines(
    "list.csv",
    WATCHLIST_HEADER,
    "1,tt1,2020-01-01,Ran,Movie,,",
    "2,tt2,2020-01-01,Heat,Movie,8,2021-01-01",
  );
  expect(rows.map((row) => row.kind)).toEqual(["watchlist", "rating"]);
});

test("reads the legacy layout", async () => {
  const { rows } = await readLines(
    "WATCHLIST.csv",
    '"position","const","created","Title","You rated"',
    '"1","tt0113277","Mon Jun 13 23:10:00 2011","Heat","9"',
  );
  expect(rows).toMatchObject([{ rating: 9, loggedAt: "2011-06-13" }]);
});

test("reads the id and rating of a Windows-1252 row", async () => {
  const bytes = Buffer.from(
    `${RATINGS_HEADER}\ntt0110413,8,2021-02-03,Léon,movie,8.5,1994`,
    "latin1",
  );
  const { rows } = await readFiles([{ name: "ratings.csv", bytes: Uint8Array.from(bytes) }]);
  expect(rows).toMatchObject([{ title: { imdbId: "tt0110413" }, rating: 8 }]);
});
