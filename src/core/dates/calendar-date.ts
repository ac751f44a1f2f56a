/** A day without a time zone, as `YYYY-MM-DD`. String order equals chronological order. */
export type CalendarDate = string;

/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, "0");
}

/** Returns the day of `timestamp` in the device's time zone. */
export function toCalendarDate(timestamp: Timestamp): CalendarDate {
  const date = new Date(timestamp);
  return `${padNumber(date.getFullYear(), 4)}-${padNumber(date.getMonth() + 1, 2)}-${padNumber(date.getDate(), 2)}`;
}

/** Returns noon of `calendarDate` in the device's time zone, so formatting never shifts the day. */
export function toLocalNoon(calendarDate: CalendarDate): Timestamp {
  return new Date(`${calendarDate}T12:00:00`).getTime();
}

/** Returns `YYYY-MM`. */
export function getCalendarMonth(calendarDate: CalendarDate): string {
  return calendarDate.slice(0, "YYYY-MM".length);
}
