import { sumBy } from "es-toolkit";

import type { Timestamp } from "@/core/dates/calendar-date";
import type { KeyValueStorage } from "@/core/key-value-storage";

const TOTAL_LENGTH_KEY = "totalLength";

/** Eviction reads every entry, so it frees enough space for many more writes. */
const FILL_RATIO_AFTER_EVICTION = 0.75;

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
 * Stores each entry as `<fetchedAt> <json>`, and evicts the oldest entries when their JSON totals
 * more than `maxLength` characters. `storage` must hold nothing else.
 */
export function createCacheStorage(storage: KeyValueStorage, maxLength: number): CacheStorage {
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

  function evictOldestEntries(): void {
    const entries = storage
      .getAllKeys()
      .filter((key) => key !== TOTAL_LENGTH_KEY)
      .flatMap((key) => {
        const entry = getItem(key);
        return entry ? { key, fetchedAt: entry.fetchedAt, length: entry.json.length } : [];
      })
      .sort((left, right) => left.fetchedAt - right.fetchedAt);

    let totalLength = sumBy(entries, (entry) => entry.length);
    for (const { key, length } of entries) {
      if (totalLength <= maxLength * FILL_RATIO_AFTER_EVICTION) break;
      storage.remove(key);
      totalLength -= length;
    }
    setTotalLength(totalLength);
  }

  function setItem(key: string, { fetchedAt, json }: CacheEntry): void {
    const replacedLength = getItem(key)?.json.length ?? 0;
    storage.set(key, `${fetchedAt} ${json}`);
    setTotalLength(getTotalLength() - replacedLength + json.length);
    if (getTotalLength() > maxLength) evictOldestEntries();
  }

  return { getItem, setItem, removeItem };
}
