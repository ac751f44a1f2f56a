import { type CsvFormat, normalizeKeyword } from "@/core/imports/files/csv-format";
import type { CsvRecord } from "@/core/imports/files/csv-record";
import { parseRating, parseYear } from "@/core/imports/files/numbers";
import { type RowContent, skipContent, type SkippedContent } from "@/core/imports/import-row";

function parseImdbId(text: string): string | undefined {
  return /^tt\d+$/i.test(text) ? text.toLowerCase() : undefined;
}

function parseRecord(record: CsvRecord): RowContent | SkippedContent {
  const name = record.getText("Title") ?? "";
  const imdbId = record.getValue("Const", parseImdbId);
  if (imdbId === undefined && name === "") return skipContent(name, { code: "missingTitle" });

  // Type names can be translated, so these checks only save look-ups: the catalog decides the type.
  const titleType = normalizeKeyword(record.getText("Title Type") ?? "");
  if (titleType === "videogame") return skipContent(name, { code: "videoGame" });
  if (titleType === "tvepisode") return skipContent(name, { code: "partOfShow" });

  const title = { name, imdbId, year: parseYear(record.getText("Year") ?? "") };
  const rating =
    record.getValue("Your Rating", (text) => parseRating(text, 10)) ??
    record.getValue("You rated", (text) => parseRating(text, 10));
  const loggedAt = record.getDate("Date Rated") ?? record.getDate("Created");
  const isListFile = record.hasColumn("Position") || record.hasColumn("Created");
  const kind = isListFile && rating === undefined ? "watchlist" : "rating";
  return { kind, title, loggedAt, rating };
}

export const IMDB_FORMATS: CsvFormat[] = ["Your Rating", "You rated", "Position"].map((column) => ({
  source: "imdb",
  requiredColumns: ["Const", column],
  distinctiveColumn: "IMDb Rating",
  titleColumns: ["Title"],
  dateColumns: ["Date Rated", "Created", "Modified", "Release Date"],
  parseRecord,
}));
