import { range } from "es-toolkit";

import { StorageWriteError, TestDevice } from "#tests/support/test-device";
import { HEAT } from "#tests/support/title-fixtures";
import { getAddedItem } from "@/core/library/library-changes";
import { createItemChange } from "@/core/records/record-changes";
import { switchAccount } from "@/store/accounts";
import { libraryItemsAtom } from "@/store/library-atoms";

import { writeRecordsInBatches } from "./write-import";

const CHANGES = range(1, 1201).map((tmdbId) =>
  createItemChange(
    getAddedItem(undefined, { ...HEAT, tmdbId }, "watched", { now: 1, monotonicNow: 1 }),
  ),
);

test("lets the event loop run between batches", async () => {
  const events: string[] = [];
  setTimeout(() => events.push("timer"));
  await writeRecordsInBatches(new TestDevice().store, CHANGES, () => events.push("batch"));
  expect(events).toEqual(["batch", "timer", "batch", "batch"]);
});

test("updates the library's items once for all batches", async () => {
  const { store } = new TestDevice();
  const itemCounts: number[] = [];
  store.sub(libraryItemsAtom, () => itemCounts.push(store.get(libraryItemsAtom).size));
  await writeRecordsInBatches(store, CHANGES);
  expect(itemCounts).toEqual([1200]);
});

test("shows the items that were stored before a write failed", async () => {
  const device = new TestDevice();
  device.failWritesAfter(600);
  await expect(writeRecordsInBatches(device.store, CHANGES)).rejects.toThrow(StorageWriteError);
  const shownTitles = device.getTitles();
  device.restart();
  expect(shownTitles).toEqual(device.getTitles());
});

test("writes no batch to the library of an account that signs in meanwhile", async () => {
  const device = new TestDevice();
  switchAccount(device.store, "account-1");
  await Promise.allSettled([
    writeRecordsInBatches(device.store, CHANGES, () => switchAccount(device.store, "account-2")),
  ]);
  expect(device.getTitles()).toHaveLength(0);
});
