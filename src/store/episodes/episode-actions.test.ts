import { createAiredSeason, createEpisode } from "#tests/support/episode-fixtures";
import { createShowDevice, saveSeasons } from "#tests/support/show-device";
import { DARK } from "#tests/support/title-fixtures";
import { formatEpisodeCode } from "@/core/episodes/episode";
import { getMarkedEpisodes } from "@/core/episodes/episode-checklist";
import type { LibraryItem } from "@/core/library/library-item";
import { getTitleKey } from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";
import { addTitle, removeTitle } from "@/store/library-actions";
import { episodeMarksAtom, libraryItemAtom } from "@/store/library-atoms";
import { writeRecords } from "@/store/records/write-records";

import { markEpisode, markEpisodes, setShowStopped, unmarkEpisodes } from "./episode-actions";
import { checklistAtom } from "./episode-tracker-atoms";

const S1E1 = createEpisode(1, 1);
const S1E2 = createEpisode(1, 2);
const S1E3 = createEpisode(1, 3);

let store: AppStore;
let now: number;

beforeEach(() => {
  ({ store, now } = createShowDevice(DARK, createAiredSeason(1, 3)));
});

function getItem(): LibraryItem | undefined {
  return store.get(libraryItemAtom(getTitleKey(DARK)));
}

function getCheckedCodes(): string[] | undefined {
  return store.get(checklistAtom(DARK.tmdbId))?.flatMap(getMarkedEpisodes).map(formatEpisodeCode);
}

describe("markEpisode", () => {
  test("adds a show that is not in the library to Watched", () => {
    markEpisode(store, DARK, S1E1);
    expect(getItem()?.list).toBe("watched");
  });

  test("moves a Watchlist show to Watched", () => {
    addTitle(store, DARK, "watchlist");
    markEpisode(store, DARK, S1E1);
    expect(getItem()?.list).toBe("watched");
  });

  test("does not rewrite the item of a show in Watched", () => {
    addTitle(store, DARK, "watched");
    const item = getItem();
    markEpisode(store, DARK, S1E1);
    expect(getItem()).toBe(item);
  });

  test("resumes a stopped show", () => {
    markEpisode(store, DARK, S1E1);
    setShowStopped(store, DARK, true);
    markEpisode(store, DARK, S1E2);
    expect(getItem()?.isStopped).toBe(false);
  });

  test("records a watch time for the checked episode only", () => {
    markEpisode(store, DARK, S1E2, [S1E1]);
    expect(store.get(episodeMarksAtom(DARK.tmdbId))).toMatchObject([
      { episode: 1, episodeId: 10_001, watchedAt: null },
      { episode: 2, episodeId: 10_002, watchedAt: now },
    ]);
  });

  test("returns changes that undo the marks and the move", () => {
    addTitle(store, DARK, "watchlist");
    writeRecords(store, markEpisode(store, DARK, S1E2, [S1E1]));
    expect(getCheckedCodes()).toEqual([]);
    expect(getItem()?.list).toBe("watchlist");
  });
});

test("keeps the watch time of an episode that is marked again in bulk", () => {
  markEpisode(store, DARK, S1E1);
  markEpisodes(store, DARK, [S1E1]);
  expect(store.get(episodeMarksAtom(DARK.tmdbId))).toMatchObject([{ watchedAt: now }]);
});

test("unmarks no other episode than the given one", () => {
  markEpisodes(store, DARK, [S1E1, S1E2, S1E3]);
  unmarkEpisodes(store, DARK, [S1E2]);
  expect(getCheckedCodes()).toEqual(["S1E1", "S1E3"]);
});

test("keeps the marks of a stopped show", () => {
  markEpisode(store, DARK, S1E1);
  setShowStopped(store, DARK, true);
  expect(getCheckedCodes()).toEqual(["S1E1"]);
});

test("keeps the mark of an episode that TMDB removes", () => {
  markEpisode(store, DARK, S1E3);
  saveSeasons(store, DARK, createAiredSeason(1, 2));
  expect(store.get(episodeMarksAtom(DARK.tmdbId))).toMatchObject([{ episode: 3 }]);
});

describe("a removed show", () => {
  beforeEach(() => {
    markEpisode(store, DARK, S1E1);
    removeTitle(store, DARK);
  });

  test("hides its marks", () => {
    expect(getCheckedCodes()).toEqual([]);
  });

  test("regains its marks when it is added again", () => {
    addTitle(store, DARK, "watchlist");
    expect(getCheckedCodes()).toEqual(["S1E1"]);
  });
});

describe("after TMDB inserts an episode before a marked one", () => {
  const insertedEpisode = createEpisode(1, 1, { episodeId: 99 });
  const renumberedEpisode = { ...S1E1, episode: 2 };

  beforeEach(() => {
    markEpisode(store, DARK, S1E1);
    saveSeasons(store, DARK, { season: 1, episodes: [insertedEpisode, renumberedEpisode] });
  });

  test("shows the mark at the new number", () => {
    expect(getCheckedCodes()).toEqual(["S1E2"]);
  });

  test("keeps the mark when the inserted episode is marked", () => {
    markEpisode(store, DARK, insertedEpisode);
    expect(getCheckedCodes()).toEqual(["S1E1", "S1E2"]);
  });

  test("unmarks the renumbered episode", () => {
    unmarkEpisodes(store, DARK, [renumberedEpisode]);
    expect(getCheckedCodes()).toEqual([]);
  });
});
