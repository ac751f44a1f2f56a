import { createMemoryStorage } from "#dev/storage/memory-storage";

import { type CacheEntry, createCacheStorage } from "./cache-storage";

const LIMITS = { maxLength: 100, maxAgeMs: 1000 };

function createEntry(fetchedAt: number, length: number): CacheEntry {
  return { fetchedAt, json: "x".repeat(length) };
}

test("returns a stored entry unchanged", () => {
  const cache = createCacheStorage(createMemoryStorage(), LIMITS);
  cache.setItem("a", { fetchedAt: 7, json: '{"title":"Past Lives"}' });
  expect(cache.getItem("a")).toEqual({ fetchedAt: 7, json: '{"title":"Past Lives"}' });
});

test("evicts the least recently fetched entry above the limit", () => {
  const cache = createCacheStorage(createMemoryStorage(), LIMITS);
  cache.setItem("a", createEntry(2, 35));
  cache.setItem("b", createEntry(1, 35));
  cache.setItem("c", createEntry(3, 35));
  expect(["a", "b", "c"].filter(cache.getItem)).toEqual(["a", "c"]);
});

test("entries from before a restart count toward the limit", () => {
  const storage = createMemoryStorage();
  createCacheStorage(storage, LIMITS).setItem("a", createEntry(1, 60));
  const cache = createCacheStorage(storage, LIMITS);
  cache.setItem("b", createEntry(2, 60));
  expect(["a", "b"].filter(cache.getItem)).toEqual(["b"]);
});

test("a replaced entry counts once", () => {
  const cache = createCacheStorage(createMemoryStorage(), LIMITS);
  cache.setItem("a", createEntry(1, 45));
  cache.setItem("b", createEntry(2, 45));
  cache.setItem("b", createEntry(3, 45));
  expect(["a", "b"].filter(cache.getItem)).toEqual(["a", "b"]);
});

test("a removed entry frees its space", () => {
  const cache = createCacheStorage(createMemoryStorage(), LIMITS);
  cache.setItem("a", createEntry(1, 90));
  cache.removeItem("a");
  cache.setItem("b", createEntry(2, 90));
  expect(["a", "b"].filter(cache.getItem)).toEqual(["b"]);
});

test("a write evicts the entries above the age limit and keeps recent ones", () => {
  const cache = createCacheStorage(createMemoryStorage(), LIMITS);
  cache.setItem("a", createEntry(1, 10));
  cache.setItem("b", createEntry(900, 10));
  cache.setItem("c", createEntry(1002, 10));
  expect(["a", "b", "c"].filter(cache.getItem)).toEqual(["b", "c"]);
});
