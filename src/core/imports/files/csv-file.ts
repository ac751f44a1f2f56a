import Papa from "papaparse";

import { forEachInChunks, type YieldControl } from "@/core/imports/chunked-work";
import {
  ImportError,
  MAX_IMPORT_ROW_COUNT,
  UnreadableFileError,
} from "@/core/imports/import-error";
import { type ParsedRow, skipContent } from "@/core/imports/import-row";

import type { CsvLayout } from "./csv-format";
import { AmbiguousDateError, CsvRecord, InvalidCellError } from "./csv-record";
import { createDateParser, type DateOrder, type DateParser, detectDateOrder } from "./dates";

interface CsvFile extends CsvLayout {
  fileName: string;
  /** With "\n" line endings. */
  text: string;
}

interface DataRow {
  rowNumber: number;
  cells: string[];
}

const CHUNK_LENGTH = 64_000;

/** Returns the rows below the header that are not blank. */
function readDataRows(file: CsvFile, yieldControl: YieldControl): Promise<DataRow[]> {
  const { text, fileName, delimiter, headerIndex } = file;
  const rows: DataRow[] = [];
  let rowNumber = 0;

  return new Promise((resolve, reject) => {
    function readChunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser): void {
      parser.pause();
      for (const [index, cells] of data.entries()) {
        rowNumber += 1;
        // An unbalanced quote merges the following rows into one cell, so none can be trusted.
        if (index === errors[0]?.row && rowNumber > headerIndex) {
          return reject(new UnreadableFileError({ code: "unbalancedQuote", fileName, rowNumber }));
        }
        const isBlank = cells.every((cell) => cell.trim() === "");
        if (rowNumber > headerIndex + 1 && !isBlank) rows.push({ rowNumber, cells });
      }
      if (rows.length > MAX_IMPORT_ROW_COUNT) {
        return reject(new ImportError({ code: "tooManyRows" }));
      }
      yieldControl().then(() => parser.resume(), reject);
    }

    Papa.parse<string[]>(text, {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
      chunk: readChunk,
      complete: () => resolve(rows),
    });
  });
}

/** Returns the order of day and month if the file's dates prove exactly one. */
async function inferDateOrder(
  rows: DataRow[],
  { format, getColumnIndex }: CsvFile,
  yieldControl: YieldControl,
): Promise<DateOrder | undefined> {
  const columnIndexes = format.dateColumns.map((column) => getColumnIndex(column));
  const orders = new Set<DateOrder>();
  await forEachInChunks(rows, yieldControl, ({ cells }) => {
    for (const columnIndex of columnIndexes) {
      const order = detectDateOrder(cells[columnIndex]?.trim() ?? "");
      if (order) orders.add(order);
    }
  });
  return orders.size === 1 ? [...orders][0] : undefined;
}

function parseRow({ cells, rowNumber }: DataRow, file: CsvFile, parseDate: DateParser): ParsedRow {
  const { fileName, format, columnCount, getColumnIndex } = file;
  const record = new CsvRecord(cells, getColumnIndex, parseDate);
  const getName = (): string =>
    format.titleColumns.map((column) => record.getText(column)).find(Boolean) ?? "";

  if (cells.slice(columnCount).some((cell) => cell.trim() !== "")) {
    return { ...skipContent(getName(), { code: "extraCells" }), fileName, rowNumber };
  }
  try {
    return { ...format.parseRecord(record, fileName), fileName, rowNumber };
  } catch (error) {
    if (!(error instanceof InvalidCellError)) throw error;
    const { column: field, value } = error;
    if (error instanceof AmbiguousDateError) {
      throw new ImportError({ code: "ambiguousDate", fileName, rowNumber, value });
    }
    return {
      ...skipContent(getName(), { code: "invalidValue", field, value }),
      fileName,
      rowNumber,
    };
  }
}

/** Returns one row per data record. `dateOrder` applies only if the file proves no order. */
export async function parseCsvFile(
  file: CsvFile,
  yieldControl: YieldControl,
  dateOrder?: DateOrder,
): Promise<ParsedRow[]> {
  const dataRows = await readDataRows(file, yieldControl);
  const inferredOrder = await inferDateOrder(dataRows, file, yieldControl);
  const parseDate = createDateParser(inferredOrder ?? dateOrder);
  const rows: ParsedRow[] = [];
  await forEachInChunks(dataRows, yieldControl, (row) => rows.push(parseRow(row, file, parseDate)));
  return rows;
}
