import { randomBytes } from "node:crypto";

import { createArchive, createFile, readFiles, readLines } from "#tests/support/import-fixtures";

import type { BinaryFile } from "./files/zip-archive";
import { readImport } from "./read-import";

const WATCHED_FILE = createFile("watched.csv", "Name,Year", "Heat,1995");

/** Returns an archive of one 300 kB file whose central directory declares `sizeBytes`. */
function createArchiveWithDeclaredSize(sizeBytes: number): BinaryFile {
  const archive = createArchive({
    name: "watched.csv",
    bytes: Uint8Array.from(randomBytes(300_000)),
  });
  const directoryOffset = Buffer.from(archive.bytes).lastIndexOf("PK\x01\x02");
  new DataView(archive.bytes.buffer).setUint32(directoryOffset + 24, sizeBytes, true);
  return archive;
}

test("reads only the needed files of an archive", async () => {
  const archive = createArchive(
    { ...WATCHED_FILE, name: "letterboxd/watched.csv" },
    createFile("letterboxd/profile.csv", "Username,Email", "sam,sam@example.com"),
    createFile("letterboxd/deleted/diary.csv", "Name,Year,Watched Date", "Ran,1985,2020-01-01"),
  );
  expect(await readFiles([archive])).toMatchObject({
    rows: [{ title: { name: "Heat" } }],
    fileProblems: [],
  });
});

test("refuses an archive that declares more than 200 MB", async () => {
  await expect(readFiles([createArchiveWithDeclaredSize(200_000_001)])).rejects.toMatchObject({
    problem: { code: "tooLarge" },
  });
});

test("refuses an archive that unpacks to more than it declares", async () => {
  await expect(readFiles([createArchiveWithDeclaredSize(12)])).rejects.toMatchObject({
    problem: { code: "damagedArchive" },
  });
});

test("refuses a truncated archive", async () => {
  const { name, bytes } = createArchive(WATCHED_FILE);
  await expect(readFiles([{ name, bytes: bytes.slice(0, 50) }])).rejects.toMatchObject({
    problem: { code: "damagedArchive" },
  });
});

test("refuses more than 500,000 rows", async () => {
  await expect(readLines("watched.csv", "Name,Year", "M\n".repeat(500_001))).rejects.toMatchObject({
    problem: { code: "tooManyRows" },
  });
});

test.each([
  ["emptyFile", "watched.csv", ""],
  ["noRows", "watched.csv", "Name,Year"],
  ["unrecognizedFile", "budget.csv", "Month,Rent\nMay,900"],
  ["unrecognizedFile", "profile.json", '{"username":"sam"}'],
  ["invalidJson", "watched-movies.json", '[{"plays":1},]'],
])("reports %s for %s", async (code, fileName, text) => {
  await expect(readLines(fileName, text)).rejects.toMatchObject({ problem: { code } });
});

test("lists an unreadable file and reads the others", async () => {
  expect(await readFiles([createFile("notes.txt", "Buy milk"), WATCHED_FILE])).toMatchObject({
    rows: [{ title: { name: "Heat" } }],
    fileProblems: [{ code: "unrecognizedFile", fileName: "notes.txt" }],
  });
});

test("stops reading when yieldControl rejects", async () => {
  const yieldControl = jest
    .fn()
    .mockResolvedValueOnce(undefined)
    .mockRejectedValue(new Error("Aborted"));
  await expect(readImport([WATCHED_FILE], { yieldControl })).rejects.toThrow("Aborted");
});
