import { readLines } from "#tests/support/import-fixtures";

const LIST_LINES = ["Date,Name,Year,Letterboxd URI", "2022-05-01,Heat,1995,https://example.com/1"];

test("reads a diary entry with its watch date and doubled rating", async () => {
  const { rows } = await readLines(
    "diary.csv",
    "Date,Name,Year,Rating,Rewatch,Tags,Watched Date",
    "2023-08-06,Ran,1985,3.5,,,2001-01-27",
  );
  expect(rows).toMatchObject([{ kind: "watched", watchedAt: "2001-01-27", rating: 7 }]);
});

test("does not take the logging date for a watch date", async () => {
  const { rows } = await readLines("watched.csv", ...LIST_LINES);
  expect(rows).toMatchObject([{ loggedAt: "2022-05-01", watchedAt: undefined }]);
});

test.each([
  ["watched.csv", "watched"],
  ["Watchlist (1).CSV", "watchlist"],
])("reads the rows of %s as %s", async (fileName, kind) => {
  const { rows } = await readLines(fileName, ...LIST_LINES);
  expect(rows).toMatchObject([{ kind }]);
});

test("keeps a watchlist with an added Rating column on the Watchlist", async () => {
  const { rows } = await readLines("watchlist.csv", "Name,Year,Rating", "Heat,1995,");
  expect(rows).toMatchObject([{ kind: "watchlist" }]);
});

test("refuses a file whose name says neither watched nor watchlist", async () => {
  await expect(readLines("films.csv", ...LIST_LINES)).rejects.toMatchObject({
    problem: { code: "unknownLetterboxdList" },
  });
});

test("reads a list below its preamble", async () => {
  const { rows } = await readLines(
    "heists.csv",
    "Letterboxd list export v7",
    "Date,Name,Tags,URL,Description",
    "2022-05-01,Heists,,,",
    "",
    "Position,Name,Year,URL,Description",
    "1,Rififi,1955,,",
  );
  expect(rows).toMatchObject([{ kind: "customList", title: { name: "Rififi", year: 1955 } }]);
});
