import { HOUR_MS } from "@/core/dates/durations";
import { addTitle, addTitles, deleteAllLibraryData, rateTitle } from "@/store/library-actions";
import { episodeMarksAtom, libraryItemAtom } from "@/store/library-atoms";
import { writeRecords } from "@/store/records/write-records";

import { createFakeCloud } from "../../dev/cloud/fake-cloud";
import { createMarkChanges, readCloudRecords } from "../support/record-fixtures";
import { createSyncedDevices, syncInOrder, TestDevice } from "../support/test-device";
import { ARRIVAL, DARK, HEAT } from "../support/title-fixtures";

test("signing in merges the local library with the account's", async () => {
  const phone = new TestDevice();
  const tablet = new TestDevice(phone.cloud);
  addTitle(phone.store, ARRIVAL, "watched");
  addTitle(tablet.store, HEAT, "watched");

  await syncInOrder(phone, tablet, phone);

  expect(phone.getTitles()).toEqual(["Arrival", "Heat"]);
  expect(tablet.getTitles()).toEqual(["Arrival", "Heat"]);
});

test.each([1, 200])(
  "signing in never erases a local library, even after a Delete all (page size %i)",
  async (pageSize) => {
    const phone = new TestDevice(createFakeCloud({ pageSize }));
    const tablet = new TestDevice(phone.cloud);
    addTitles(tablet.store, [ARRIVAL, HEAT], "watched");
    await phone.sync();
    phone.now += HOUR_MS;
    addTitle(phone.store, ARRIVAL, "watched");
    deleteAllLibraryData(phone.store);

    await syncInOrder(phone, tablet, phone);

    expect(tablet.getTitles()).toEqual(["Arrival", "Heat"]);
    expect(phone.getTitles()).toEqual(["Arrival", "Heat"]);
  },
);

test("signing in does not overwrite an edit made after the account's Delete all", async () => {
  const phone = new TestDevice();
  const tablet = new TestDevice(phone.cloud);
  rateTitle(tablet.store, HEAT, 3);
  await phone.sync();
  deleteAllLibraryData(phone.store);
  phone.now += HOUR_MS;
  rateTitle(phone.store, HEAT, 9);
  tablet.now += 2 * HOUR_MS;

  await syncInOrder(phone, tablet);

  expect(tablet.store.get(libraryItemAtom("movie-949"))?.userRating).toBe(9);
});

test("Delete all before any sign-in does not erase the account's library", async () => {
  const phone = new TestDevice();
  const tablet = new TestDevice(phone.cloud);
  addTitle(phone.store, ARRIVAL, "watched");
  tablet.now += HOUR_MS;
  addTitle(tablet.store, HEAT, "watched");
  deleteAllLibraryData(tablet.store);

  await syncInOrder(phone, tablet, phone);

  expect(phone.getTitles()).toEqual(["Arrival"]);
});

test("signing out keeps the library", async () => {
  const { phone } = await createSyncedDevices();
  addTitle(phone.store, ARRIVAL, "watched");
  phone.cloud.setCondition("signedOut");

  await expect(phone.sync()).rejects.toMatchObject({ code: "notAuthenticated" });
  phone.restart();

  expect(phone.getTitles()).toEqual(["Arrival"]);
});

test("another account neither shows nor receives the previous account's records", async () => {
  const { phone } = await createSyncedDevices();
  addTitle(phone.store, DARK, "watched");
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 3));

  phone.cloud.setAccountId("account-2");
  await phone.sync();

  expect(phone.getTitles()).toEqual([]);
  expect(phone.store.get(episodeMarksAtom(DARK.tmdbId))).toEqual([]);
  expect(await readCloudRecords(phone.cloud)).toEqual([]);
});

test("switching back to an account uploads the queue that it left", async () => {
  const { phone, tablet } = await createSyncedDevices();
  addTitle(phone.store, ARRIVAL, "watched");
  phone.cloud.setAccountId("account-2");
  await phone.sync();
  phone.restart();

  phone.cloud.setAccountId("account-1");
  await syncInOrder(phone, tablet);

  expect(tablet.getTitles()).toEqual(["Arrival"]);
});

test("a page that another account answered is discarded", async () => {
  const { phone, tablet } = await createSyncedDevices();
  tablet.cloud.setAccountId("account-2");
  await tablet.sync();
  addTitle(tablet.store, HEAT, "watched");
  await tablet.sync();
  jest.spyOn(phone.cloud, "pull").mockImplementationOnce(() => {
    phone.cloud.setAccountId("account-2");
    return tablet.cloud.pull(null);
  });

  await expect(phone.sync()).rejects.toMatchObject({ code: "interrupted" });

  expect(phone.getTitles()).toEqual([]);
});
