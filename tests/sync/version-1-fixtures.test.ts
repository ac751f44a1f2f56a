import { type AppStore, createAppStore } from "@/store/app-store";
import {
  dismissalsAtom,
  episodeMarksAtom,
  libraryItemsAtom,
  settingsAtom,
} from "@/store/library-atoms";
import { runSync } from "@/sync/run-sync";
import { syncStatusAtom } from "@/sync/sync-status";

import { createFakeCloud } from "../../dev/cloud/fake-cloud";
import { createMemoryStorageOpener } from "../../dev/storage/memory-storage";
import cloudPayloads from "../fixtures/cloud-payloads-v1.json";
import storedData from "../fixtures/stored-data-v1.json";
import { readCloudRecords } from "../support/record-fixtures";
import { START_TIME, TestDevice } from "../support/test-device";

// Users' devices and accounts hold data in these formats. Never regenerate the fixtures.

function openStoredData(): AppStore {
  const openStorage = createMemoryStorageOpener();
  for (const [storageId, values] of Object.entries(storedData)) {
    for (const [key, value] of Object.entries(values)) openStorage(storageId).set(key, value);
  }
  return createAppStore({ openStorage, getCurrentTime: () => START_TIME, deviceRegion: "US" });
}

function expectFixtureLibrary(store: AppStore): void {
  expect(Object.fromEntries(store.get(libraryItemsAtom))).toEqual({
    "movie-329865": expect.objectContaining({ title: "Arrival", list: "watched", userRating: 9 }),
    "tv-70523": expect.objectContaining({ title: "Dark", list: "watchlist", userRating: null }),
  });
  expect(store.get(episodeMarksAtom(70523))).toMatchObject([
    { season: 1, episode: 1, episodeId: 101, watchedAt: Date.UTC(2026, 0, 15, 12, 3) },
    { season: 1, episode: 2, episodeId: 102, watchedAt: "2025-12-31" },
    { season: 1, episode: 3, episodeId: null, watchedAt: null },
  ]);
  expect([...store.get(dismissalsAtom).keys()]).toEqual(["movie-949"]);
  expect(store.get(settingsAtom)).toMatchObject({
    region: "GB",
    providerIds: [8, 350],
    defaultSort: "title",
    sortDescending: false,
    autoCompleteMode: "always",
  });
}

test("stored data of version 1 opens", () => {
  expectFixtureLibrary(openStoredData());
});

test("stored data of version 1 keeps its queue and its last sync time", () => {
  expect(openStoredData().get(syncStatusAtom)).toMatchObject({
    pendingCount: 5,
    lastSyncAt: Date.UTC(2026, 0, 15, 12, 7),
  });
});

test("cloud payloads of version 1 sync to a fresh install", async () => {
  const device = new TestDevice();
  await device.cloud.pull(null);
  for (const [id, fields] of Object.entries(cloudPayloads)) {
    await device.cloud.push([{ id, payload: JSON.stringify(fields), changeTag: null }]);
  }

  await device.sync();

  expectFixtureLibrary(device.store);
});

test("uploads use the ids and payloads of version 1", async () => {
  const cloud = createFakeCloud();

  await runSync(openStoredData(), cloud);

  const records = await readCloudRecords(cloud);
  const payloadsById = Object.fromEntries(
    records.map(({ id, payload }) => [id, JSON.parse(payload)]),
  );
  expect(payloadsById).toEqual(cloudPayloads);
});
