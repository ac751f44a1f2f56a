import { z } from "zod";

import { type CalendarDate, type Timestamp, toCalendarDate, toLocalNoon } from "./calendar-date";

export const watchTimeSchema = z.union([z.number(), z.iso.date()]);

/** When something was watched: an instant, or a calendar date if only the day is known. */
export type WatchTime = Timestamp | CalendarDate;

export function getWatchDate(watchTime: WatchTime): CalendarDate {
  return typeof watchTime === "string" ? watchTime : toCalendarDate(watchTime);
}

export function getWatchTimestamp(watchTime: WatchTime): Timestamp {
  return typeof watchTime === "string" ? toLocalNoon(watchTime) : watchTime;
}
