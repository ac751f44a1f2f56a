import {
  createDatedSeason,
  createEpisodeList,
  PAST_DATE,
  TODAY,
  TOMORROW,
} from "#tests/support/episode-fixtures";

import { formatEpisodeCode } from "./episode";
import { type EpisodeList, getAiredEpisodes, getUpcomingEpisodes } from "./episode-list";

function getAiredCodes(episodeList: EpisodeList): string[] {
  return getAiredEpisodes(episodeList, TODAY).map(formatEpisodeCode);
}

describe("getAiredEpisodes", () => {
  test("counts an episode as aired from its air date on", () => {
    const episodeList = createEpisodeList(createDatedSeason(1, [PAST_DATE, TODAY, TOMORROW]));
    expect(getAiredCodes(episodeList)).toEqual(["S1E1", "S1E2"]);
  });

  test("counts an undated episode as aired when a later regular episode has aired", () => {
    const episodeList = createEpisodeList(
      createDatedSeason(1, [null]),
      createDatedSeason(2, [PAST_DATE]),
    );
    expect(getAiredCodes(episodeList)).toEqual(["S1E1", "S2E1"]);
  });

  test("does not count an undated episode that only unaired episodes follow", () => {
    const episodeList = createEpisodeList(createDatedSeason(1, [PAST_DATE, null, TOMORROW]));
    expect(getAiredCodes(episodeList)).toEqual(["S1E1"]);
  });

  test("counts every undated episode of an ended show as aired", () => {
    const episodeList = { hasEnded: true, seasons: [createDatedSeason(1, [PAST_DATE, null])] };
    expect(getAiredCodes(episodeList)).toEqual(["S1E1", "S1E2"]);
  });

  test("excludes specials", () => {
    const episodeList = createEpisodeList(
      createDatedSeason(0, [PAST_DATE]),
      createDatedSeason(1, [PAST_DATE]),
    );
    expect(getAiredCodes(episodeList)).toEqual(["S1E1"]);
  });
});

describe("getUpcomingEpisodes", () => {
  test("orders the episodes of concurrent seasons by air date", () => {
    const episodeList = createEpisodeList(
      createDatedSeason(1, [PAST_DATE, "2027-02-01"]),
      createDatedSeason(2, [TOMORROW, null]),
    );
    expect(getUpcomingEpisodes(episodeList, TODAY).map(formatEpisodeCode)).toEqual([
      "S2E1",
      "S1E2",
    ]);
  });
});
