import { sumBy } from "es-toolkit";

import { parseJson } from "@/core/parse-json";

import type { YieldControl } from "./chunked-work";
import { parseCsvFile } from "./files/csv-file";
import { findCsvLayout, normalizeCsvText } from "./files/csv-format";
import type { DateOrder } from "./files/dates";
import { type BinaryFile, isZipArchive, unpackArchive } from "./files/zip-archive";
import {
  assertRowLimit,
  assertSizeLimit,
  type FileProblem,
  ImportError,
  UnreadableFileError,
} from "./import-error";
import type { ImportRow, ImportSource, ParsedRow, SkippedRow } from "./import-row";
import type { ImportedLibrary } from "./imported-library";
import { isCuemarkExport, parseCuemarkExport } from "./sources/cuemark";
import { IMDB_FORMATS } from "./sources/imdb";
import { LETTERBOXD_FORMAT } from "./sources/letterboxd";
import { isTraktExport, parseTraktFile } from "./sources/trakt";
import { TV_TIME_FORMATS } from "./sources/tv-time";

const CSV_FORMATS = [...IMDB_FORMATS, LETTERBOXD_FORMAT, ...TV_TIME_FORMATS];

export interface ParsedImport {
  sources: ImportSource[];
  rows: ImportRow[];
  skippedRows: SkippedRow[];
  fileProblems: FileProblem[];
  /** The content of a Cuemark export, which has no `rows` because it needs no matching. */
  exportedLibrary: ImportedLibrary | null;
}

interface ReadOptions {
  yieldControl: YieldControl;
  /** The user's answer to an `ambiguousDate` problem. */
  dateOrder?: DateOrder;
}

interface ParsedFile {
  fileName: string;
  source: ImportSource;
  rows: ParsedRow[];
  exportedLibrary?: ImportedLibrary;
}

async function parseJsonFile(
  text: string,
  fileName: string,
  yieldControl: YieldControl,
): Promise<ParsedFile> {
  const json = parseJson(text);
  if (json === undefined) throw new UnreadableFileError({ code: "invalidJson", fileName });
  if (isCuemarkExport(json)) {
    const exportedLibrary = await parseCuemarkExport(json, fileName, yieldControl);
    return { fileName, source: "cuemark", rows: [], exportedLibrary };
  }
  if (!isTraktExport(json)) throw new UnreadableFileError({ code: "unrecognizedFile", fileName });
  return { fileName, source: "trakt", rows: await parseTraktFile(json, fileName, yieldControl) };
}

async function parseFile(
  file: BinaryFile,
  { yieldControl, dateOrder }: ReadOptions,
): Promise<ParsedFile> {
  const fileName = file.name;
  const text = new TextDecoder().decode(file.bytes);
  await yieldControl();
  if (!/\S/.test(text)) throw new UnreadableFileError({ code: "emptyFile", fileName });
  if (/\.json$/i.test(fileName) || /^\s*[[{]/.test(text)) {
    return parseJsonFile(text, fileName, yieldControl);
  }

  const csvText = normalizeCsvText(text);
  const layout = findCsvLayout(csvText, fileName, CSV_FORMATS);
  const rows = await parseCsvFile({ ...layout, fileName, text: csvText }, yieldControl, dateOrder);
  return { fileName, source: layout.format.source, rows };
}

function combineFiles(files: ParsedFile[], fileProblems: FileProblem[]): ParsedImport {
  const exportFile = files.find((file) => file.exportedLibrary);
  if (exportFile && files.length > 1) {
    throw new ImportError({ code: "exportNotAlone", fileName: exportFile.fileName });
  }
  const rows = files.flatMap((file) => file.rows);
  if (rows.length === 0 && !exportFile) {
    throw new ImportError(fileProblems[0] ?? { code: "noRows" });
  }
  return {
    sources: [...new Set(files.map((file) => file.source))],
    rows: rows.filter((row) => row.kind !== "skipped"),
    skippedRows: rows.filter((row) => row.kind === "skipped"),
    fileProblems,
    exportedLibrary: exportFile?.exportedLibrary ?? null,
  };
}

/**
 * Reads loose files and ZIP archives, and recognizes each source by its content. An unreadable file
 * is listed in `fileProblems`. Throws `ImportError` if no row is left or a limit is exceeded.
 */
export async function readImport(files: BinaryFile[], options: ReadOptions): Promise<ParsedImport> {
  const fileProblems: FileProblem[] = [];
  function recordFileProblem(error: unknown): null {
    if (!(error instanceof UnreadableFileError)) throw error;
    fileProblems.push(error.problem);
    return null;
  }

  const looseFiles = files.filter((file) => !isZipArchive(file));
  const getSizeBytes = (): number => sumBy(looseFiles, (file) => file.bytes.length);
  assertSizeLimit(getSizeBytes());
  for (const archive of files.filter(isZipArchive)) {
    const entries = await unpackArchive(archive, getSizeBytes(), options.yieldControl).catch(
      recordFileProblem,
    );
    looseFiles.push(...(entries ?? []));
  }

  const parsedFiles: ParsedFile[] = [];
  for (const file of looseFiles) {
    const parsedFile = await parseFile(file, options).catch(recordFileProblem);
    if (parsedFile) parsedFiles.push(parsedFile);
    assertRowLimit(sumBy(parsedFiles, ({ rows }) => rows.length));
  }
  return combineFiles(parsedFiles, fileProblems);
}
