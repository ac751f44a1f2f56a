import {
  createDatedSeason,
  createEpisodeList,
  createMarks,
  PAST_DATE,
  TODAY,
  TOMORROW,
} from "#tests/support/episode-fixtures";
import { createItem } from "#tests/support/title-fixtures";
import type { LibraryItem } from "@/core/library/library-item";
import type { EpisodeMark } from "@/core/records/record";

import { computeShowProgress } from "./compute-show-progress";
import type { LibraryShow } from "./library-show";
import { getMovieReleases, getShowReleases, sortReleases } from "./upcoming";

function createShow(airDates: (string | null)[], marks: EpisodeMark[] = []): LibraryShow {
  const episodeList = createEpisodeList(createDatedSeason(1, airDates));
  return {
    item: createItem(1, { mediaType: "tv" }),
    progress: computeShowProgress(episodeList, marks, TODAY),
  };
}

function getMovieDates(item: LibraryItem, releaseDate: string | null): string[] {
  return getMovieReleases([item], () => ({ releaseDate }), TODAY).map(({ date }) => date);
}

describe("getShowReleases", () => {
  test("lists dated episodes from today on", () => {
    const releases = getShowReleases([createShow([PAST_DATE, TODAY, TOMORROW, null])], TODAY);
    expect(releases.map(({ date }) => date)).toEqual(["2027-01-08", "2027-01-09"]);
  });

  test("combines the episodes that air on one date", () => {
    expect(getShowReleases([createShow([TOMORROW, TOMORROW])], TODAY)).toMatchObject([
      { episodes: [{ episode: 1 }, { episode: 2 }] },
    ]);
  });

  test("drops today's episode once it is marked", () => {
    expect(getShowReleases([createShow([TODAY], createMarks(1, [1]))], TODAY)).toEqual([]);
  });

  test("drops an episode of cached progress the day after it aired", () => {
    expect(getShowReleases([createShow([TODAY])], TOMORROW)).toEqual([]);
  });

  test("hides a stopped show", () => {
    const { item, progress } = createShow([TOMORROW]);
    expect(getShowReleases([{ item: { ...item, isStopped: true }, progress }], TODAY)).toEqual([]);
  });
});

describe("getMovieReleases", () => {
  const watchlistMovie = createItem(1, { list: "watchlist" });

  test("lists an unreleased Watchlist movie", () => {
    expect(getMovieDates(watchlistMovie, TOMORROW)).toEqual(["2027-01-09"]);
  });

  test.each([PAST_DATE, null])("skips a movie whose release date is %s", (releaseDate) => {
    expect(getMovieDates(watchlistMovie, releaseDate)).toEqual([]);
  });

  test("skips a Watched movie", () => {
    expect(getMovieDates(createItem(1, { list: "watched" }), TOMORROW)).toEqual([]);
  });
});

describe("sortReleases", () => {
  test("orders by date and then by title", () => {
    const releases = [
      { item: createItem(1, { title: "Dune" }), date: TOMORROW, episodes: [] },
      { item: createItem(2, { title: "Arrival" }), date: TOMORROW, episodes: [] },
      { item: createItem(3, { title: "Heat" }), date: TODAY, episodes: [] },
    ];
    expect(sortReleases(releases).map(({ item }) => item.title)).toEqual([
      "Heat",
      "Arrival",
      "Dune",
    ]);
  });
});
