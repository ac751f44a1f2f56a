import { attempt } from "es-toolkit";
import { z } from "zod";

import type { CalendarDate } from "@/core/dates/calendar-date";
import { type ShowProgress, showProgressSchema } from "@/core/episodes/show-progress";
import type { KeyValueStorage } from "@/core/key-value-storage";
import { parseJson } from "@/core/parse-json";

import { getShowProgressKey } from "./storage-keys";

const cacheEntrySchema = z.compile(
  z.object({ computedOn: z.string(), progress: showProgressSchema }),
);
type CacheEntry = z.infer<typeof cacheEntrySchema>;

/**
 * The stored progress of one library's shows. Writing a show's marks or episode list removes its
 * value from storage, and a value keeps its identity for as long as its JSON is unchanged.
 */
export class ShowProgressCache {
  private readonly storage: KeyValueStorage;
  private readonly parsedEntries = new Map<number, { json: string; entry: CacheEntry }>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  /** Returns null if nothing is stored, an episode has aired since, or the date has moved back. */
  getProgress(tmdbId: number, today: CalendarDate): ShowProgress | null {
    const entry = this.readEntry(tmdbId);
    if (!entry || today < entry.computedOn) return null;
    const { nextAirDate } = entry.progress;
    return nextAirDate === null || today < nextAirDate ? entry.progress : null;
  }

  /** Ignores a failing write, whose only cost is that the progress is computed again. */
  setProgress(tmdbId: number, today: CalendarDate, progress: ShowProgress): void {
    const entry = { computedOn: today, progress };
    const json = JSON.stringify(entry);
    this.parsedEntries.set(tmdbId, { json, entry });
    attempt(() => this.storage.set(getShowProgressKey(tmdbId), json));
  }

  private readEntry(tmdbId: number): CacheEntry | null {
    const json = this.storage.getString(getShowProgressKey(tmdbId));
    if (json === undefined) return null;
    const parsed = this.parsedEntries.get(tmdbId);
    if (parsed?.json === json) return parsed.entry;

    const entry = parseJson(json);
    if (!z.validate(cacheEntrySchema, entry)) return null;
    this.parsedEntries.set(tmdbId, { json, entry });
    return entry;
  }
}
