import { range } from "es-toolkit";

import {
  createAiredSeason,
  createDatedSeason,
  createEpisode,
  createEpisodeList,
  createMarks,
  PAST_DATE,
  TODAY,
  TOMORROW,
} from "#tests/support/episode-fixtures";

import { computeShowProgress } from "./compute-show-progress";

describe("counts", () => {
  test("follows episode numbers that continue across seasons", () => {
    const episodeList = createEpisodeList(createAiredSeason(1, 61), createAiredSeason(2, 16, 62));
    const marks = [...createMarks(1, range(1, 62)), ...createMarks(2, [62, 63])];
    expect(computeShowProgress(episodeList, marks, TODAY)).toMatchObject({
      watchedCount: 63,
      totalAired: 77,
      nextEpisode: { season: 2, episode: 64 },
    });
  });

  test("does not count a marked episode before it airs", () => {
    const episodeList = createEpisodeList(createDatedSeason(1, [PAST_DATE, TOMORROW]));
    const progress = computeShowProgress(episodeList, createMarks(1, [1, 2]), TODAY);
    expect(progress).toMatchObject({ watchedCount: 1, totalAired: 1 });
  });

  test("reads 9/9 after TMDB removes one of 10 marked episodes", () => {
    const episodeList = createEpisodeList(createAiredSeason(1, 9));
    const progress = computeShowProgress(episodeList, createMarks(1, range(1, 11)), TODAY);
    expect(progress).toMatchObject({ watchedCount: 9, totalAired: 9 });
  });

  test("does not count specials", () => {
    const episodeList = createEpisodeList(createAiredSeason(0, 3), createAiredSeason(1, 2));
    const progress = computeShowProgress(episodeList, createMarks(0, [1]), TODAY);
    expect(progress).toMatchObject({ status: "none", watchedCount: 0, totalAired: 2 });
  });

  test("matches a mark without an episode id by its numbers", () => {
    const episodeList = createEpisodeList(createAiredSeason(1, 2));
    const marks = createMarks(1, [1], { episodeId: null });
    expect(computeShowProgress(episodeList, marks, TODAY).watchedCount).toBe(1);
  });

  test("distinguishes episodes that have no id", () => {
    const episodes = [1, 2].map((episode) => createEpisode(1, episode, { episodeId: null }));
    const marks = createMarks(1, [1], { episodeId: null });
    const progress = computeShowProgress(createEpisodeList({ season: 1, episodes }), marks, TODAY);
    expect(progress).toMatchObject({ watchedCount: 1, nextEpisode: { episode: 2 } });
  });

  test("keeps the total when the specials fail to load", () => {
    const episodeList = createEpisodeList({ season: 0, episodes: null }, createAiredSeason(1, 2));
    expect(computeShowProgress(episodeList, [], TODAY).totalAired).toBe(2);
  });
});

describe("next episode", () => {
  test("is the first episode of a show without marks", () => {
    const progress = computeShowProgress(createEpisodeList(createAiredSeason(1, 6)), [], TODAY);
    expect(progress.nextEpisode).toMatchObject({ season: 1, episode: 1 });
  });

  test("follows the highest mark although an earlier episode was skipped", () => {
    const episodeList = createEpisodeList(createAiredSeason(1, 5), createAiredSeason(2, 5));
    const marks = [...createMarks(1, [1, 2, 3, 5]), ...createMarks(2, [1, 2, 3])];
    const progress = computeShowProgress(episodeList, marks, TODAY);
    expect(progress.nextEpisode).toMatchObject({ season: 2, episode: 4 });
  });

  test("is the earliest gap when nothing follows the highest mark", () => {
    const episodeList = createEpisodeList(createAiredSeason(1, 6));
    expect(computeShowProgress(episodeList, createMarks(1, [1, 2, 4, 5, 6]), TODAY)).toMatchObject({
      status: "watching",
      watchedCount: 5,
      totalAired: 6,
      nextEpisode: { episode: 3 },
    });
  });

  test("follows a marked episode that TMDB has renumbered", () => {
    const episodeList = createEpisodeList(createAiredSeason(1, 3));
    const marks = createMarks(1, [1], { episodeId: createEpisode(1, 2).episodeId });
    expect(computeShowProgress(episodeList, marks, TODAY).nextEpisode?.episode).toBe(3);
  });

  test("is unknown when it could be in a season that failed to load", () => {
    const episodeList = createEpisodeList(
      createAiredSeason(1, 1),
      { season: 2, episodes: null },
      createAiredSeason(3, 1),
    );
    expect(computeShowProgress(episodeList, createMarks(1, [1]), TODAY).nextEpisode).toBeNull();
  });
});

describe("status", () => {
  const airingList = createEpisodeList(createDatedSeason(1, [PAST_DATE, TOMORROW]));
  const firstMark = createMarks(1, [1]);

  test("is none without marks", () => {
    expect(computeShowProgress(airingList, [], TODAY).status).toBe("none");
  });

  test("is caught up until the next air date when every aired episode is marked", () => {
    const progress = computeShowProgress(airingList, firstMark, TODAY);
    expect(progress).toMatchObject({ status: "caughtUp", nextAirDate: "2027-01-09" });
  });

  test("returns to watching on the next air date", () => {
    expect(computeShowProgress(airingList, firstMark, TOMORROW).status).toBe("watching");
  });

  test("stays caught up when a season is announced", () => {
    const episodeList = createEpisodeList(createAiredSeason(1, 1), { season: 2, episodes: [] });
    const progress = computeShowProgress(episodeList, firstMark, TODAY);
    expect(progress).toMatchObject({ status: "caughtUp", announcedSeason: 2 });
  });

  test("is watching, with an unknown total, before the episode list loads", () => {
    const progress = computeShowProgress(null, createMarks(1, [1, 2]), TODAY);
    expect(progress).toMatchObject({ status: "watching", watchedCount: 2, totalAired: null });
  });

  test("is never caught up while a regular season is missing", () => {
    const episodeList = createEpisodeList(createAiredSeason(1, 1), { season: 2, episodes: null });
    const progress = computeShowProgress(episodeList, firstMark, TODAY);
    expect(progress).toMatchObject({ status: "watching", totalAired: null });
  });
});

describe("last activity", () => {
  test("is the latest watch time, whatever the episode order", () => {
    const marks = [
      ...createMarks(1, [1], { watchedAt: 500, modifiedAt: 900 }),
      ...createMarks(1, [2], { watchedAt: 300, modifiedAt: 900 }),
    ];
    expect(computeShowProgress(null, marks, TODAY).lastActivityAt).toBe(500);
  });

  test("is the time of the action for marks without a watch time", () => {
    const marks = createMarks(1, [1, 2], { modifiedAt: 900 });
    expect(computeShowProgress(null, marks, TODAY).lastActivityAt).toBe(900);
  });
});

describe("last watched episode", () => {
  test("is the highest mark", () => {
    const progress = computeShowProgress(null, createMarks(1, [1, 3, 2]), TODAY);
    expect(progress.lastWatchedEpisode).toEqual({ season: 1, episode: 3, watchedAt: null });
  });
});
