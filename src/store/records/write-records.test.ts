import { createMarkChanges } from "#tests/support/record-fixtures";
import { StorageWriteError, TestDevice } from "#tests/support/test-device";
import { ARRIVAL, DARK, HEAT } from "#tests/support/title-fixtures";
import { createRatingChange } from "@/core/records/record-changes";
import { addTitle, addTitles, rateTitle } from "@/store/library-actions";
import { libraryItemAtom, markRevisionAtom } from "@/store/library-atoms";

import { writeRecords } from "./write-records";

test("an invalid change throws before anything is written", () => {
  const device = new TestDevice();
  device.writtenKeys = [];
  const changes = [createRatingChange(HEAT, 7), createRatingChange(ARRIVAL, 11)];

  expect(() => writeRecords(device.store, changes)).toThrow("userRating");
  expect(device.writtenKeys).toEqual([]);
});

test("a failing storage write throws and leaves memory equal to storage", () => {
  const device = new TestDevice();
  device.failWritesAfter(2);

  expect(() => addTitles(device.store, [ARRIVAL, HEAT], "watched")).toThrow(StorageWriteError);
  expect(device.getTitles()).toEqual(["Arrival"]);
  device.restart();
  expect(device.getTitles()).toEqual(["Arrival"]);
});

test("a show's marks are written once, after the values derived from them are removed", () => {
  const device = new TestDevice();
  device.writtenKeys = [];

  writeRecords(device.store, createMarkChanges(DARK.tmdbId, 1000));

  expect(device.writtenKeys).toEqual([
    "maxModifiedAt",
    "showProgress/70523",
    "watchTotals/70523",
    "markSummary/70523",
    "records/marks-70523",
    "markSummary/70523",
  ]);
});

test("an unchanged item keeps its identity", () => {
  const { store } = new TestDevice();
  addTitle(store, HEAT, "watched");
  const item = store.get(libraryItemAtom("movie-949"));

  addTitle(store, ARRIVAL, "watched");

  expect(store.get(libraryItemAtom("movie-949"))).toBe(item);
});

test("marks notify the subscribers of their own show only", () => {
  const { store } = new TestDevice();
  const notifiedShowIds: number[] = [];
  store.sub(markRevisionAtom(1), () => notifiedShowIds.push(1));
  store.sub(markRevisionAtom(2), () => notifiedShowIds.push(2));

  writeRecords(store, createMarkChanges(2, 10));

  expect(notifiedShowIds).toEqual([2]);
});

test("undo restores a record that one action changed twice", () => {
  const { store } = new TestDevice();
  rateTitle(store, HEAT, 5);

  const inverse = writeRecords(store, [createRatingChange(HEAT, 6), createRatingChange(HEAT, 7)]);
  writeRecords(store, inverse);

  expect(store.get(libraryItemAtom("movie-949"))?.userRating).toBe(5);
});
