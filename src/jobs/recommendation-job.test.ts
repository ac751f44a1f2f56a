import { range } from "es-toolkit";

import { createMemoryStorageOpener } from "#dev/storage/memory-storage";
import { createStubCatalog } from "#tests/support/stub-catalog";
import { createTitle } from "#tests/support/title-fixtures";
import { DAY_MS, MINUTE_MS } from "@/core/dates/durations";
import type { OpenStorage } from "@/core/key-value-storage";
import { type AppStore, createAppStore } from "@/store/app-store";
import { todayAtom } from "@/store/environment";
import { addTitle, addTitles, removeTitle } from "@/store/library-actions";
import { recommendationCacheAtom } from "@/store/recommendations/recommendation-cache";

import { startRecommendationJob } from "./recommendation-job";

const RECOMMENDED_MOVIE = { media_type: "movie", id: 900, title: "Contact" };

let openStorage: OpenStorage;

function openStore(): AppStore {
  return createAppStore({ openStorage, getCurrentTime: Date.now, deviceRegion: "GB" });
}

function createLibraryStore(movieCount: number): AppStore {
  const store = openStore();
  addTitles(
    store,
    range(1, movieCount + 1).map((id) => createTitle(id)),
    "watched",
  );
  return store;
}

function respondWithList(): Response {
  return Response.json({ results: [RECOMMENDED_MOVIE] });
}

/** Runs the job for a minute, and returns its requests. */
async function runJob(
  store: AppStore,
  respond: (request: Request) => Response = respondWithList,
): Promise<Request[]> {
  const { client, requests } = createStubCatalog(respond);
  const stopJob = startRecommendationJob(store, client);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  stopJob();
  return requests;
}

function getListKeys(store: AppStore): string[] {
  return [...store.get(recommendationCacheAtom).lists.keys()];
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-10T12:00:00") });
  openStorage = createMemoryStorageOpener();
});

describe("startRecommendationJob", () => {
  test("loads the list of a library title and then that of its candidate", async () => {
    const store = createLibraryStore(1);
    await runJob(store);
    expect(getListKeys(store)).toEqual(["movie-1", "movie-900"]);
  });

  test("loads the list of a title that is added while it runs", async () => {
    const store = openStore();
    setTimeout(() => addTitle(store, createTitle(7), "watchlist"), MINUTE_MS / 2);
    await runJob(store);
    expect(getListKeys(store)).toContain("movie-7");
  });

  test("stops at 60 requests", async () => {
    expect(await runJob(createLibraryStore(200))).toHaveLength(60);
  });

  test("keeps the day's request count across a restart", async () => {
    await runJob(createLibraryStore(200));
    expect(await runJob(openStore())).toHaveLength(0);
  });

  test("continues on the next day", async () => {
    const store = createLibraryStore(200);
    await runJob(store);
    store.set(todayAtom, "2026-03-11");
    await runJob(store);
    expect(getListKeys(store)).toHaveLength(120);
  });

  test("keeps recommended titles across a restart", async () => {
    await runJob(createLibraryStore(1));
    expect(openStore().get(recommendationCacheAtom).findTitle("movie-900")?.title).toBe("Contact");
  });

  test("saves the other lists when one fails", async () => {
    const store = createLibraryStore(2);
    await runJob(store, ({ url }) =>
      url.includes("/movie/2/") ? Response.json({}, { status: 500 }) : respondWithList(),
    );
    expect(getListKeys(store)).toEqual(["movie-1", "movie-900"]);
  });

  test("stops after one batch during an outage", async () => {
    expect(
      await runJob(createLibraryStore(200), () => Response.json({}, { status: 500 })),
    ).toHaveLength(12);
  });

  test("does not request the list of a deleted title again", async () => {
    const store = createLibraryStore(1);
    await runJob(store, () => Response.json({}, { status: 404 }));
    expect(await runJob(store)).toHaveLength(0);
  });

  test("loads a corrupt list again", async () => {
    await runJob(createLibraryStore(1));
    openStorage("recommendations").set("list/movie-1", "{");
    const store = openStore();
    await runJob(store);
    expect(getListKeys(store)).toContain("movie-1");
  });

  test("removes a title that a refreshed list no longer holds", async () => {
    const store = createLibraryStore(1);
    await runJob(store);
    jest.setSystemTime(Date.now() + 30 * DAY_MS);
    await runJob(store, () => Response.json({ results: [] }));
    expect(store.get(recommendationCacheAtom).findTitle("movie-900")).toBeNull();
  });

  test("refreshes the lists that were fetched while the clock was set ahead", async () => {
    const store = createLibraryStore(1);
    await runJob(store);
    jest.setSystemTime(Date.now() - 365 * DAY_MS);
    expect(await runJob(store)).toHaveLength(2);
  });

  test("empties its storage when the library is empty", async () => {
    const store = createLibraryStore(1);
    await runJob(store);
    removeTitle(store, createTitle(1));
    await runJob(store);
    expect(openStorage("recommendations").getAllKeys()).toEqual([]);
  });
});
