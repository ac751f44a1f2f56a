import type { Timestamp } from "./calendar-date";

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The absolute value also expires a value that was fetched while the clock was set ahead. */
export function getAgeMs(fetchedAt: Timestamp, now: Timestamp): number {
  return Math.abs(now - fetchedAt);
}
