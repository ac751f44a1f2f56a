import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";

import { type CalendarDate, type Timestamp, toLocalNoon } from "@/core/dates/calendar-date";

const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: "numeric",
  month: "short",
  year: "numeric",
});
const weekdayDateFormat = new Intl.DateTimeFormat(undefined, {
  weekday: "short",
  day: "numeric",
  month: "short",
});
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", minute: "2-digit" });

/** Returns "17 Jan 2025" in the device's locale. */
export function formatDate(date: CalendarDate): string {
  return dateFormat.format(toLocalNoon(date));
}

/** Returns "Yesterday", "Today" or "Tomorrow", "Fri 22 Jan" within the year, else the full date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const [dateNoon, todayNoon] = [toLocalNoon(date), toLocalNoon(today)];
  const dayOffset = differenceInCalendarDays(dateNoon, todayNoon);
  if (dayOffset === -1) return "Yesterday";
  if (dayOffset === 0) return "Today";
  if (dayOffset === 1) return "Tomorrow";
  return isSameYear(dateNoon, todayNoon) ? weekdayDateFormat.format(dateNoon) : formatDate(date);
}

/** Returns "10:16 pm" in the device's locale. */
export function formatTime(timestamp: Timestamp): string {
  return timeFormat.format(timestamp);
}
