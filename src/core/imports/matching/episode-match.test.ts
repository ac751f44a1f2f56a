import { formatEpisodeCode } from "@/core/episodes/episode";
import type { SourceEpisode } from "@/core/imports/import-row";

import { getSourceEpisodeKey, matchEpisodes } from "./episode-match";

const CATALOG_EPISODES = [1, 2, 3, 4].map((episode) => ({
  season: 1,
  episode,
  episodeId: 100 + episode,
}));

async function matchCodes(
  sources: SourceEpisode[],
  episodeIdsByTvdbId: Record<number, number> = {},
): Promise<(string | undefined)[]> {
  const matches = await matchEpisodes(sources, CATALOG_EPISODES, (tvdbId) =>
    Promise.resolve(episodeIdsByTvdbId[tvdbId] ?? null),
  );
  return sources.map((source) => {
    const match = matches.get(getSourceEpisodeKey(source));
    return match && formatEpisodeCode(match);
  });
}

test("prefers the TMDB id to the numbers", async () => {
  expect(await matchCodes([{ season: 1, episode: 1, tmdbId: 103 }])).toEqual(["S1E3"]);
});

test("resolves a season that TMDB lacks by episode id", async () => {
  const sources = [
    { season: 2, episode: 1, tvdbId: 7 },
    { season: 2, episode: 2, tvdbId: 8 },
  ];
  expect(await matchCodes(sources, { 7: 103, 8: 104 })).toEqual(["S1E3", "S1E4"]);
});

test("resolves shifted numbers by episode id, although each number exists", async () => {
  const sources = [
    { season: 1, episode: 2, tvdbId: 7 },
    { season: 1, episode: 3, tvdbId: 8 },
  ];
  expect(await matchCodes(sources, { 7: 101, 8: 102 })).toEqual(["S1E1", "S1E2"]);
});

test("uses the numbers if TMDB knows none of the TVDB ids", async () => {
  expect(await matchCodes([{ season: 1, episode: 2, tvdbId: 7 }])).toEqual(["S1E2"]);
});

test("does not use the numbers in a season that is numbered differently", async () => {
  const sources = [
    { season: 1, episode: 1, tvdbId: 7 },
    { season: 1, episode: 3, tvdbId: 8 },
  ];
  expect(await matchCodes(sources, { 8: 102 })).toEqual([undefined, "S1E2"]);
});

test("matches no episode that does not exist", async () => {
  expect(await matchCodes([{ season: 1, episode: 5 }])).toEqual([undefined]);
});

test("makes one look-up for a season that is numbered alike", async () => {
  const findEpisodeId = jest.fn((tvdbId: number) => Promise.resolve(100 + tvdbId));
  const sources = [1, 2, 3, 4].map((episode) => ({ season: 1, episode, tvdbId: episode }));
  await matchEpisodes(sources, CATALOG_EPISODES, findEpisodeId);
  expect(findEpisodeId).toHaveBeenCalledTimes(1);
});

test("matches by number in a season whose catalog episodes have no ids", async () => {
  const source = { season: 1, episode: 2, tvdbId: 7 };
  const catalogEpisodes = CATALOG_EPISODES.map((episode) => ({ ...episode, episodeId: null }));
  const matches = await matchEpisodes([source], catalogEpisodes, () => Promise.resolve(null));
  expect([...matches.values()]).toEqual([{ season: 1, episode: 2, episodeId: null }]);
});
