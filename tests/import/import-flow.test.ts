import { range } from "es-toolkit";

import { createQueryClient } from "@/catalog/query-client";
import { DAY_MS } from "@/core/dates/durations";
import { formatEpisodeCode } from "@/core/episodes/episode";
import type { BinaryFile } from "@/core/imports/files/zip-archive";
import { confirmImport, undoImport } from "@/jobs/import/confirm-import";
import type { ImportContext } from "@/jobs/import/import-context";
import { countOmittedRows, type ImportPreview } from "@/jobs/import/import-preview";
import { importStateAtom, resetImport } from "@/jobs/import/import-state";
import { startImport } from "@/jobs/import/prepare-import";
import { addTitle, rateTitle } from "@/store/library-actions";
import { episodeMarksAtom, libraryItemsAtom } from "@/store/library-atoms";

import { type CatalogStandIn, createCatalogStandIn } from "../../dev/catalog/catalog-stand-in";
import { createFile, toPickedFile } from "../support/import-fixtures";
import { createStubCatalog } from "../support/stub-catalog";
import { START_TIME, TestDevice } from "../support/test-device";
import { ARRIVAL } from "../support/title-fixtures";

const BREAKING_BAD_ID = 1396;
const RATINGS_FILE = createFile(
  "ratings.csv",
  "Name,Year,Rating",
  "Arrival,2016,4",
  "Alien,1979,5",
);
const UNKNOWN_TITLES_FILE = createFile(
  "watched.csv",
  "Name,Year",
  ...range(100).map((index) => `Unknown ${index},2001`),
);

let device: TestDevice;
let catalog: CatalogStandIn;
let context: ImportContext;
let requests: Request[];

function launchApp(): void {
  device.restart();
  const stub = createStubCatalog((request) => catalog.app.fetch(request));
  requests = stub.requests;
  context = {
    store: device.store,
    client: stub.client,
    queryClient: createQueryClient(device.openStorage),
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: START_TIME });
  device = new TestDevice();
  catalog = createCatalogStandIn({ getCurrentTime: () => device.now });
  launchApp();
});

async function finishStep(step: Promise<void>): Promise<void> {
  await jest.runAllTimersAsync();
  await step;
}

async function previewFile(file: BinaryFile): Promise<ImportPreview> {
  await finishStep(startImport(context, [toPickedFile(file)]));
  const state = device.store.get(importStateAtom);
  if (state.step !== "preview") {
    throw new Error(`Expected step "preview", received "${state.step}"`);
  }
  return state.preview;
}

async function importFile(file: BinaryFile): Promise<void> {
  await finishStep(confirmImport(context, await previewFile(file)));
}

async function undoLastImport(): Promise<void> {
  const state = device.store.get(importStateAtom);
  if (state.step !== "summary") {
    throw new Error(`Expected step "summary", received "${state.step}"`);
  }
  await finishStep(undoImport(context, state.result));
}

function createTvTimeFile(...episodes: string[]): BinaryFile {
  const records = episodes.map((episode) => `watch-episode-a,Breaking Bad,81189,${episode}`);
  return createFile(
    "tracking-prod-records-v2.csv",
    "key,series_name,s_id,s_no,ep_no,ep_id",
    ...records,
  );
}

function getMarkedCodes(): string[] {
  return device.store.get(episodeMarksAtom(BREAKING_BAD_ID)).map(formatEpisodeCode);
}

test("writes nothing before the user confirms", async () => {
  device.writtenKeys = [];
  await previewFile(createTvTimeFile("1,1,349232"));
  expect(device.writtenKeys).toEqual([]);
});

test("writes nothing for the same file again", async () => {
  await importFile(RATINGS_FILE);
  device.writtenKeys = [];
  await importFile(RATINGS_FILE);
  expect(device.writtenKeys).toEqual([]);
});

test("counts each row as imported, already present or omitted", async () => {
  await importFile(createTvTimeFile("1,1,"));
  const preview = await previewFile(
    createTvTimeFile("1,1,", "1,2,", "1,3,", "1,99,", "1,x,", "9,1,"),
  );
  expect([
    preview.plan.importedRowCount,
    preview.plan.presentRowCount,
    countOmittedRows(preview),
  ]).toEqual([2, 1, 3]);
});

