import { yieldControl } from "#tests/support/import-fixtures";
import { toLocalNoon } from "@/core/dates/calendar-date";
import type { TitleSnapshot } from "@/core/titles/title";

import type { RowContent } from "./import-row";
import { getSourceEpisodeKey } from "./matching/episode-match";
import type { MatchedGroup } from "./matching/row-group";
import { type MergedGroups, mergeGroups } from "./merge-groups";

const NOW = Date.UTC(2026, 0, 1);
const MOVIE: TitleSnapshot = {
  mediaType: "movie",
  tmdbId: 1,
  title: "Heat",
  posterPath: null,
  releaseYear: 1995,
  voteAverage: 8,
};
const SHOW: TitleSnapshot = { ...MOVIE, mediaType: "tv", title: "Dark" };
const PILOT = { season: 1, episode: 1 };

function createGroup(title: TitleSnapshot, ...contents: Omit<RowContent, "title">[]): MatchedGroup {
  const source = { name: title.title };
  return {
    groupId: 0,
    source,
    rows: contents.map((content) => ({
      ...content,
      title: source,
      fileName: "a.csv",
      rowNumber: 2,
    })),
    match: { status: "matched", title },
    episodeMatches: new Map([[getSourceEpisodeKey(PILOT), { ...PILOT, episodeId: 101 }]]),
  };
}

function mergeWithLists(...groups: MatchedGroup[]): Promise<MergedGroups> {
  return mergeGroups(groups, { now: NOW, isIncludingLists: true, yieldControl });
}

test("puts a title that two files list as watched and to watch in Watched, once", async () => {
  const { library } = await mergeWithLists(
    createGroup(MOVIE, { kind: "watched" }),
    createGroup(MOVIE, { kind: "watchlist" }),
  );
  expect(library.items).toMatchObject([{ list: "watched", rowCount: 2 }]);
});

test("dates a rewatched movie from its first viewing to its latest", async () => {
  const { library } = await mergeWithLists(
    createGroup(
      MOVIE,
      { kind: "watched", watchedAt: "2024-03-18" },
      { kind: "watched", watchedAt: "2018-01-22" },
    ),
  );
  expect(library.items).toMatchObject([
    {
      dateAdded: toLocalNoon("2018-01-22"),
      listChangedAt: toLocalNoon("2024-03-18"),
      watchedAt: "2024-03-18",
    },
  ]);
});

test("never sorts a title into the future", async () => {
  const { library } = await mergeWithLists(
    createGroup(MOVIE, { kind: "watchlist", loggedAt: "2030-01-01" }),
  );
  expect(library.items).toMatchObject([{ listChangedAt: NOW }]);
});

test("prefers the current rating to that of a later diary entry", async () => {
  const { library } = await mergeWithLists(
    createGroup(
      MOVIE,
      { kind: "rating", rating: 6, loggedAt: "2018-01-01" },
      { kind: "watched", rating: 9, watchedAt: "2024-01-01" },
    ),
  );
  expect(library.items).toMatchObject([{ userRating: 6 }]);
});

test("makes one mark of repeated plays, dated by the latest", async () => {
  const { library } = await mergeWithLists(
    createGroup(
      SHOW,
      { kind: "episode", episode: PILOT, watchedAt: 2000 },
      { kind: "episode", episode: PILOT, watchedAt: 1000 },
    ),
  );
  expect(library.items[0]?.marks).toEqual([{ ...PILOT, episodeId: 101, watchedAt: 2000 }]);
});

test("lists an episode that the catalog lacks", async () => {
  const { skippedRows } = await mergeWithLists(
    createGroup(SHOW, { kind: "episode", episode: { season: 9, episode: 9 } }),
  );
  expect(skippedRows).toMatchObject([{ reason: { code: "unknownEpisode" } }]);
});

test("stops a started show", async () => {
  const { library } = await mergeWithLists(
    createGroup(SHOW, { kind: "stopped" }, { kind: "episode", episode: PILOT }),
  );
  expect(library.items).toMatchObject([{ list: "watched", isStopped: true }]);
});

test("does not add a stopped show that was never started", async () => {
  expect(await mergeWithLists(createGroup(SHOW, { kind: "stopped" }))).toMatchObject({
    library: { items: [] },
    skippedRows: [{ reason: { code: "stoppedBeforeStart" } }],
  });
});

test("makes a dismissal and no item of a hidden recommendation", async () => {
  const { library } = await mergeWithLists(
    createGroup(SHOW, { kind: "dismissed", loggedAt: 1000 }),
  );
  expect(library).toMatchObject({ items: [], dismissals: [{ ...SHOW, dismissedAt: 1000 }] });
});

test("lists the rating of an id that turns out to be an episode", async () => {
  const { skippedRows } = await mergeWithLists({
    ...createGroup(SHOW, { kind: "rating", rating: 3 }),
    match: { status: "episode" },
  });
  expect(skippedRows).toMatchObject([{ reason: { code: "partOfShow" } }]);
});

test("lists the rows of custom lists when those are excluded", async () => {
  const groups = [createGroup(MOVIE, { kind: "customList" })];
  expect(
    await mergeGroups(groups, { now: NOW, isIncludingLists: false, yieldControl }),
  ).toMatchObject({
    library: { items: [] },
    skippedRows: [{ reason: { code: "customListExcluded" } }],
  });
});
