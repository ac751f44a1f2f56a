import { onlineManager, QueryObserver, type UseQueryOptions } from "@tanstack/react-query";

import { createMemoryStorage } from "#dev/storage/memory-storage";
import { createStubCatalog } from "#tests/support/stub-catalog";
import { DAY_MS, HOUR_MS } from "@/core/dates/durations";
import type { KeyValueStorage } from "@/core/key-value-storage";
import type { TitleSummary } from "@/core/titles/title";

import { getCatalogErrorKind } from "./catalog-error";
import { createQueryClient } from "./query-client";
import { fetchRecommendations } from "./recommendations";
import { getTrendingQueryOptions } from "./trending";

const respond = jest.fn<Response, []>();
const { client } = createStubCatalog(respond);
const trendingQuery = getTrendingQueryOptions(client);
const recommendationsQuery = {
  queryKey: ["recommendations"],
  queryFn: () => fetchRecommendations(client, { mediaType: "tv", tmdbId: 1 }),
};
let storage: KeyValueStorage;

function respondWithTitle(title: string): void {
  respond.mockImplementation(() =>
    Response.json({ results: [{ media_type: "movie", id: 1, title }] }),
  );
}

function respondWithStatus(status: number): void {
  respond.mockImplementation(() => new Response("", { status }));
}

/** Observes a query with a new client on `storage`, as a screen does after a restart. */
async function mountQuery(options: UseQueryOptions<TitleSummary[]>) {
  const queryClient = createQueryClient(() => storage);
  const observer = new QueryObserver(queryClient, options);
  const unsubscribe = observer.subscribe(() => {});
  await jest.advanceTimersByTimeAsync(5000);
  unsubscribe();
  const { data, error } = observer.getCurrentResult();
  return { title: data?.[0]?.title, errorKind: getCatalogErrorKind(error) };
}

async function cacheResponse(
  options: UseQueryOptions<TitleSummary[]>,
  ageMs: number,
): Promise<void> {
  respondWithTitle("Cached");
  await mountQuery(options);
  await jest.advanceTimersByTimeAsync(ageMs);
  respondWithTitle("Fetched");
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ["queueMicrotask", "nextTick"] });
  storage = createMemoryStorage();
  respond.mockClear();
  respondWithTitle("Fetched");
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  onlineManager.setOnline(true);
});

test.each([
  [23, "Cached"],
  [25, "Fetched"],
])("after %d hours, a query gives the %s response", async (ageHours, expectedTitle) => {
  await cacheResponse(recommendationsQuery, ageHours * HOUR_MS);
  expect(await mountQuery(recommendationsQuery)).toMatchObject({ title: expectedTitle });
});

test.each([
  [5, "Cached"],
  [7, "Fetched"],
])("after %d hours, trending gives the %s response", async (ageHours, expectedTitle) => {
  await cacheResponse(trendingQuery, ageHours * HOUR_MS);
  expect(await mountQuery(trendingQuery)).toMatchObject({ title: expectedTitle });
});

test("an expired entry is used when the request fails", async () => {
  await cacheResponse(trendingQuery, 179 * DAY_MS);
  respondWithStatus(500);
  expect(await mountQuery(trendingQuery)).toEqual({ title: "Cached", errorKind: "server" });
});

test("an expired entry is used offline", async () => {
  await cacheResponse(trendingQuery, 179 * DAY_MS);
  onlineManager.setOnline(false);
  expect(await mountQuery(trendingQuery)).toEqual({ title: "Cached", errorKind: "offline" });
});

test("an entry older than six months is not used, even offline", async () => {
  await cacheResponse(trendingQuery, 181 * DAY_MS);
  onlineManager.setOnline(false);
  expect(await mountQuery(trendingQuery)).toEqual({ title: undefined, errorKind: "offline" });
});

test("an entry older than six months leaves storage without being read", async () => {
  await cacheResponse(trendingQuery, 181 * DAY_MS);
  await mountQuery(recommendationsQuery);
  expect(storage.getAllKeys().filter((key) => key.includes("trending"))).toEqual([]);
});

test.each([
  [
    "an entry of another cache version",
    (value: string) => value.replace(/"buster":"\d+"/, '"buster":"0"'),
  ],
  ["a truncated entry", (value: string) => value.slice(0, 40)],
])("%s is refetched", async (_description, editValue) => {
  await cacheResponse(trendingQuery, 0);
  for (const key of storage.getAllKeys()) storage.set(key, editValue(storage.getString(key) ?? ""));
  expect(await mountQuery(trendingQuery)).toMatchObject({ title: "Fetched" });
});

test("a failed cache write does not fail the query", async () => {
  // The persister logs the failure outside production.
  jest.spyOn(console, "error").mockImplementation();
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(storage, "set").mockImplementation(() => {
    throw new Error("The disk is full");
  });
  expect(await mountQuery(trendingQuery)).toEqual({ title: "Fetched", errorKind: null });
});

test.each([
  [500, 2],
  [404, 1],
  [401, 1],
])("a query that gets HTTP %d makes %d attempts", async (status, expectedCount) => {
  respondWithStatus(status);
  await mountQuery(trendingQuery);
  expect(respond).toHaveBeenCalledTimes(expectedCount);
});
