import type { CalendarDate } from "@/core/dates/calendar-date";
import type { WatchTime } from "@/core/dates/watch-time";

import type { DateParser } from "./dates";

export class InvalidCellError extends Error {
  readonly column: string;
  readonly value: string;

  constructor(column: string, value: string) {
    super(`Column "${column}" has the invalid value "${value}"`);
    this.name = "InvalidCellError";
    this.column = column;
    this.value = value;
  }
}

export class AmbiguousDateError extends InvalidCellError {}

/** Returns the index of `column` in the header, or -1. */
export type GetColumnIndex = (column: string) => number;

/**
 * One CSV record, read by column name. An empty or absent cell reads as undefined, and a cell
 * that cannot be parsed throws `InvalidCellError`.
 */
export class CsvRecord {
  private readonly cells: string[];
  private readonly getColumnIndex: GetColumnIndex;
  private readonly parseDate: DateParser;

  constructor(cells: string[], getColumnIndex: GetColumnIndex, parseDate: DateParser) {
    this.cells = cells;
    this.getColumnIndex = getColumnIndex;
    this.parseDate = parseDate;
  }

  hasColumn(column: string): boolean {
    return this.getColumnIndex(column) !== -1;
  }

  getText(column: string): string | undefined {
    return this.cells[this.getColumnIndex(column)]?.trim() || undefined;
  }

  getValue<Value>(column: string, parse: (text: string) => Value | undefined): Value | undefined {
    const text = this.getText(column);
    if (text === undefined) return undefined;
    const value = parse(text);
    if (value === undefined) throw new InvalidCellError(column, text);
    return value;
  }

  /** Drops the time of day, which a spreadsheet can add to a column of calendar dates. */
  getDate(column: string): CalendarDate | undefined {
    return this.parseDateCell(column)?.date;
  }

  getTime(column: string): WatchTime | undefined {
    return this.parseDateCell(column)?.time;
  }

  private parseDateCell(column: string): { date: CalendarDate; time: WatchTime } | undefined {
    const text = this.getText(column) ?? "";
    const parsedDate = this.parseDate(text);
    if (parsedDate.status === "ambiguous") throw new AmbiguousDateError(column, text);
    if (parsedDate.status === "invalid") throw new InvalidCellError(column, text);
    return parsedDate.status === "valid" ? parsedDate : undefined;
  }
}
