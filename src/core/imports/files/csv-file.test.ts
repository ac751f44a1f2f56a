import { createFile, readFiles, readLines } from "#tests/support/import-fixtures";

const HEADER = "Date,Name,Year,Rating";
const RECORD = '2024-03-05,"Paris, Texas",1984,4.5';

test.each([
  ["a byte-order mark", `\ufeff${HEADER}\n${RECORD}`],
  ["CRLF line endings", `${HEADER}\r\n${RECORD}\r\n`],
  ["CR line endings", `${HEADER}\r${RECORD}\r`],
  ["semicolons and a decimal comma", "Date;Name;Year;Rating\n2024-03-05;Paris, Texas;1984;4,5"],
  ["tabs", "Date\tName\tYear\tRating\n2024-03-05\tParis, Texas\t1984\t4.5"],
  ["a space after each comma", 'Date, Name, Year, Rating\n2024-03-05, "Paris, Texas", 1984, 4.5'],
  [
    "a space before unquoted cells",
    'Date, Name, Year, Rating\n2024-03-05,"Paris, Texas", 1984, 4.5',
  ],
  ["another header case", `DATE,name ,YEAR,rating\n${RECORD}`],
  ["reordered columns", 'Rating,Year,Name,Date\n4.5,1984,"Paris, Texas",2024-03-05'],
  ["blank rows", `${HEADER}\n\n,,,\n${RECORD}\n  \n`],
  ["a preamble", `sep=,\nMy films\n\n${HEADER}\n${RECORD}`],
])("reads a file with %s", async (_variation, text) => {
  expect(await readLines("ratings.csv", text)).toMatchObject({
    rows: [{ title: { name: "Paris, Texas", year: 1984 }, rating: 9, loggedAt: "2024-03-05" }],
    skippedRows: [],
  });
});

test("keeps quoted newlines inside their row across chunks", async () => {
  const records = Array.from(
    { length: 4000 },
    (_, index) => `"Film, ${index}",2001,4,"One\nTwo, ""three"""`,
  );
  const { rows } = await readLines("ratings.csv", "Name,Year,Rating,Review", ...records);
  expect(rows.map((row) => row.title.name)).toEqual(records.map((_, index) => `Film, ${index}`));
});

test("lists a row with an invalid value by its number, column and value", async () => {
  const { skippedRows } = await readLines(
    "ratings.csv",
    HEADER,
    RECORD,
    "2024-03-06,Heat,1995,#REF!",
  );
  expect(skippedRows).toMatchObject([
    {
      name: "Heat",
      rowNumber: 3,
      reason: { code: "invalidValue", field: "Rating", value: "#REF!" },
    },
  ]);
});

test("lists a row whose cells are shifted by an unquoted comma", async () => {
  const { skippedRows } = await readLines(
    "ratings.csv",
    HEADER,
    "2024-03-05,Paris, Texas,1984,4.5",
  );
  expect(skippedRows).toMatchObject([{ reason: { code: "extraCells" } }]);
});

test("rejects a file whose unbalanced quote would hide later rows", async () => {
  await expect(
    readLines("ratings.csv", HEADER, '2024-03-06,"Heat,1995,4', "2024-03-07,Ran,1985,5"),
  ).rejects.toMatchObject({
    problem: { code: "unbalancedQuote", rowNumber: 2 },
  });
});

test("names a missing column", async () => {
  await expect(readLines("watched.csv", "Date,Year,Letterboxd URI")).rejects.toMatchObject({
    problem: { code: "missingColumn", column: "Name" },
  });
});

test("takes the order of day and month from another date in the file", async () => {
  const { rows } = await readLines(
    "ratings.csv",
    HEADER,
    "01/02/2024,Heat,1995,4",
    "25/02/2024,Ran,1985,5",
  );
  expect(rows[0]?.loggedAt).toBe("2024-02-01");
});

test("stops if no date shows the order of day and month", async () => {
  await expect(readLines("ratings.csv", HEADER, "01/02/2024,Heat,1995,4")).rejects.toMatchObject({
    problem: { code: "ambiguousDate", rowNumber: 2, value: "01/02/2024" },
  });
});

test("reads ambiguous dates in the order that the user chose", async () => {
  const file = createFile("ratings.csv", HEADER, "01/02/2024,Heat,1995,4");
  const { rows } = await readFiles([file], "monthFirst");
  expect(rows[0]?.loggedAt).toBe("2024-01-02");
});
