import { createItem, createMetadata } from "#tests/support/title-fixtures";
import { DAY_MS } from "@/core/dates/durations";
import type { LibraryItem } from "@/core/library/library-item";

import { getItemsToRefresh, type RefreshCandidate } from "./metadata-schedule";

const METADATA = createMetadata({
  fetchedAt: 0,
  streaming: { region: "US", providers: [], link: null },
});

function createCandidate(
  overrides: Partial<LibraryItem>,
  progress: RefreshCandidate["progress"] = null,
): RefreshCandidate {
  return {
    item: createItem(1, { ...overrides, mediaType: progress ? "tv" : "movie" }),
    metadata: METADATA,
    progress,
  };
}

const WATCHED_MOVIE = createCandidate({ title: "watched movie" });
const WATCHLIST_MOVIE = createCandidate({ title: "watchlist movie", list: "watchlist" });
const CAUGHT_UP_SHOW = createCandidate(
  { title: "caught-up show" },
  { status: "caughtUp", hasEnded: false, totalAired: 8 },
);
const ENDED_SHOW = createCandidate(
  { title: "ended show" },
  { status: "caughtUp", hasEnded: true, totalAired: 8 },
);
const CANDIDATES = [WATCHED_MOVIE, ENDED_SHOW, WATCHLIST_MOVIE, CAUGHT_UP_SHOW];

function getDueTitles(
  candidates: RefreshCandidate[],
  { ageDays = 0, region = "US" } = {},
): string[] {
  return getItemsToRefresh(candidates, region, ageDays * DAY_MS).map(({ title }) => title);
}

test("refreshes nothing within a day", () => {
  expect(getDueTitles(CANDIDATES, { ageDays: 0.9 })).toEqual([]);
});

test("refreshes caught-up shows and Watchlist movies daily", () => {
  expect(getDueTitles(CANDIDATES, { ageDays: 1 })).toEqual(["caught-up show", "watchlist movie"]);
});

test("refreshes an ended show, but not a Watched movie, after a month", () => {
  expect(getDueTitles([WATCHED_MOVIE, ENDED_SHOW], { ageDays: 30 })).toEqual(["ended show"]);
});

test("refreshes a Watched movie before it is six months old", () => {
  expect(getDueTitles([WATCHED_MOVIE], { ageDays: 150 })).toEqual(["watched movie"]);
});

test("refreshes an ended show daily while one of its seasons is missing", () => {
  const show = createCandidate(
    { title: "partial show" },
    { status: "watching", hasEnded: true, totalAired: null },
  );
  expect(getDueTitles([show], { ageDays: 1 })).toEqual(["partial show"]);
});

test("refreshes only titles still to watch after a change of region", () => {
  expect(getDueTitles(CANDIDATES, { region: "GB" })).toEqual(["caught-up show", "watchlist movie"]);
});

test("refreshes metadata that was fetched while the clock was set ahead", () => {
  expect(getDueTitles([WATCHLIST_MOVIE], { ageDays: -365 })).toEqual(["watchlist movie"]);
});

test("fills shows first and Watched movies last", () => {
  const candidates = [WATCHED_MOVIE, WATCHLIST_MOVIE, ENDED_SHOW].map(({ item, progress }) => ({
    item,
    progress,
    metadata: null,
  }));
  expect(getDueTitles(candidates)).toEqual(["ended show", "watchlist movie", "watched movie"]);
});
