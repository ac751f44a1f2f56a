import {
  createAiredSeason,
  createDatedSeason,
  TODAY,
  TOMORROW,
} from "#tests/support/episode-fixtures";
import { toLocalNoon } from "@/core/dates/calendar-date";

import { getResizedSeasons, getSeasonsToRequest, mergeSeasons } from "./season-refresh";

const FETCHED_AT = toLocalNoon(TODAY);

describe("getSeasonsToRequest", () => {
  test("starts at the specials when nothing is stored", () => {
    expect(getSeasonsToRequest([], FETCHED_AT, 4)).toEqual([0, 1, 2, 3]);
  });

  test("skips earlier seasons that finished long before the last fetch", () => {
    const seasons = [createAiredSeason(1, 5), createAiredSeason(2, 5), createAiredSeason(3, 5)];
    expect(getSeasonsToRequest(seasons, FETCHED_AT, 3)).toEqual([3, 4, 5]);
  });

  test.each([
    ["failed to load", { season: 1, episodes: null }],
    ["has an unaired episode", createDatedSeason(1, [TOMORROW])],
    ["has an undated episode", createDatedSeason(1, [null])],
    ["aired a week before the last fetch", createDatedSeason(1, ["2027-01-01"])],
  ])("includes an earlier season that %s", (_description, season) => {
    expect(getSeasonsToRequest([season, createAiredSeason(2, 5)], FETCHED_AT, 3)).toEqual([
      1, 2, 3,
    ]);
  });

  test("still requests a new season when too many seasons can have changed", () => {
    const seasons = [1, 2, 3, 4, 5].map((season) => createDatedSeason(season, [null]));
    expect(getSeasonsToRequest(seasons, FETCHED_AT, 3)).toEqual([4, 5, 6]);
  });
});

describe("getResizedSeasons", () => {
  test("returns new seasons and seasons whose episode count changed", () => {
    const storedSeasons = [createAiredSeason(1, 5), createAiredSeason(2, 5)];
    const summaries = [5, 4, 8, 0].map((episodeCount, index) => ({
      season: index + 1,
      episodeCount,
    }));
    expect(getResizedSeasons(storedSeasons, summaries)).toEqual([2, 3]);
  });
});

describe("mergeSeasons", () => {
  const storedSeason = createAiredSeason(1, 2);
  const summary = { season: 1, episodeCount: 3 };

  test("replaces a stored season with the fetched one", () => {
    const fetchedSeason = createAiredSeason(1, 3);
    expect(mergeSeasons([storedSeason], [fetchedSeason], [summary])).toEqual([fetchedSeason]);
  });

  test("keeps a stored season that was not fetched", () => {
    expect(mergeSeasons([storedSeason], [], [summary])).toEqual([storedSeason]);
  });

  test("reports an announced season as missing when its new episodes were not fetched", () => {
    expect(mergeSeasons([{ season: 1, episodes: [] }], [], [summary])).toEqual([
      { season: 1, episodes: null },
    ]);
  });

  test("reports a season as missing when its response has no valid episode", () => {
    expect(mergeSeasons([], [{ season: 1, episodes: [] }], [summary])).toEqual([
      { season: 1, episodes: null },
    ]);
  });

  test("drops a season that TMDB no longer lists", () => {
    expect(mergeSeasons([storedSeason], [], [])).toEqual([]);
  });
});
