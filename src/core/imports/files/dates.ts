import { parse } from "date-fns/parse";
import { memoize } from "es-toolkit";

import { type CalendarDate, toCalendarDate } from "@/core/dates/calendar-date";
import { DAY_MS, SECOND_MS } from "@/core/dates/durations";
import type { WatchTime } from "@/core/dates/watch-time";

import { isPlausibleYear } from "./numbers";

export type DateOrder = "dayFirst" | "monthFirst";

type ParsedDate =
  /** `date` is the day as written. `time` is the instant if the text has a time, else `date`. */
  | { status: "valid"; date: CalendarDate; time: WatchTime }
  | { status: "unknown" | "ambiguous" | "invalid" };

export type DateParser = (text: string) => ParsedDate;

const UNAMBIGUOUS_FORMATS = [
  "yyyy-M-d",
  "yyyy/M/d",
  "yyyy.M.d",
  "d.M.yyyy",
  "d.M.yy",
  "d MMMM yyyy",
  "d-MMM-yyyy",
  "d-MMM-yy",
  "MMMM d, yyyy",
  "EEE MMM d yyyy",
];
const FORMATS_BY_ORDER: Record<DateOrder, string[]> = {
  dayFirst: ["d/M/yyyy", "d/M/yy", "d-M-yyyy", "d-M-yy"],
  monthFirst: ["M/d/yyyy", "M/d/yy", "M-d-yyyy", "M-d-yy"],
};

/** Two-digit years are read as 1950 to 2049. */
const REFERENCE_DATE = new Date(2000, 0, 1);
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const SPREADSHEET_SERIAL = /^\d{5}([.,]\d+)?$/;
/** Trakt writes the Unix epoch for an unknown date, and TV Time writes year 1. */
const UNKNOWN_DATE = /^(1970|0001)-01-01/;
const LEADING_NUMBER_PAIR = /^(\d{1,2})[/-](\d{1,2})[/-]/;
const TIME_OF_DAY =
  /(?:T|,? )(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?([AP]M)? ?(?:Z|([+-]\d\d):?(\d\d))?(?: ?UTC)?/i;

/** Returns the order that `text` proves with a number above 12, if it proves one. */
export function detectDateOrder(text: string): DateOrder | undefined {
  const match = LEADING_NUMBER_PAIR.exec(text);
  if (!match) return undefined;
  if (Number(match[1]) > 12) return "dayFirst";
  return Number(match[2]) > 12 ? "monthFirst" : undefined;
}

function parseWithFormats(text: string, formats: string[]): CalendarDate | undefined {
  for (const format of formats) {
    const date = parse(text, format, REFERENCE_DATE);
    if (isPlausibleYear(date.getFullYear())) return toCalendarDate(date.getTime());
  }
  return undefined;
}

/** Returns every day that `text` can mean. */
function listPossibleDates(text: string, order: DateOrder | undefined): CalendarDate[] {
  const date = parseWithFormats(text, UNAMBIGUOUS_FORMATS);
  if (date) return [date];

  const dayFirst = parseWithFormats(text, FORMATS_BY_ORDER.dayFirst);
  const monthFirst = parseWithFormats(text, FORMATS_BY_ORDER.monthFirst);
  if (order && dayFirst && monthFirst) return [order === "dayFirst" ? dayFirst : monthFirst];
  return [...new Set([dayFirst, monthFirst])].filter((candidate) => candidate !== undefined);
}

function formatSerialAsIso(serial: string): string {
  const dayCount = Number(serial.replace(",", "."));
  const elapsedMs = Math.round((dayCount * DAY_MS) / SECOND_MS) * SECOND_MS;
  const isoText = new Date(SPREADSHEET_EPOCH + elapsedMs).toISOString();
  return Number.isInteger(dayCount) ? isoText.slice(0, 10) : isoText;
}

/** A time without an offset is UTC. Returns NaN if a field is out of range. */
function parseInstant(date: CalendarDate, timeMatch: RegExpExecArray): number {
  const [, hourText, minute, second = "00", period, offsetHour, offsetMinute] = timeMatch;
  const afternoonHours = period?.toUpperCase() === "PM" ? 12 : 0;
  const hour = period ? (Number(hourText) % 12) + afternoonHours : Number(hourText);
  const offset = offsetHour ? `${offsetHour}:${offsetMinute}` : "Z";
  return Date.parse(`${date}T${String(hour).padStart(2, "0")}:${minute}:${second}${offset}`);
}

/** Creates the parser for one file. Without `order`, a date such as 01/02/2024 is ambiguous. */
export function createDateParser(order?: DateOrder): DateParser {
  // A history repeats few distinct days, and trying formats is the slowest step of a row.
  const getPossibleDates = memoize((dateText: string) => listPossibleDates(dateText, order));

  return (sourceText) => {
    const text = SPREADSHEET_SERIAL.test(sourceText) ? formatSerialAsIso(sourceText) : sourceText;
    if (text === "" || UNKNOWN_DATE.test(text)) return { status: "unknown" };

    const timeMatch = TIME_OF_DAY.exec(text);
    const dateText = timeMatch ? text.replace(timeMatch[0], " ").replace(/ +/g, " ").trim() : text;
    const possibleDates = getPossibleDates(dateText);

    const [date] = possibleDates;
    if (date === undefined) return { status: "invalid" };
    if (possibleDates.length > 1) return { status: "ambiguous" };
    if (!timeMatch) return { status: "valid", date, time: date };

    const time = parseInstant(date, timeMatch);
    if (Number.isNaN(time)) return { status: "invalid" };
    return time === 0 ? { status: "unknown" } : { status: "valid", date, time };
  };
}
