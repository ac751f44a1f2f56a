import { attempt, sumBy } from "es-toolkit";

import type { Timestamp } from "@/core/dates/calendar-date";
import type { KeyValueStorage } from "@/core/key-value-storage";

const TOTAL_LENGTH_KEY = "totalLength";
const OLDEST_FETCHED_AT_KEY = "oldestFetchedAt";

/** Eviction reads every entry, so it goes well below both limits in order to run rarely. */
const LIMIT_RATIO_AFTER_EVICTION = 0.75;

interface CacheLimits {
  /** The total number of characters in the entries' JSON. */
  maxLength: number;
  maxAgeMs: number;
}

export interface CacheEntry {
  fetchedAt: Timestamp;
  json: string;
}

interface CacheStorage {
  getItem: (key: string) => CacheEntry | undefined;
  setItem: (key: string, entry: CacheEntry) => void;
  removeItem: (key: string) => void;
}

/**
 * Stores each entry as `<fetchedAt> <json>`. A write evicts the oldest entries if a limit is
 * exceeded. `storage` must hold nothing else.
 */
export function createCacheStorage(
  storage: KeyValueStorage,
  { maxLength, maxAgeMs }: CacheLimits,
): CacheStorage {
  function getItem(key: string): CacheEntry | undefined {
    const value = storage.getString(key);
    if (value === undefined) return undefined;
    const separatorIndex = value.indexOf(" ");
    return {
      fetchedAt: Number(value.slice(0, separatorIndex)) || 0,
      json: value.slice(separatorIndex + 1),
    };
  }

  function getTotalLength(): number {
    return Number(storage.getString(TOTAL_LENGTH_KEY)) || 0;
  }

  function setTotalLength(totalLength: number): void {
    storage.set(TOTAL_LENGTH_KEY, String(totalLength));
  }

  function removeItem(key: string): void {
    const entry = getItem(key);
    if (!entry) return;
    storage.remove(key);
    setTotalLength(getTotalLength() - entry.json.length);
  }

  function evictOldestEntries(now: Timestamp): void {
    const entries = storage
      .getAllKeys()
      .filter((key) => key !== TOTAL_LENGTH_KEY && key !== OLDEST_FETCHED_AT_KEY)
      .flatMap((key) => {
        const entry = getItem(key);
        return entry ? { key, fetchedAt: entry.fetchedAt, length: entry.json.length } : [];
      })
      .sort((left, right) => left.fetchedAt - right.fetchedAt);

    const targetLength = maxLength * LIMIT_RATIO_AFTER_EVICTION;
    const targetAgeMs = maxAgeMs * LIMIT_RATIO_AFTER_EVICTION;
    let totalLength = sumBy(entries, (entry) => entry.length);
    for (const { key, fetchedAt, length } of entries) {
      if (totalLength <= targetLength && now - fetchedAt <= targetAgeMs) {
        storage.set(OLDEST_FETCHED_AT_KEY, String(fetchedAt));
        break;
      }
      storage.remove(key);
      totalLength -= length;
    }
    setTotalLength(totalLength);
  }

  function setItem(key: string, { fetchedAt, json }: CacheEntry): void {
    const replacedLength = getItem(key)?.json.length ?? 0;
    storage.set(key, `${fetchedAt} ${json}`);
    setTotalLength(getTotalLength() - replacedLength + json.length);
    const oldestFetchedAt = Number(storage.getString(OLDEST_FETCHED_AT_KEY)) || 0;
    if (getTotalLength() > maxLength || fetchedAt - oldestFetchedAt > maxAgeMs) {
      evictOldestEntries(fetchedAt);
    }
  }

  // A response that cannot be stored is requested again after the next launch.
  return { getItem, setItem: (key, entry) => void attempt(() => setItem(key, entry)), removeItem };
}
