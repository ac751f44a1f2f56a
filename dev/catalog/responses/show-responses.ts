import type { CalendarDate } from "@/core/dates/calendar-date";

import { type Episode, hasAired, listRegularEpisodes, type Season, type Show } from "../titles";
import { buildCreators } from "./credit-responses";
import type { ResponseBody } from "./response-body";
import { buildTitleDetails, getImagePath } from "./title-responses";

const SEASON_IDS_PER_SHOW = 100;

export function getStillPath(show: Show, episode: Episode, today: CalendarDate): string | null {
  const hasStill = hasAired(episode, today) && !show.missing.includes("backdrop");
  return hasStill ? `/still-tv-${show.id}-${episode.seasonNumber}-${episode.number}.jpg` : null;
}

/** An episode has no runtime, still or votes until it airs. */
export function buildEpisode(show: Show, episode: Episode, today: CalendarDate): ResponseBody {
  const { seasonNumber, number } = episode;
  const isAired = hasAired(episode, today);
  const isFinale = show.seasons.some(
    (season) => season.number > 0 && season.episodes.at(-1) === episode,
  );
  return {
    id: episode.id,
    show_id: show.id,
    season_number: seasonNumber,
    episode_number: number,
    episode_type: isFinale ? "finale" : "standard",
    name: episode.name,
    overview: episode.overview,
    air_date: episode.airDate,
    production_code: "",
    runtime: isAired ? episode.runtimeMinutes : null,
    still_path: getStillPath(show, episode, today),
    vote_average: isAired ? show.voteAverage : 0,
    vote_count: isAired ? Math.ceil(show.voteCount / 50) : 0,
  };
}

function buildSeasonFields(show: Show, season: Season): ResponseBody {
  return {
    season_number: season.number,
    name: season.number === 0 ? "Specials" : `Season ${season.number}`,
    overview: "",
    air_date: season.episodes[0]?.airDate ?? null,
    poster_path: season.episodes.length > 0 ? getImagePath(show, "poster") : null,
  };
}

export function buildSeason(show: Show, season: Season, today: CalendarDate): ResponseBody {
  return {
    ...buildSeasonFields(show, season),
    episodes: season.episodes.map((episode) => ({
      ...buildEpisode(show, episode, today),
      crew: [],
      guest_stars: [],
    })),
  };
}

export function getSeasonId(show: Show, season: Season): number {
  return show.id * SEASON_IDS_PER_SHOW + season.number;
}

export function buildShowDetails(show: Show, today: CalendarDate): ResponseBody {
  const episodes = listRegularEpisodes(show);
  const lastEpisode = episodes.findLast((episode) => hasAired(episode, today));
  const nextEpisode = episodes.find(({ airDate }) => airDate !== null && airDate > today);
  return {
    ...buildTitleDetails(show),
    created_by: buildCreators(show),
    // TMDB leaves this empty for most shows, so a client has to read the episodes' runtimes.
    episode_run_time: [],
    status: show.status,
    in_production: show.status === "Returning Series",
    last_air_date: lastEpisode?.airDate ?? null,
    last_episode_to_air: lastEpisode ? buildEpisode(show, lastEpisode, today) : null,
    next_episode_to_air: nextEpisode ? buildEpisode(show, nextEpisode, today) : null,
    number_of_episodes: episodes.length,
    number_of_seasons: show.seasons.filter((season) => season.number > 0).length,
    seasons: show.seasons.map((season) => ({
      ...buildSeasonFields(show, season),
      id: getSeasonId(show, season),
      episode_count: season.episodes.length,
    })),
  };
}
