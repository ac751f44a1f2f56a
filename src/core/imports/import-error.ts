export const MAX_IMPORT_MEGABYTES = 200;
export const MAX_IMPORT_ROW_COUNT = 500_000;

/** Makes one file unreadable. The other files of the import are still read. */
export type FileProblem = { fileName: string } & (
  | { code: "emptyFile" | "unrecognizedFile" | "damagedArchive" | "invalidJson" }
  | { code: "unknownLetterboxdList" | "newerExport" | "exportNotAlone" }
  | { code: "missingColumn"; column: string }
  | { code: "unbalancedQuote"; rowNumber: number }
  | { code: "invalidExport"; path: string }
);

/** Stops the whole import. */
export type ImportProblem =
  | FileProblem
  | { code: "tooLarge" | "tooManyRows" | "noRows" }
  | { code: "ambiguousDate"; fileName: string; rowNumber: number; value: string };

export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem) {
    super(`Import rejected: ${JSON.stringify(problem)}`);
    this.name = "ImportError";
    this.problem = problem;
  }
}

export class UnreadableFileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`File is unreadable: ${JSON.stringify(problem)}`);
    this.name = "UnreadableFileError";
    this.problem = problem;
  }
}

export function assertSizeLimit(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_MEGABYTES * 1_000_000) throw new ImportError({ code: "tooLarge" });
}

export function assertRowLimit(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) throw new ImportError({ code: "tooManyRows" });
}
