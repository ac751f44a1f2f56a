import { attempt } from "es-toolkit";
import { z } from "zod";

import type { CalendarDate } from "@/core/dates/calendar-date";
import { type ShowProgress, showProgressSchema } from "@/core/episodes/show-progress";
import type { KeyValueStorage } from "@/core/key-value-storage";

import { readCachedJson } from "./cached-json";
import { getShowProgressKey } from "./storage-keys";

const cacheEntrySchema = z.compile(
  z.object({ computedOn: z.string(), progress: showProgressSchema }),
);

/** Returns null if nothing is cached, an episode has aired since, or the date has moved back. */
export function readCachedProgress(
  storage: KeyValueStorage,
  tmdbId: number,
  today: CalendarDate,
): ShowProgress | null {
  const entry = readCachedJson(storage, getShowProgressKey(tmdbId), cacheEntrySchema);
  if (!entry || today < entry.computedOn) return null;
  const { nextAirDate } = entry.progress;
  return nextAirDate === null || today < nextAirDate ? entry.progress : null;
}

/** Ignores a failing write, whose only cost is that the progress is computed again. */
export function writeCachedProgress(
  storage: KeyValueStorage,
  tmdbId: number,
  entry: z.infer<typeof cacheEntrySchema>,
): void {
  attempt(() => storage.set(getShowProgressKey(tmdbId), JSON.stringify(entry)));
}