test("keeps a rating that arrives between the preview and the write", async () => {
  const preview = await previewFile(RATINGS_FILE);
  rateTitle(device.store, ARRIVAL, 3);
  await finishStep(confirmImport(context, preview));
  expect(device.store.get(libraryItemsAtom).get("movie-329865")?.userRating).toBe(3);
});

test("Undo restores the library, including a moved title's position", async () => {
  addTitle(device.store, ARRIVAL, "watchlist");
  const expected = device.store.get(libraryItemsAtom);
  await importFile(RATINGS_FILE);
  await undoLastImport();
  expect(device.store.get(libraryItemsAtom)).toEqual(expected);
});

test("Undo removes everything after a double tap on Import", async () => {
  const preview = await previewFile(RATINGS_FILE);
  const firstStep = confirmImport(context, preview);
  await confirmImport(context, preview);
  await finishStep(firstStep);
  await undoLastImport();
  expect(device.getTitles()).toEqual([]);
});

test("reports a storage failure", async () => {
  const preview = await previewFile(RATINGS_FILE);
  device.failWritesAfter(2);
  await finishStep(confirmImport(context, preview));
  expect(device.store.get(importStateAtom).step).toBe("saveFailed");
});

test("marks the episode that a TV Time id names, whatever its numbers", async () => {
  await importFile(createTvTimeFile("2,5,349232"));
  expect(getMarkedCodes()).toEqual(["S1E1"]);
});

test("finds the show of a TV Time row that has only an episode id", async () => {
  await importFile(createFile("seen_episode.csv", "episode_id", "349232"));
  expect(getMarkedCodes()).toEqual(["S1E1"]);
});

test("does not rate a show from an IMDb episode whose type is translated", async () => {
  await importFile(
    createFile("ratings.csv", "Const,Your Rating,Title Type", "tt0959621,3,Episodio TV"),
  );
  expect(device.getTitles()).toEqual([]);
});

test("falls back to the IMDb id if TMDB has deleted the id in a Trakt row", async () => {
  const entry = { watched_at: null, movie: { ids: { tmdb: 987654, imdb: "tt2543164" } } };
  await importFile(createFile("watched-history.json", JSON.stringify([entry])));
  expect(device.getTitles()).toEqual(["Arrival"]);
});

test("matches a Trakt show and all its plays with one request", async () => {
  const entries = range(1, 8).map((number) => ({
    watched_at: null,
    show: { ids: { tmdb: BREAKING_BAD_ID } },
    episode: { season: 1, number },
  }));
  await previewFile(createFile("watched-history.json", JSON.stringify(entries)));
  expect(requests).toHaveLength(1);
});

test("repeats no look-up after a restart", async () => {
  await previewFile(RATINGS_FILE);
  launchApp();
  await previewFile(RATINGS_FILE);
  expect(requests).toHaveLength(0);
});

test("finds episodes that the catalog added since an earlier import", async () => {
  await previewFile(createTvTimeFile("6,1,"));
  catalog.addAiredSeason(BREAKING_BAD_ID);
  device.now += 2 * DAY_MS;
  launchApp();
  await importFile(createTvTimeFile("6,1,"));
  expect(getMarkedCodes()).toEqual(["S6E1"]);
});

test("reports every title as failed, and none as unmatched, if the catalog is down", async () => {
  catalog.setFault("server-error");
  const { unresolvedGroups } = await previewFile(UNKNOWN_TITLES_FILE);
  expect(unresolvedGroups.filter(({ match }) => match.status === "failed")).toHaveLength(100);
});

test("stops sending requests to a catalog that is down", async () => {
  catalog.setFault("server-error");
  await previewFile(UNKNOWN_TITLES_FILE);
  expect(requests.length).toBeLessThan(25);
});

test("sends no request after Cancel", async () => {
  const step = startImport(context, [toPickedFile(UNKNOWN_TITLES_FILE)]);
  await jest.advanceTimersByTimeAsync(500);
  expect(requests.length).toBeGreaterThan(0);
  expect(requests.length).toBeLessThan(100);

  resetImport(device.store);
  requests.length = 0;
  await finishStep(step);
  expect(requests).toHaveLength(0);
});

test("refuses a file of more than 200 MB without reading it", async () => {
  const readBytes = jest.fn().mockRejectedValue(new Error("readBytes must not be called"));
  await finishStep(
    startImport(context, [{ name: "video.mov", sizeBytes: 200_000_001, readBytes }]),
  );
  expect(device.store.get(importStateAtom)).toMatchObject({ problem: { code: "tooLarge" } });
});
