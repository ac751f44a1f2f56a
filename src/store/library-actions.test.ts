import { createMarkChanges } from "#tests/support/record-fixtures";
import { TestDevice } from "#tests/support/test-device";
import { ARRIVAL, DARK, HEAT } from "#tests/support/title-fixtures";
import { pendingCountAtom } from "@/store/records/pending-records";
import { writeRecords } from "@/store/records/write-records";

import type { AppStore } from "./app-store";
import {
  addTitle,
  addTitles,
  deleteAllLibraryData,
  dismissTitle,
  rateTitle,
  removeTitle,
  restoreDismissedTitle,
  updateSettings,
} from "./library-actions";
import {
  dismissalsAtom,
  episodeMarksAtom,
  libraryItemAtom,
  libraryItemsAtom,
  settingsAtom,
} from "./library-atoms";

const arrivalAtom = libraryItemAtom("movie-329865");

let device: TestDevice;
let store: AppStore;

beforeEach(() => {
  device = new TestDevice();
  device.now = 1000;
  store = device.store;
});

describe("addTitle", () => {
  test("stores an item that survives a restart", () => {
    addTitle(store, ARRIVAL, "watchlist");
    device.restart();

    expect(device.store.get(arrivalAtom)).toEqual({
      ...ARRIVAL,
      key: "movie-329865",
      list: "watchlist",
      dateAdded: 1000,
      listChangedAt: 1000,
      watchedAt: null,
      isStopped: false,
      userRating: null,
    });
  });

  test("moves a title that is in the library", () => {
    addTitle(store, ARRIVAL, "watchlist");
    device.now = 2000;
    addTitle(store, ARRIVAL, "watched");

    expect([...store.get(libraryItemsAtom).values()]).toMatchObject([
      { list: "watched", dateAdded: 1000, listChangedAt: 2000, watchedAt: 2000 },
    ]);
  });

  test("keeps the rating and the watch date through moves", () => {
    rateTitle(store, ARRIVAL, 9);
    device.now = 2000;
    addTitle(store, ARRIVAL, "watchlist");
    addTitle(store, ARRIVAL, "watched");

    expect(store.get(arrivalAtom)).toMatchObject({ userRating: 9, watchedAt: 1000 });
  });

  test("puts the title on top even after the clock was set back", () => {
    addTitle(store, HEAT, "watchlist");
    device.now = 500;
    addTitle(store, ARRIVAL, "watchlist");

    expect(store.get(arrivalAtom)?.listChangedAt).toBe(1001);
  });

  test("keeps a movie and a show with the same id apart", () => {
    addTitles(store, [HEAT, { ...DARK, tmdbId: HEAT.tmdbId }], "watched");

    expect([...store.get(libraryItemsAtom).keys()]).toEqual(["movie-949", "tv-949"]);
  });
});

describe("removeTitle", () => {
  test("is undone with the original sort position", () => {
    addTitle(store, ARRIVAL, "watchlist");
    device.now = 2000;
    writeRecords(store, removeTitle(store, ARRIVAL));

    expect(store.get(arrivalAtom)).toMatchObject({ list: "watchlist", listChangedAt: 1000 });
  });

  test("keeps the rating and marks for when the title is added again", () => {
    rateTitle(store, DARK, 8);
    writeRecords(store, createMarkChanges(DARK.tmdbId, 3));
    removeTitle(store, DARK);
    addTitle(store, DARK, "watchlist");

    expect(store.get(libraryItemAtom("tv-70523"))?.userRating).toBe(8);
    expect(store.get(episodeMarksAtom(DARK.tmdbId))).toHaveLength(3);
  });
});

describe("rateTitle", () => {
  test("adds a title outside the library to Watched", () => {
    rateTitle(store, ARRIVAL, 9);

    expect(store.get(arrivalAtom)).toMatchObject({ list: "watched", userRating: 9 });
  });

  test("does not move a Watchlist title", () => {
    addTitle(store, ARRIVAL, "watchlist");
    rateTitle(store, ARRIVAL, 9);

    expect(store.get(arrivalAtom)).toMatchObject({ list: "watchlist", listChangedAt: 1000 });
  });

  test("clears the rating when given null", () => {
    rateTitle(store, ARRIVAL, 9);
    rateTitle(store, ARRIVAL, null);

    expect(store.get(arrivalAtom)?.userRating).toBeNull();
  });
});

describe("updateSettings", () => {
  test("writes only the settings that change", () => {
    updateSettings(store, { region: "US", providerIds: [], defaultSort: "title" });

    expect(store.get(settingsAtom).defaultSort).toBe("title");
    expect(store.get(pendingCountAtom)).toBe(1);
  });

  test("is undone to the default", () => {
    writeRecords(store, updateSettings(store, { region: "GB" }));

    expect(store.get(settingsAtom).region).toBe("US");
  });
});

test("dismissTitle saves the title with the time of dismissal", () => {
  dismissTitle(store, HEAT);

  expect([...store.get(dismissalsAtom).values()]).toEqual([{ ...HEAT, dismissedAt: 1000 }]);
});

test("restoreDismissedTitle removes the dismissal", () => {
  dismissTitle(store, HEAT);
  restoreDismissedTitle(store, HEAT);

  expect(store.get(dismissalsAtom).size).toBe(0);
});

describe("deleteAllLibraryData", () => {
  test("erases items, marks and dismissals", () => {
    addTitle(store, DARK, "watched");
    writeRecords(store, createMarkChanges(DARK.tmdbId, 3));
    dismissTitle(store, HEAT);
    deleteAllLibraryData(store);

    expect(device.getTitles()).toEqual([]);
    expect(store.get(episodeMarksAtom(DARK.tmdbId))).toEqual([]);
    expect(store.get(dismissalsAtom).size).toBe(0);
  });

  test("erases the hidden rating of a removed title", () => {
    rateTitle(store, ARRIVAL, 9);
    removeTitle(store, ARRIVAL);
    deleteAllLibraryData(store);
    addTitle(store, ARRIVAL, "watched");

    expect(store.get(arrivalAtom)?.userRating).toBeNull();
  });

  test("keeps settings", () => {
    updateSettings(store, { region: "GB" });
    deleteAllLibraryData(store);

    expect(store.get(settingsAtom).region).toBe("GB");
  });
});
