import {
  createAiredSeason,
  createDatedSeason,
  createEpisodeList,
  createMarks,
  PAST_DATE,
  TODAY,
  TOMORROW,
} from "#tests/support/episode-fixtures";

import { formatEpisodeCode } from "./episode";
import { createChecklist, getEarlierEpisodes, getUnwatchedEpisodes } from "./episode-checklist";

const EPISODE_LIST = createEpisodeList(
  createAiredSeason(0, 2),
  createAiredSeason(1, 2),
  createDatedSeason(2, [PAST_DATE, TOMORROW, TOMORROW]),
);

describe("createChecklist", () => {
  test("lists the specials last", () => {
    expect(createChecklist(EPISODE_LIST, [], TODAY).map(({ season }) => season)).toEqual([1, 2, 0]);
  });

  test("counts only aired episodes in a season's progress", () => {
    const [, secondSeason] = createChecklist(EPISODE_LIST, createMarks(2, [1, 2]), TODAY);
    expect(secondSeason).toMatchObject({ watchedCount: 1, airedCount: 1 });
  });
});

describe("getUnwatchedEpisodes", () => {
  test("excludes specials, unaired episodes and marked episodes", () => {
    const checklist = createChecklist(EPISODE_LIST, createMarks(1, [1]), TODAY);
    expect(getUnwatchedEpisodes(checklist).map(formatEpisodeCode)).toEqual(["S1E2", "S2E1"]);
  });
});

describe("getEarlierEpisodes", () => {
  test("offers aired, unmarked, regular episodes across seasons", () => {
    const checklist = createChecklist(EPISODE_LIST, createMarks(1, [2]), TODAY);
    const episodes = getEarlierEpisodes(checklist, { season: 2, episode: 3 });
    expect(episodes.map(formatEpisodeCode)).toEqual(["S1E1", "S2E1"]);
  });

  test("offers 62 episodes before S2E63 when numbers continue across seasons", () => {
    const episodeList = createEpisodeList(createAiredSeason(1, 61), createAiredSeason(2, 16, 62));
    const checklist = createChecklist(episodeList, [], TODAY);
    expect(getEarlierEpisodes(checklist, { season: 2, episode: 63 })).toHaveLength(62);
  });

  test("offers nothing before the first episode", () => {
    const checklist = createChecklist(EPISODE_LIST, [], TODAY);
    expect(getEarlierEpisodes(checklist, { season: 1, episode: 1 })).toEqual([]);
  });

  test("offers nothing for a special", () => {
    const checklist = createChecklist(EPISODE_LIST, [], TODAY);
    expect(getEarlierEpisodes(checklist, { season: 0, episode: 2 })).toEqual([]);
  });
});
