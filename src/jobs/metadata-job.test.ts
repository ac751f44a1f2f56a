import { range } from "es-toolkit";

import { type CatalogStandIn, createCatalogStandIn } from "#dev/catalog/catalog-stand-in";
import { createStubCatalog } from "#tests/support/stub-catalog";
import { TestDevice } from "#tests/support/test-device";
import { ARRIVAL, createTitle, DARK } from "#tests/support/title-fixtures";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/core/dates/durations";
import { getTitleKey, type TitleRef } from "@/core/titles/title";
import type { TitleMetadata } from "@/core/titles/title-metadata";
import { showProgressAtom } from "@/store/episodes/show-progress-atoms";
import { addTitle, addTitles, removeTitle, updateSettings } from "@/store/library-actions";
import { titleMetadataAtom, titleMetadataLookupAtom } from "@/store/metadata/title-metadata-atoms";

import { startMetadataJob } from "./metadata-job";

const GENERATED_MOVIES = range(160).map((index) => createTitle(9_000_000 + index));

let device: TestDevice;
let standIn: CatalogStandIn;
let catalog: ReturnType<typeof createStubCatalog>;
let failingPath: string | null;
let stopJob: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  device = new TestDevice();
  standIn = createCatalogStandIn({ getCurrentTime: () => device.now });
  failingPath = null;
  catalog = createStubCatalog((request) =>
    new URL(request.url).pathname === failingPath
      ? new Response(null, { status: 500 })
      : standIn.app.fetch(request),
  );
  stopJob = startMetadataJob(device.store, catalog.client);
});

afterEach(() => {
  stopJob();
  jest.useRealTimers();
});

function getMetadata(title: TitleRef): TitleMetadata | null {
  return device.store.get(titleMetadataAtom(getTitleKey(title)));
}

async function runJob(durationMs = 2 * SECOND_MS): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
}

test("loads the episode list of an added show", async () => {
  addTitle(device.store, DARK, "watchlist");
  await runJob();
  expect(device.store.get(showProgressAtom(DARK.tmdbId)).totalAired).toBe(26);
});

test("requests a title once while its metadata is current", async () => {
  addTitle(device.store, ARRIVAL, "watchlist");
  await runJob(60 * MINUTE_MS);
  expect(catalog.requests).toHaveLength(1);
});

test("finds a new season without the show being opened", async () => {
  addTitle(device.store, DARK, "watched");
  await runJob();
  device.now += 30 * DAY_MS;
  standIn.addAiredSeason(DARK.tmdbId);
  await runJob(15 * MINUTE_MS);
  expect(device.store.get(showProgressAtom(DARK.tmdbId)).knownSeasonCount).toBe(4);
});

test("refreshes offers when the region changes", async () => {
  addTitle(device.store, ARRIVAL, "watchlist");
  await runJob();
  updateSettings(device.store, { region: "GB" });
  await runJob();
  expect(getMetadata(ARRIVAL)?.streaming?.region).toBe("GB");
});

test("fills the other titles when one fails", async () => {
  failingPath = "/3/tv/70523";
  addTitles(device.store, [DARK, ARRIVAL], "watchlist");
  await runJob();
  expect(getMetadata(ARRIVAL)?.runtimeMinutes).toBe(116);
});

test("retries a failed title after 15 minutes", async () => {
  failingPath = "/3/movie/329865";
  addTitle(device.store, ARRIVAL, "watchlist");
  await runJob(16 * MINUTE_MS);
  expect(catalog.requests).toHaveLength(2);
});

test("sends one batch a minute during an outage", async () => {
  standIn.setFault("server-error");
  addTitles(device.store, GENERATED_MOVIES, "watched");
  await runJob(MINUTE_MS);
  expect(catalog.requests).toHaveLength(16);
});

test("sends one batch a minute while storage is full", async () => {
  addTitles(device.store, GENERATED_MOVIES, "watched");
  device.failWritesAfter(0);
  await runJob(MINUTE_MS);
  expect(catalog.requests).toHaveLength(16);
});

test("notifies subscribers once per batch of 16 titles", async () => {
  const listener = jest.fn();
  device.store.sub(titleMetadataLookupAtom, listener);
  addTitles(device.store, GENERATED_MOVIES, "watched");
  await runJob(MINUTE_MS);
  expect(listener).toHaveBeenCalledTimes(10);
});

test("sends nothing after it is stopped", async () => {
  addTitle(device.store, ARRIVAL, "watchlist");
  stopJob();
  await runJob();
  expect(catalog.requests).toEqual([]);
});

test("saves nothing for a title that is removed during its request", async () => {
  standIn.setFault("late");
  addTitle(device.store, ARRIVAL, "watchlist");
  await runJob(SECOND_MS);
  removeTitle(device.store, ARRIVAL);
  await runJob(MINUTE_MS);
  expect(getMetadata(ARRIVAL)).toBeNull();
});

describe("when it starts after a show was removed", () => {
  beforeEach(async () => {
    addTitles(device.store, [DARK, ARRIVAL], "watchlist");
    await runJob();
    device.store.get(showProgressAtom(DARK.tmdbId));
    removeTitle(device.store, DARK);
  });

  function restartJobAfter(delayMs: number): void {
    stopJob();
    device.now += delayMs;
    stopJob = startMetadataJob(device.store, catalog.client);
  }

  test("removes the show's metadata and episode list", () => {
    restartJobAfter(DAY_MS);
    expect(device.openStorage("library-metadata").getAllKeys()).toEqual(["movie-329865"]);
  });

  test("removes the progress that was computed from that list", () => {
    restartJobAfter(DAY_MS);
    addTitle(device.store, DARK, "watchlist");
    expect(device.store.get(showProgressAtom(DARK.tmdbId)).totalAired).toBeNull();
  });

  test("keeps a list that was fetched within a day, which a screen may be showing", () => {
    restartJobAfter(MINUTE_MS);
    expect(device.openStorage("library-metadata").getAllKeys()).toContain("tv-70523/episodes");
  });
});
