import { range } from "es-toolkit";

import type { Episode } from "@/core/episodes/episode";
import type { EpisodeList, Season } from "@/core/episodes/episode-list";
import type { EpisodeMark } from "@/core/records/record";

export const TODAY = "2027-01-08";
export const TOMORROW = "2027-01-09";
export const PAST_DATE = "2020-01-01";

export function createEpisode(
  season: number,
  episode: number,
  overrides: Partial<Episode> = {},
): Episode {
  return {
    season,
    episode,
    episodeId: season * 10_000 + episode,
    name: `Episode ${episode}`,
    airDate: PAST_DATE,
    runtimeMinutes: 45,
    stillPath: null,
    ...overrides,
  };
}

/** Returns a season of `episodeCount` aired episodes, numbered from `firstEpisode`. */
export function createAiredSeason(season: number, episodeCount: number, firstEpisode = 1): Season {
  const numbers = range(firstEpisode, firstEpisode + episodeCount);
  return { season, episodes: numbers.map((episode) => createEpisode(season, episode)) };
}

/** Returns a season with one episode for each of `airDates`. */
export function createDatedSeason(season: number, airDates: (string | null)[]): Season {
  return {
    season,
    episodes: airDates.map((airDate, index) => createEpisode(season, index + 1, { airDate })),
  };
}

export function createEpisodeList(...seasons: Season[]): EpisodeList {
  return { hasEnded: false, seasons };
}

export function createMarks(
  season: number,
  episodes: number[],
  overrides: Partial<EpisodeMark> = {},
): EpisodeMark[] {
  return episodes.map((episode) => ({
    tmdbId: 1,
    season,
    episode,
    episodeId: createEpisode(season, episode).episodeId,
    watchedAt: null,
    modifiedAt: 1,
    ...overrides,
  }));
}
