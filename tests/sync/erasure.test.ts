import { DAY_MS } from "@/core/dates/durations";
import type { AppStore } from "@/store/app-store";
import { markEpisode } from "@/store/episodes/episode-actions";
import { showProgressAtom } from "@/store/episodes/show-progress-atoms";
import { addTitle, deleteAllLibraryData } from "@/store/library-actions";
import { recentSearchesAtom } from "@/store/recent-searches";
import { hiddenUntilByKeyAtom, hidePick } from "@/store/recommendations/not-tonight";
import { saveRecommendationLists } from "@/store/recommendations/recommendation-cache";
import { eraseLocalLibrary } from "@/sync/sync-actions";

import { createAiredSeason, createEpisode } from "../support/episode-fixtures";
import { saveSeasons } from "../support/show-device";
import { createSyncedDevices, syncInOrder, TestDevice } from "../support/test-device";
import { ARRIVAL, createTitle, DARK } from "../support/title-fixtures";

function createLocalData(store: AppStore): void {
  addTitle(store, DARK, "watchlist");
  saveSeasons(store, DARK, createAiredSeason(1, 3));
  store.get(showProgressAtom(DARK.tmdbId));
  saveRecommendationLists(store, [{ sourceKey: "tv-70523", titles: [createTitle(900)] }]);
  store.set(recentSearchesAtom, () => ["dark"]);
  hidePick(store, "tv-70523");
}

async function deleteBeforeSignIn(device: TestDevice): Promise<void> {
  deleteAllLibraryData(device.store);
}

async function deleteOnThisDevice(device: TestDevice): Promise<void> {
  await device.sync();
  deleteAllLibraryData(device.store);
}

async function deleteOnAnotherDevice(device: TestDevice): Promise<void> {
  const otherDevice = new TestDevice(device.cloud);
  await syncInOrder(device, otherDevice);
  deleteAllLibraryData(otherDevice.store);
  await syncInOrder(otherDevice, device);
}

async function eraseAfterZoneDeletion(device: TestDevice): Promise<void> {
  await device.sync();
  device.cloud.deleteZone();
  await Promise.allSettled([device.sync()]);
  eraseLocalLibrary(device.store);
}

describe.each([
  ["Delete all before any sign-in", deleteBeforeSignIn],
  ["Delete all on this device", deleteOnThisDevice],
  ["Delete all on another device", deleteOnAnotherDevice],
  ["erasing the library after its zone was deleted", eraseAfterZoneDeletion],
])("%s", (_description, eraseLibrary) => {
  let device: TestDevice;

  beforeEach(async () => {
    device = new TestDevice();
    createLocalData(device.store);
    device.openStorage("library").set("backup/records/item-movie-949/0", '[{"title":"Heat"');
    await eraseLibrary(device);
  });

  test.each(["library-metadata", "recommendations"])("empties the %s storage", (storageId) => {
    expect(device.openStorage(storageId).getAllKeys()).toEqual([]);
  });

  test.each(["backup/records/item-movie-949/0", "showProgress/70523"])("removes %s", (key) => {
    expect(device.openStorage("library").getString(key)).toBeUndefined();
  });

  test("removes the recent searches", () => {
    device.restart();
    expect(device.store.get(recentSearchesAtom)).toEqual([]);
  });

  test("removes the picks that Not tonight hid", () => {
    device.restart();
    expect(device.store.get(hiddenUntilByKeyAtom)).toEqual({});
  });
});

describe("Delete all on a device that has never signed in", () => {
  test("leaves no id on the device", () => {
    const device = new TestDevice();
    markEpisode(device.store, DARK, createEpisode(1, 1));

    deleteAllLibraryData(device.store);

    expect(device.openStorage("library").getAllKeys()).toEqual([]);
  });

  test("removes nothing from the account that signs in later", async () => {
    const phone = new TestDevice();
    addTitle(phone.store, ARRIVAL, "watched");
    await phone.sync();
    const tablet = new TestDevice(phone.cloud);
    addTitle(tablet.store, ARRIVAL, "watchlist");
    deleteAllLibraryData(tablet.store);

    await syncInOrder(tablet, phone);

    expect(phone.getTitles()).toEqual(["Arrival"]);
  });
});

test("a pulled Delete all keeps the episode list of a show that was added after it", async () => {
  const { phone, tablet } = await createSyncedDevices();
  deleteAllLibraryData(tablet.store);
  phone.now += 1000;
  createLocalData(phone.store);

  await syncInOrder(tablet, phone);
  markEpisode(phone.store, DARK, createEpisode(1, 1));

  expect(phone.store.get(showProgressAtom(DARK.tmdbId)).totalAired).toBe(3);
});

test("signing in to an account with an earlier Delete all keeps the recent searches", async () => {
  const phone = new TestDevice();
  await deleteOnThisDevice(phone);
  const tablet = new TestDevice(phone.cloud);
  createLocalData(tablet.store);

  await syncInOrder(phone, tablet);

  expect(tablet.store.get(recentSearchesAtom)).toEqual(["dark"]);
});

test("no id stays on the device once the tombstones of a Delete all are purged", async () => {
  const device = new TestDevice();
  markEpisode(device.store, DARK, createEpisode(1, 1));
  await deleteOnThisDevice(device);

  device.now += 31 * DAY_MS;
  await device.sync();

  expect(device.openStorage("library").getAllKeys().sort()).toEqual([
    "records/libraryReset",
    "syncState",
  ]);
});
