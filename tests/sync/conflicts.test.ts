import { DAY_MS, HOUR_MS } from "@/core/dates/durations";
import {
  addTitle,
  deleteAllLibraryData,
  rateTitle,
  removeTitle,
  updateSettings,
} from "@/store/library-actions";
import { libraryItemAtom, settingsAtom } from "@/store/library-atoms";
import { writeRecords } from "@/store/records/write-records";

import { readCloudRecords } from "../support/record-fixtures";
import { createSyncedDevices, syncInOrder, TestDevice } from "../support/test-device";
import { ARRIVAL, HEAT } from "../support/title-fixtures";

const arrivalAtom = libraryItemAtom("movie-329865");

test("a title added on two offline devices appears once", async () => {
  const { phone, tablet } = await createSyncedDevices();
  addTitle(phone.store, ARRIVAL, "watchlist");
  addTitle(tablet.store, ARRIVAL, "watched");

  await syncInOrder(phone, tablet, phone);

  expect(phone.getTitles()).toEqual(["Arrival"]);
  expect(tablet.getTitles()).toEqual(["Arrival"]);
  expect(await readCloudRecords(phone.cloud)).toHaveLength(1);
});

test("a rating on one device survives a move on another", async () => {
  const { phone, tablet } = await createSyncedDevices();
  addTitle(phone.store, ARRIVAL, "watchlist");
  await syncInOrder(phone, tablet);
  rateTitle(phone.store, ARRIVAL, 9);
  tablet.now += HOUR_MS;
  addTitle(tablet.store, ARRIVAL, "watched");

  await syncInOrder(phone, tablet, phone);

  expect(phone.store.get(arrivalAtom)).toMatchObject({ list: "watched", userRating: 9 });
  expect(tablet.store.get(arrivalAtom)).toMatchObject({ list: "watched", userRating: 9 });
});

test("an edit on a device with a slow clock wins over the version that it replaced", async () => {
  const { phone, tablet } = await createSyncedDevices();
  addTitle(phone.store, ARRIVAL, "watchlist");
  await syncInOrder(phone, tablet);
  tablet.now -= DAY_MS;
  addTitle(tablet.store, ARRIVAL, "watched");

  await syncInOrder(tablet, phone);

  expect(phone.store.get(arrivalAtom)?.list).toBe("watched");
});

test("undo restores a title whose removal has already synced", async () => {
  const { phone, tablet } = await createSyncedDevices();
  addTitle(phone.store, ARRIVAL, "watchlist");
  const inverseChanges = removeTitle(phone.store, ARRIVAL);
  await syncInOrder(phone, tablet);

  writeRecords(phone.store, inverseChanges);
  await syncInOrder(phone, tablet);

  expect(tablet.getTitles()).toEqual(["Arrival"]);
});

test.each([
  { ageDays: 29, isStored: true },
  { ageDays: 31, isStored: false },
])("a tombstone of $ageDays days is on the device: $isStored", async ({ ageDays, isStored }) => {
  const phone = new TestDevice();
  addTitle(phone.store, HEAT, "watchlist");
  removeTitle(phone.store, HEAT);
  phone.now += ageDays * DAY_MS;

  await phone.sync();

  const storedKeys = phone.openStorage("library").getAllKeys();
  expect(storedKeys.includes("records/item-movie-949")).toBe(isStored);
});

test("a title removed 45 days ago stays removed when a stale device returns", async () => {
  const { phone, tablet } = await createSyncedDevices();
  addTitle(phone.store, ARRIVAL, "watchlist");
  await syncInOrder(phone, tablet);
  addTitle(tablet.store, ARRIVAL, "watched");
  phone.now += HOUR_MS;
  removeTitle(phone.store, ARRIVAL);
  await phone.sync();

  phone.now += 45 * DAY_MS;
  tablet.now = phone.now;
  await syncInOrder(phone, tablet, phone);

  expect(phone.getTitles()).toEqual([]);
  expect(tablet.getTitles()).toEqual([]);
});

test("a title added again after its tombstone was purged uploads in one run", async () => {
  const { phone, tablet } = await createSyncedDevices();
  addTitle(phone.store, ARRIVAL, "watchlist");
  removeTitle(phone.store, ARRIVAL);
  phone.now += 45 * DAY_MS;
  await phone.sync();

  addTitle(phone.store, ARRIVAL, "watched");
  await syncInOrder(phone, tablet);

  expect(tablet.getTitles()).toEqual(["Arrival"]);
});

test("a fresh install does not overwrite settings", async () => {
  const phone = new TestDevice();
  updateSettings(phone.store, { region: "GB" });
  const freshInstall = new TestDevice(phone.cloud);
  freshInstall.now += DAY_MS;
  updateSettings(freshInstall.store, { autoCompleteMode: "never" });

  await syncInOrder(phone, freshInstall, phone);

  const expectedSettings = { region: "GB", autoCompleteMode: "never" };
  expect(phone.store.get(settingsAtom)).toMatchObject(expectedSettings);
  expect(freshInstall.store.get(settingsAtom)).toMatchObject(expectedSettings);
});

test("Delete all erases what an offline device added before it, and not after it", async () => {
  const { phone, tablet } = await createSyncedDevices();
  addTitle(tablet.store, ARRIVAL, "watchlist");
  phone.now += HOUR_MS;
  deleteAllLibraryData(phone.store);
  tablet.now += 2 * HOUR_MS;
  addTitle(tablet.store, HEAT, "watchlist");

  await syncInOrder(tablet, phone, tablet);

  expect(phone.getTitles()).toEqual(["Heat"]);
  expect(tablet.getTitles()).toEqual(["Heat"]);
});
