import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";

import { type CalendarDate, type Timestamp, toLocalNoon } from "@/core/dates/calendar-date";

// A format keeps the time zone in which it was created, and the device's can change while the app
// runs. A calendar date is therefore parsed and formatted as UTC.
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: "numeric",
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});
const weekdayDateFormat = new Intl.DateTimeFormat(undefined, {
  weekday: "short",
  day: "numeric",
  month: "short",
  timeZone: "UTC",
});
const monthFormat = new Intl.DateTimeFormat(undefined, {
  month: "long",
  year: "numeric",
  timeZone: "UTC",
});
const monthInitialFormat = new Intl.DateTimeFormat(undefined, { month: "narrow", timeZone: "UTC" });

/** Returns "17 Jan 2025" in the device's locale. */
export function formatDate(date: CalendarDate): string {
  return dateFormat.format(Date.parse(date));
}

/** Returns "Yesterday", "Today" or "Tomorrow", "Fri 22 Jan" within the year, else the full date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const [dateNoon, todayNoon] = [toLocalNoon(date), toLocalNoon(today)];
  const dayOffset = differenceInCalendarDays(dateNoon, todayNoon);
  if (dayOffset === -1) return "Yesterday";
  if (dayOffset === 0) return "Today";
  if (dayOffset === 1) return "Tomorrow";
  return isSameYear(dateNoon, todayNoon)
    ? weekdayDateFormat.format(Date.parse(date))
    : formatDate(date);
}

/** Returns "January 2025" for the `month` "2025-01". */
export function formatMonth(month: string): string {
  return monthFormat.format(Date.parse(`${month}-01`));
}

/** Returns "J" for the `month` "2025-01". */
export function formatMonthInitial(month: string): string {
  return monthInitialFormat.format(Date.parse(`${month}-01`));
}

/** Returns "10:16 pm" in the device's locale. */
export function formatTime(timestamp: Timestamp): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" });
}
