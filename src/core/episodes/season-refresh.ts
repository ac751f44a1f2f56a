import { isSameQuarter } from "date-fns/isSameQuarter";
import { range, sortBy } from "es-toolkit";

import { type Timestamp, toCalendarDate } from "@/core/dates/calendar-date";
import { DAY_MS } from "@/core/dates/durations";
import type { SeasonSummary } from "@/core/titles/title-facts";

import { type Episode, SPECIALS_SEASON } from "./episode";
import type { Season } from "./episode-list";

/** TMDB's editors still correct names, dates and runtimes for this long after an episode airs. */
const CORRECTION_PERIOD_MS = 30 * DAY_MS;

/** Every request includes the latest stored season and the one after it. */
const MIN_LATEST_SEASON_COUNT = 2;

/**
 * Returns the stored seasons that a refresh at `now` may skip. The first refresh of each quarter
 * skips none, which keeps finished seasons within TMDB's caching limit of six months.
 */
export function getReusableSeasons(
  storedSeasons: Season[],
  fetchedAt: Timestamp,
  now: Timestamp,
): Season[] {
  return isSameQuarter(fetchedAt, now) ? storedSeasons : [];
}

/**
 * Returns at most `maxCount` season numbers to request before the show's current seasons are known:
 * earlier seasons that were not final at `fetchedAt`, the latest stored season, and the numbers that
 * follow it. TMDB omits seasons that do not exist, so a new season needs no second request.
 */
export function getSeasonsToRequest(
  storedSeasons: Season[],
  fetchedAt: Timestamp,
  maxCount: number,
): number[] {
  const cutoffDate = toCalendarDate(fetchedAt - CORRECTION_PERIOD_MS);
  const isFinal = ({ airDate }: Episode): boolean => airDate !== null && airDate < cutoffDate;
  const changeableSeasons = storedSeasons
    .slice(0, -1)
    .filter(({ episodes }) => !episodes?.length || !episodes.every(isFinal))
    .map(({ season }) => season)
    .slice(MIN_LATEST_SEASON_COUNT - maxCount);

  const latestSeason = storedSeasons.at(-1)?.season ?? SPECIALS_SEASON;
  const remainingCount = maxCount - changeableSeasons.length;
  return [...changeableSeasons, ...range(latestSeason, latestSeason + remainingCount)];
}

/** Returns null unless the season has at least one episode. */
function findEpisodes(seasons: Season[], seasonNumber: number): Episode[] | null {
  const episodes = seasons.find(({ season }) => season === seasonNumber)?.episodes;
  return episodes?.length ? episodes : null;
}

/** Returns the numbers of the seasons whose episode count differs from the stored one. */
export function getResizedSeasons(storedSeasons: Season[], summaries: SeasonSummary[]): number[] {
  return summaries
    .filter(
      ({ season, episodeCount }) =>
        episodeCount !== (findEpisodes(storedSeasons, season)?.length ?? 0),
    )
    .map(({ season }) => season);
}

/** Returns the seasons in `summaries`, each with its fetched episodes or else its stored ones. */
export function mergeSeasons(
  storedSeasons: Season[],
  fetchedSeasons: Season[],
  summaries: SeasonSummary[],
): Season[] {
  return sortBy(summaries, ["season"]).map(({ season, episodeCount }) => {
    if (episodeCount === 0) return { season, episodes: [] };
    const episodes = findEpisodes(fetchedSeasons, season) ?? findEpisodes(storedSeasons, season);
    return { season, episodes };
  });
}
