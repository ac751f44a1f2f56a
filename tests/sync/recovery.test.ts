import * as recordPayload from "@/core/records/record-payload";
import { addTitle, rateTitle } from "@/store/library-actions";
import { episodeMarksAtom, libraryItemAtom } from "@/store/library-atoms";
import { pendingCountAtom } from "@/store/records/pending-records";
import { readSyncState, updateSyncState } from "@/store/records/sync-state";
import { writeRecords } from "@/store/records/write-records";
import { eraseLocalLibrary, uploadLibraryAgain } from "@/sync/sync-actions";

import { createMarkChanges, readCloudRecords } from "../support/record-fixtures";
import { createSyncedDevices, syncInOrder, TestDevice } from "../support/test-device";
import { ARRIVAL, DARK, HEAT } from "../support/title-fixtures";

async function createDeviceWithArrival(): Promise<TestDevice> {
  const device = new TestDevice();
  addTitle(device.store, ARRIVAL, "watched");
  await device.sync();
  return device;
}

test("the library is uploaded again when the zone is not found", async () => {
  const phone = await createDeviceWithArrival();
  phone.cloud.reset();

  await phone.sync();

  expect(await readCloudRecords(phone.cloud)).toHaveLength(1);
});

test("the library is merged into a zone that another device recreated", async () => {
  const phone = await createDeviceWithArrival();
  phone.cloud.reset();
  const tablet = new TestDevice(phone.cloud);
  addTitle(tablet.store, HEAT, "watched");

  await syncInOrder(tablet, phone, tablet);

  expect(phone.getTitles()).toEqual(["Arrival", "Heat"]);
  expect(tablet.getTitles()).toEqual(["Arrival", "Heat"]);
});

describe("after the user deletes the app's iCloud data", () => {
  let phone: TestDevice;

  beforeEach(async () => {
    phone = await createDeviceWithArrival();
    phone.cloud.deleteZone();
    await Promise.allSettled([phone.sync()]);
  });

  test("the local library is kept", () => {
    expect(phone.getTitles()).toEqual(["Arrival"]);
  });

  test("sync stays paused after a restart, even if another device recreates the zone", async () => {
    await new TestDevice(phone.cloud).sync();
    phone.restart();

    await expect(phone.sync()).rejects.toMatchObject({ code: "userDeletedZone" });
    expect(await readCloudRecords(phone.cloud)).toEqual([]);
  });

  test("uploadLibraryAgain restores the cloud's copy", async () => {
    uploadLibraryAgain(phone.store);
    await phone.sync();

    expect(await readCloudRecords(phone.cloud)).toHaveLength(1);
  });

  test("eraseLocalLibrary empties the device and uploads no tombstone", async () => {
    eraseLocalLibrary(phone.store);
    await phone.sync();

    expect(phone.getTitles()).toEqual([]);
    expect(await readCloudRecords(phone.cloud)).toEqual([]);
  });
});

test("a corrupt stored item is pulled again", async () => {
  const phone = await createDeviceWithArrival();
  await phone.sync();
  phone.openStorage("library").set("records/item-movie-329865", "{");
  phone.restart();

  await phone.sync();

  expect(phone.getTitles()).toEqual(["Arrival"]);
});

test("marks found corrupt in the middle of a pull are pulled again", async () => {
  const { phone, tablet } = await createSyncedDevices();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 10));
  await syncInOrder(phone, tablet);
  tablet.openStorage("library").set("records/marks-70523", "{");
  tablet.restart();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 1));

  await syncInOrder(phone, tablet);

  expect(tablet.store.get(episodeMarksAtom(DARK.tmdbId))).toHaveLength(10);
});

test("pending marks that are found corrupt stop counting as waiting", async () => {
  const phone = new TestDevice();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 10));
  phone.openStorage("library").set("records/marks-70523", "{");
  phone.restart();
  expect(phone.store.get(pendingCountAtom)).toBe(10);

  await phone.sync();

  expect(phone.store.get(pendingCountAtom)).toBe(0);
});

test("an invalid payload is backed up and does not stop the other records", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.cloud.push([{ id: "rating-movie-949", payload: "{", changeTag: null }]);
  addTitle(phone.store, ARRIVAL, "watched");

  await syncInOrder(phone, tablet);

  expect(tablet.getTitles()).toEqual(["Arrival"]);
  expect(tablet.openStorage("library").getString("backup/cloud/rating-movie-949/0")).toBe("{");
});

test("an edit replaces an invalid payload", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await phone.cloud.push([{ id: "rating-movie-949", payload: "{", changeTag: null }]);
  rateTitle(phone.store, HEAT, 8);

  await syncInOrder(phone, tablet);

  expect(tablet.store.get(libraryItemAtom("movie-949"))?.userRating).toBe(8);
});

describe("a payload of a newer schema version", () => {
  const id = "rating-movie-949";
  const payload = '{"schemaVersion":2,"stars":4.5}';

  test("is stored untouched", async () => {
    const { phone } = await createSyncedDevices();
    await phone.cloud.push([{ id, payload, changeTag: null }]);

    await phone.sync();

    expect(phone.openStorage("library").getString("newerPayload/rating-movie-949")).toBe(payload);
  });

  test("is never overwritten, while other records upload", async () => {
    const { phone, tablet } = await createSyncedDevices();
    await phone.cloud.push([{ id, payload, changeTag: null }]);
    rateTitle(phone.store, HEAT, 8);

    await syncInOrder(phone, tablet);

    expect(await readCloudRecords(phone.cloud)).toContainEqual(
      expect.objectContaining({ id, payload }),
    );
    expect(tablet.getTitles()).toEqual(["Heat"]);
  });

  test("stops blocking its record once the zone has been deleted", async () => {
    const { phone } = await createSyncedDevices();
    await phone.cloud.push([{ id, payload, changeTag: null }]);
    rateTitle(phone.store, HEAT, 8);
    await phone.sync();
    phone.cloud.reset();

    await phone.sync();

    expect(phone.store.get(pendingCountAtom)).toBe(0);
  });
});

describe("after an update to a version that reads the skipped payloads", () => {
  let phone: TestDevice;
  let tablet: TestDevice;

  beforeEach(async () => {
    ({ phone, tablet } = await createSyncedDevices());
    rateTitle(tablet.store, HEAT, 8);
    await tablet.sync();

    // For one run, the phone behaves as an app whose payload schema version is 0.
    const decodeSpy = jest.spyOn(recordPayload, "decodePayload");
    decodeSpy.mockReturnValue({ kind: "newerVersion" });
    await phone.sync();
    updateSyncState(phone.openStorage("library"), { payloadSchemaVersion: 0 });
    decodeSpy.mockRestore();

    phone.restart();
    await phone.sync();
  });

  test("they are merged", () => {
    expect(phone.store.get(libraryItemAtom("movie-949"))?.userRating).toBe(8);
  });

  test("an edit of their records is uploaded", async () => {
    rateTitle(phone.store, HEAT, 3);
    await syncInOrder(phone, tablet);

    expect(tablet.store.get(libraryItemAtom("movie-949"))?.userRating).toBe(3);
  });

  test("no further update is required", () => {
    expect(readSyncState(phone.openStorage("library")).hasNewerPayloads).toBe(false);
  });
});
