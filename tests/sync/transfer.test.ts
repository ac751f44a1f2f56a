import { range, sumBy } from "es-toolkit";

import { MINUTE_MS } from "@/core/dates/durations";
import { addTitle } from "@/store/library-actions";
import { episodeMarksAtom, libraryItemAtom, libraryItemsAtom } from "@/store/library-atoms";
import { pendingCountAtom } from "@/store/records/pending-records";
import { writeRecords } from "@/store/records/write-records";
import { type SyncActivity, syncActivityAtom } from "@/sync/sync-status";

import { createMarkChanges } from "../support/record-fixtures";
import {
  createSyncedDevices,
  StorageWriteError,
  syncInOrder,
  TestDevice,
} from "../support/test-device";
import { ARRIVAL, DARK } from "../support/title-fixtures";

const darkMarksAtom = episodeMarksAtom(DARK.tmdbId);

test("an idle sync writes no record", async () => {
  const phone = new TestDevice();
  addTitle(phone.store, DARK, "watched");
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 26));
  await phone.sync();
  phone.restart();
  const push = jest.spyOn(phone.cloud, "push");

  await phone.sync();

  expect(push).not.toHaveBeenCalled();
  expect(new Set(phone.writtenKeys)).toEqual(new Set(["syncState"]));
});

test("an idle sync reads no marks", async () => {
  const { phone, tablet } = await createSyncedDevices();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 26));
  await syncInOrder(phone, tablet);
  tablet.restart();

  await tablet.sync();

  expect(tablet.readKeys).not.toContain("records/marks-70523");
});

test("uploading notifies no subscriber of the library", async () => {
  const phone = new TestDevice();
  addTitle(phone.store, DARK, "watched");
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 3));
  const listener = jest.fn();
  phone.store.sub(libraryItemsAtom, listener);
  phone.store.sub(darkMarksAtom, listener);

  await syncInOrder(phone, phone);

  expect(listener).not.toHaveBeenCalled();
});

test("1,100 marks arrive after termination in the middle of a push", async () => {
  const { phone, tablet } = await createSyncedDevices();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 1100));
  phone.failWritesAfter(14);
  await expect(phone.sync()).rejects.toThrow(StorageWriteError);
  phone.restart();
  expect(phone.store.get(pendingCountAtom)).toBe(700);

  await syncInOrder(phone, tablet);

  expect(tablet.store.get(darkMarksAtom)).toHaveLength(1100);
});

test(
  "a first pull of 55,000 records resumes after termination",
  async () => {
    const phone = new TestDevice();
    const tablet = new TestDevice(phone.cloud);
    const showIds = range(1, 276);
    writeRecords(
      phone.store,
      showIds.flatMap((showId) => createMarkChanges(showId, 200)),
    );
    await phone.sync();
    tablet.store.sub(syncActivityAtom, () => {
      if (tablet.store.get(syncActivityAtom)?.recordCount === 40_000) tablet.failWritesAfter(0);
    });
    await expect(tablet.sync()).rejects.toThrow(StorageWriteError);
    tablet.restart();
    const pull = jest.spyOn(tablet.cloud, "pull");

    await tablet.sync();

    const markCount = sumBy(showIds, (showId) => tablet.store.get(episodeMarksAtom(showId)).length);
    expect(markCount).toBe(55_000);
    expect(pull).toHaveBeenCalledTimes(75);
  },
  2 * MINUTE_MS,
);

test("a timer runs between two pushed batches", async () => {
  const { phone } = await createSyncedDevices();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 300));
  let pendingCountAtTimer = 0;
  setTimeout(() => (pendingCountAtTimer = phone.store.get(pendingCountAtom)));

  await phone.sync();

  expect(pendingCountAtTimer).toBe(200);
});

test("a timer runs between two pulled pages", async () => {
  const { phone, tablet } = await createSyncedDevices();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 300));
  await phone.sync();
  let markCountAtTimer = 0;
  setTimeout(() => (markCountAtTimer = tablet.store.get(darkMarksAtom).length));

  await tablet.sync();

  expect(markCountAtTimer).toBe(200);
});

test("a push reports its progress before each batch", async () => {
  const { phone } = await createSyncedDevices();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 250));
  const activities: (SyncActivity | null)[] = [];
  phone.store.sub(syncActivityAtom, () => activities.push(phone.store.get(syncActivityAtom)));

  await phone.sync();

  expect(activities).toEqual([
    { phase: "push", recordCount: 0, totalCount: 250 },
    { phase: "push", recordCount: 100, totalCount: 250 },
    { phase: "push", recordCount: 200, totalCount: 250 },
  ]);
});

test("an edit made during its record's push is uploaded too", async () => {
  const { phone, tablet } = await createSyncedDevices();
  addTitle(phone.store, ARRIVAL, "watchlist");
  jest.spyOn(phone.cloud, "push").mockImplementationOnce((records) => {
    addTitle(phone.store, ARRIVAL, "watched");
    return phone.cloud.push(records);
  });

  await syncInOrder(phone, tablet);

  expect(tablet.store.get(libraryItemAtom("movie-329865"))?.list).toBe("watched");
});

test("limitExceeded halves the batch", async () => {
  const phone = new TestDevice();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 120));
  const push = jest.spyOn(phone.cloud, "push");
  push.mockResolvedValueOnce({ records: [], errors: [{ code: "limitExceeded" }] });

  await phone.sync();

  expect(push.mock.calls.map(([records]) => records.length)).toEqual([100, 50, 50, 20]);
});

test("a partly failed batch keeps only the failed records in the queue", async () => {
  const phone = new TestDevice();
  writeRecords(phone.store, createMarkChanges(DARK.tmdbId, 10));
  jest.spyOn(phone.cloud, "push").mockImplementationOnce(async (records) => {
    const result = await phone.cloud.push(records.slice(0, 8));
    return { ...result, errors: [{ code: "other" }, { code: "quotaExceeded" }] };
  });

  await expect(phone.sync()).rejects.toMatchObject({ code: "quotaExceeded" });

  expect(phone.store.get(pendingCountAtom)).toBe(2);
});

test("a push that is answered with neither records nor errors ends the run", async () => {
  const phone = new TestDevice();
  addTitle(phone.store, ARRIVAL, "watchlist");
  const push = jest.spyOn(phone.cloud, "push").mockResolvedValue({ records: [], errors: [] });

  await expect(phone.sync()).rejects.toMatchObject({ code: "other" });

  expect(push).toHaveBeenCalledTimes(1);
});
