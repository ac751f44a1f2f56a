import { memoize } from "es-toolkit";
import Papa from "papaparse";

import { UnreadableFileError } from "@/core/imports/import-error";
import type { ImportSource, RowContent, SkippedContent } from "@/core/imports/import-row";

import type { CsvRecord, GetColumnIndex } from "./csv-record";

/** One kind of CSV file that a service exports. */
export interface CsvFormat {
  source: ImportSource;
  /** A row that has all of these is the header. */
  requiredColumns: string[];
  /** Identifies the format when a required column is missing, so that the error can name it. */
  distinctiveColumn?: string;
  /** For columns that unrelated files of the same export also have. */
  fileNamePattern?: RegExp;
  /** The first of these that has a value names a row that cannot be parsed. */
  titleColumns: string[];
  dateColumns: string[];
  parseRecord: (record: CsvRecord, fileName: string) => RowContent | SkippedContent;
}

export interface CsvLayout {
  format: CsvFormat;
  delimiter: string;
  headerIndex: number;
  columnCount: number;
  getColumnIndex: GetColumnIndex;
}

const DELIMITERS = [",", ";", "\t"];
const MAX_PREAMBLE_ROW_COUNT = 30;
const MAX_PREAMBLE_LENGTH = 100_000;

/** Keeps only lower-case letters and digits: "Title Type" and "title_type" become equal. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^a-z0-9]/g, "");
}

/** Papa Parse expects one kind of line ending, and no space before a cell's opening quote. */
export function normalizeCsvText(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(/("[^"]*")|([,;]) +(?=")/g, "$1$2");
}

function listHeaderCandidates(text: string): Omit<CsvLayout, "format">[] {
  const preamble = text.slice(0, MAX_PREAMBLE_LENGTH);
  return DELIMITERS.flatMap((delimiter) => {
    const { data } = Papa.parse<string[]>(preamble, { delimiter, preview: MAX_PREAMBLE_ROW_COUNT });
    return data.map((cells, headerIndex) => {
      const columns = cells.map(normalizeKeyword);
      const getColumnIndex = memoize((column: string) => columns.indexOf(normalizeKeyword(column)));
      return { delimiter, headerIndex, columnCount: cells.length, getColumnIndex };
    });
  });
}

/** Finds the delimiter and the header row with which `text` is one of `formats`. */
export function findCsvLayout(text: string, fileName: string, formats: CsvFormat[]): CsvLayout {
  const possibleFormats = formats.filter(
    (format) => format.fileNamePattern?.test(fileName) ?? true,
  );
  let missingColumn: string | undefined;
  for (const candidate of listHeaderCandidates(text)) {
    const hasColumn = (column: string): boolean => candidate.getColumnIndex(column) !== -1;
    for (const format of possibleFormats) {
      const absentColumn = format.requiredColumns.find((column) => !hasColumn(column));
      if (absentColumn === undefined) return { ...candidate, format };
      if (format.distinctiveColumn && hasColumn(format.distinctiveColumn)) {
        missingColumn ??= absentColumn;
      }
    }
  }
  throw new UnreadableFileError(
    missingColumn
      ? { code: "missingColumn", fileName, column: missingColumn }
      : { code: "unrecognizedFile", fileName },
  );
}
