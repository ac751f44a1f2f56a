import { sortBy } from "es-toolkit";
import fc from "fast-check";

import type { ExportedItem } from "@/core/imports/library-export";
import type { Settings } from "@/core/library/settings";
import type { Dismissal } from "@/core/records/record";
import {
  createDismissalChange,
  createItemChange,
  createMarkChange,
  createRatingChange,
} from "@/core/records/record-changes";
import { getTitleKey } from "@/core/titles/title";
import { createLibraryExport } from "@/jobs/import/export-library";
import { writeImport } from "@/jobs/import/write-import";
import type { AppStore } from "@/store/app-store";
import {
  addTitle,
  deleteAllLibraryData,
  removeTitle,
  updateSettings,
} from "@/store/library-actions";
import {
  dismissalsAtom,
  episodeMarksAtom,
  libraryItemsAtom,
  settingsAtom,
} from "@/store/library-atoms";
import { writeRecords } from "@/store/records/write-records";

import versionOneExport from "../fixtures/library-export-v1.json";
import { readLines } from "../support/import-fixtures";
import { createMarkChanges } from "../support/record-fixtures";
import { createSyncedDevices, syncInOrder, TestDevice } from "../support/test-device";
import { DARK } from "../support/title-fixtures";

const PARAMETERS = { seed: 2718, numRuns: 60 };
/** Few ids, so that movies and shows often share one. */
const TMDB_IDS = [1, 2, 3, 4, 5];

interface GeneratedLibrary {
  items: ExportedItem[];
  dismissals: Dismissal[];
  settings: Settings;
}

const timestamp = fc.integer({ min: 0, max: Date.UTC(2040, 0, 1) });
const watchTime = fc.option(fc.oneof(timestamp, fc.constantFrom("1999-12-31", "2024-02-29")));
const snapshotFields = {
  mediaType: fc.constantFrom("movie", "tv"),
  tmdbId: fc.constantFrom(...TMDB_IDS),
  title: fc.oneof(fc.string({ unit: "binary" }), fc.constant('Me, "You"\r\n')),
  posterPath: fc.option(fc.string()),
  releaseYear: fc.option(fc.integer({ min: 1890, max: 2040 })),
  voteAverage: fc.option(fc.double({ min: 0.5, max: 10, noNaN: true })),
};
const marks = fc.uniqueArray(
  fc.record({
    season: fc.nat(3),
    episode: fc.nat(9),
    episodeId: fc.option(fc.nat()),
    watchedAt: watchTime,
  }),
  { selector: ({ season, episode }) => `${season}-${episode}` },
);
const item = fc.record({
  ...snapshotFields,
  list: fc.constantFrom("watched", "watchlist"),
  dateAdded: timestamp,
  listChangedAt: timestamp,
  watchedAt: watchTime,
  isStopped: fc.boolean(),
  userRating: fc.option(fc.integer({ min: 1, max: 10 })),
  marks,
});
const generatedLibrary: fc.Arbitrary<GeneratedLibrary> = fc.record({
  items: fc.uniqueArray(item, { selector: getTitleKey, maxLength: 8 }),
  dismissals: fc.uniqueArray(fc.record({ ...snapshotFields, dismissedAt: timestamp }), {
    selector: getTitleKey,
    maxLength: 4,
  }),
  settings: fc.record({
    region: fc.constantFrom("US", "GB", "JP"),
    defaultSort: fc.constantFrom("dateAdded", "title", "releaseYear", "rating"),
    sortDescending: fc.boolean(),
    autoCompleteMode: fc.constantFrom("ask", "always", "never"),
    providerIds: fc.uniqueArray(fc.nat(500)),
  }),
});

function createStoreWith({ items, dismissals, settings }: GeneratedLibrary): AppStore {
  const { store } = new TestDevice();
  const shows = items.filter(({ mediaType }) => mediaType === "tv");
  writeRecords(store, [
    ...items.map(createItemChange),
    ...items.map((fields) => createRatingChange(fields, fields.userRating)),
    ...shows.flatMap((show) =>
      show.marks.map((mark) => createMarkChange({ ...mark, tmdbId: show.tmdbId })),
    ),
    ...dismissals.map(createDismissalChange),
  ]);
  updateSettings(store, settings);
  return store;
}

/** Reads the atoms that screens read, independently of the export code. */
function readLibrary(store: AppStore): object {
  const allMarks = TMDB_IDS.flatMap((tmdbId) => store.get(episodeMarksAtom(tmdbId)));
  return {
    items: store.get(libraryItemsAtom),
    dismissals: store.get(dismissalsAtom),
    settings: store.get(settingsAtom),
    marks: sortBy(allMarks, ["tmdbId", "season", "episode"]).map((mark) => ({
      ...mark,
      modifiedAt: 0,
    })),
  };
}

async function importExport(store: AppStore, libraryExport: object): Promise<void> {
  const { exportedLibrary } = await readLines("backup.json", JSON.stringify(libraryExport));
  await writeImport(store, exportedLibrary!);
}

test("an export restores any library into an empty app", async () => {
  const property = fc.asyncProperty(generatedLibrary, async (library) => {
    const store = createStoreWith(library);
    const emptyStore = new TestDevice().store;
    await importExport(emptyStore, await createLibraryExport(store));
    expect(readLibrary(emptyStore)).toEqual(readLibrary(store));
  });
  await fc.assert(property, PARAMETERS);
});

test("an export restores any library after Delete all", async () => {
  const property = fc.asyncProperty(generatedLibrary, async (library) => {
    const store = createStoreWith(library);
    const expected = readLibrary(store);
    const libraryExport = await createLibraryExport(store);
    deleteAllLibraryData(store);
    await importExport(store, libraryExport);
    expect(readLibrary(store)).toEqual(expected);
  });
  await fc.assert(property, PARAMETERS);
});

test("a library restored after a synced Delete all reaches the other device", async () => {
  const { phone, tablet } = await createSyncedDevices();
  await importExport(phone.store, versionOneExport);
  deleteAllLibraryData(phone.store);
  await syncInOrder(phone, tablet);

  await importExport(phone.store, versionOneExport);
  await syncInOrder(phone, tablet);

  expect(tablet.getTitles()).toEqual(["Arrival", "Heat", "Severance"]);
});

test("opens a version 1 export without losing a value", async () => {
  const device = new TestDevice();
  device.now = versionOneExport.exportedAt;
  await importExport(device.store, versionOneExport);
  expect(await createLibraryExport(device.store)).toEqual(versionOneExport);
});

test("an export leaves out a removed show and its marks", async () => {
  const { store } = new TestDevice();
  addTitle(store, DARK, "watched");
  writeRecords(store, createMarkChanges(DARK.tmdbId, 3));
  removeTitle(store, DARK);
  expect((await createLibraryExport(store)).items).toEqual([]);
});
