import type { CsvFormat } from "@/core/imports/files/csv-format";
import type { CsvRecord } from "@/core/imports/files/csv-record";
import { parseRating, parseYear } from "@/core/imports/files/numbers";
import { UnreadableFileError } from "@/core/imports/import-error";
import {
  type RowContent,
  type RowKind,
  skipContent,
  type SkippedContent,
} from "@/core/imports/import-row";

function getRowKind(record: CsvRecord, fileName: string): RowKind {
  if (record.hasColumn("Position")) return "customList";
  // watchlist.csv and watched.csv have the same columns.
  if (/watchlist[^/]*$/i.test(fileName)) return "watchlist";
  if (record.hasColumn("Watched Date")) return "watched";
  if (record.hasColumn("Rating")) return "rating";
  if (/watched[^/]*$/i.test(fileName)) return "watched";
  throw new UnreadableFileError({ code: "unknownLetterboxdList", fileName });
}

function parseRecord(record: CsvRecord, fileName: string): RowContent | SkippedContent {
  const kind = getRowKind(record, fileName);
  const name = record.getText("Name");
  if (name === undefined) return skipContent("", { code: "missingTitle" });
  return {
    kind,
    // There is no `mediaType`, because Letterboxd also lists miniseries.
    title: { name, year: record.getValue("Year", parseYear) },
    loggedAt: record.getDate("Date"),
    watchedAt: record.getDate("Watched Date"),
    rating: record.getValue("Rating", (text) => parseRating(text, 5)),
  };
}

export const LETTERBOXD_FORMAT: CsvFormat = {
  source: "letterboxd",
  requiredColumns: ["Name", "Year"],
  distinctiveColumn: "Letterboxd URI",
  titleColumns: ["Name"],
  dateColumns: ["Date", "Watched Date"],
  parseRecord,
};
