import { createFile, readFiles, readLines } from "#tests/support/import-fixtures";

import versionOneExport from "../../../../tests/fixtures/library-export-v1.json";

test("refuses an export of a newer version", async () => {
  await expect(
    readLines("backup.json", '{"format":"cuemark-library","version":2}'),
  ).rejects.toMatchObject({ problem: { code: "newerExport" } });
});

test("names the invalid value of a damaged export", async () => {
  const items = [{ ...versionOneExport.items[0], userRating: 11 }];
  await expect(
    readLines("backup.json", JSON.stringify({ ...versionOneExport, items })),
  ).rejects.toMatchObject({
    problem: { code: "invalidExport", path: "items.0.userRating" },
  });
});

test("refuses an export that is chosen together with other files", async () => {
  const files = [
    createFile("backup.json", JSON.stringify(versionOneExport)),
    createFile("watched.csv", "Name,Year", "Heat,1995"),
  ];
  await expect(readFiles(files)).rejects.toMatchObject({ problem: { code: "exportNotAlone" } });
});
