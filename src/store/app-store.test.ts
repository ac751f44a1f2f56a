import { createMarkChanges } from "#tests/support/record-fixtures";
import { TestDevice } from "#tests/support/test-device";
import { ARRIVAL, DARK, HEAT } from "#tests/support/title-fixtures";
import { pendingCountAtom } from "@/store/records/pending-records";
import { writeRecords } from "@/store/records/write-records";

import { addTitles } from "./library-actions";
import { episodeMarksAtom } from "./library-atoms";

test("launch and the pending count read no marks", () => {
  const device = new TestDevice();
  writeRecords(device.store, createMarkChanges(DARK.tmdbId, 26));

  device.restart();

  expect(device.store.get(pendingCountAtom)).toBe(26);
  expect(device.readKeys).not.toContain("records/marks-70523");
});

test("the pending count includes marks whose summary was lost in a crash", () => {
  const device = new TestDevice();
  writeRecords(device.store, createMarkChanges(DARK.tmdbId, 26));
  device.openStorage("library").remove("markSummary/70523");

  device.restart();

  expect(device.store.get(pendingCountAtom)).toBe(26);
});

test.each(["{truncated", "null", '[{"record":{}}]'])(
  "the invalid value %s moves to a backup key and the other titles load",
  (invalidValue) => {
    const device = new TestDevice();
    const storage = device.openStorage("library");
    addTitles(device.store, [ARRIVAL, HEAT], "watched");
    storage.set("records/item-movie-949", invalidValue);

    device.restart();

    expect(device.getTitles()).toEqual(["Arrival"]);
    expect(storage.getString("backup/records/item-movie-949/0")).toBe(invalidValue);
    expect(storage.getString("records/item-movie-949")).toBeUndefined();
  },
);

test("a second invalid value does not overwrite the first backup", () => {
  const device = new TestDevice();
  const storage = device.openStorage("library");

  for (const invalidValue of ["first", "second"]) {
    storage.set("records/item-movie-949", invalidValue);
    device.restart();
  }

  expect(storage.getString("backup/records/item-movie-949/0")).toBe("first");
  expect(storage.getString("backup/records/item-movie-949/1")).toBe("second");
});

test("one invalid mark leaves the show's other marks", () => {
  const device = new TestDevice();
  const storage = device.openStorage("library");
  writeRecords(device.store, createMarkChanges(DARK.tmdbId, 3));
  const json = storage.getString("records/marks-70523")!;
  storage.set("records/marks-70523", json.replace('"episode":2', '"episode":"two"'));

  device.restart();

  const marks = device.store.get(episodeMarksAtom(DARK.tmdbId));
  expect(marks.map((mark) => mark.episode)).toEqual([1, 3]);
});

test("storage of a newer schema version is refused and stays untouched", () => {
  const device = new TestDevice();
  device.openStorage("device").set("schemaVersion", "2");
  device.openStorage("library").set("records/item-movie-949", '{"format":2}');

  expect(() => device.restart()).toThrow(
    "Stored schemaVersion 2 is newer than supported version 1",
  );
  expect(device.writtenKeys).toEqual([]);
});
