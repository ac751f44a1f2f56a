import { z } from "zod";

import { getCalendarMonth } from "@/core/dates/calendar-date";
import { getWatchDate, type WatchTime } from "@/core/dates/watch-time";
import type { ResolvedMark } from "@/core/episodes/marked-episodes";
import type { LibraryItem } from "@/core/library/library-item";

export const watchTotalSchema = z.object({
  /** `YYYY-MM`, or null for whatever was watched at an unknown time. */
  month: z.string().nullable(),
  /** The number of episodes, or 1 for a movie. */
  count: z.int(),
  minutes: z.number(),
  /** How many of `count` add nothing to `minutes`. */
  unknownRuntimeCount: z.int(),
});

/** How much of one title was watched in one month. */
export type WatchTotal = z.infer<typeof watchTotalSchema>;

export interface WatchedTitle {
  item: LibraryItem;
  totals: WatchTotal[];
  /** Null until the title's metadata has loaded. */
  genreIds: number[] | null;
}

export function getWatchMonth(watchedAt: WatchTime | null): string | null {
  return watchedAt === null ? null : getCalendarMonth(getWatchDate(watchedAt));
}

export function getMovieWatchTotal(item: LibraryItem, runtimeMinutes: number | null): WatchTotal {
  return {
    month: getWatchMonth(item.watchedAt),
    count: 1,
    minutes: runtimeMinutes ?? 0,
    unknownRuntimeCount: runtimeMinutes === null ? 1 : 0,
  };
}

export function getShowWatchTotals(resolvedMarks: ResolvedMark[]): WatchTotal[] {
  const totalsByMonth = new Map<string | null, WatchTotal>();
  for (const { mark, episode } of resolvedMarks) {
    const month = getWatchMonth(mark.watchedAt);
    const total = totalsByMonth.get(month) ?? {
      month,
      count: 0,
      minutes: 0,
      unknownRuntimeCount: 0,
    };
    total.count += 1;
    if (episode?.runtimeMinutes) total.minutes += episode.runtimeMinutes;
    else total.unknownRuntimeCount += 1;
    totalsByMonth.set(month, total);
  }
  return [...totalsByMonth.values()];
}
