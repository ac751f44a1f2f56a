import { addDays } from "date-fns/addDays";
import { sumBy } from "es-toolkit";

import { type CalendarDate, toCalendarDate, toLocalNoon } from "@/core/dates/calendar-date";

import type {
  DateDefinition,
  MovieDefinition,
  SeasonDefinition,
  ShowDefinition,
} from "./data-schemas";

const EPISODE_IDS_PER_SHOW = 2000;

export interface Episode {
  id: number;
  seasonNumber: number;
  number: number;
  name: string;
  overview: string;
  airDate: CalendarDate | null;
  runtimeMinutes: number;
  imdbId?: string;
  tvdbId?: number;
}

export interface Season {
  number: number;
  episodes: Episode[];
}

export interface Movie extends Omit<MovieDefinition, "releaseDate"> {
  releaseDate: CalendarDate | null;
}

export interface Show extends Omit<ShowDefinition, "seasons"> {
  releaseDate: CalendarDate | null;
  seasons: Season[];
}

/** A definition whose dates are absolute and whose seasons list every episode. */
export type Title = Movie | Show;

export function offsetDate(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalNoon(date), dayCount).getTime());
}

export function isReleased(title: Title, today: CalendarDate): boolean {
  return title.releaseDate !== null && title.releaseDate <= today;
}

export function hasAired(episode: Episode, today: CalendarDate): boolean {
  return episode.airDate !== null && episode.airDate <= today;
}

/** Returns the episodes of every season but the specials, including those that have not aired. */
export function listRegularEpisodes(show: Show): Episode[] {
  return show.seasons.filter((season) => season.number > 0).flatMap((season) => season.episodes);
}

export function resolveDate(
  date: DateDefinition | null,
  startDate: CalendarDate,
): CalendarDate | null {
  if (date === null || typeof date === "string") return date;
  return offsetDate(startDate, date.daysFromStart);
}

function countEpisodes(seasons: SeasonDefinition[]): number {
  return sumBy(seasons, (season) => season.episodes.length);
}

function resolveSeason(
  show: ShowDefinition,
  season: SeasonDefinition,
  startDate: CalendarDate,
): Season {
  const premiereDate = resolveDate(season.premiereDate, startDate);
  const earlierSeasons = show.seasons.filter(({ number }) => number < season.number);
  const firstId = show.id * EPISODE_IDS_PER_SHOW + countEpisodes(earlierSeasons);
  const firstNumber = show.hasContinuousNumbering
    ? countEpisodes(earlierSeasons.filter(({ number }) => number > 0)) + 1
    : 1;

  const episodes = season.episodes.map((episode, index) => {
    const intervalCount = Math.max(0, index + 1 - season.premiereEpisodeCount);
    return {
      id: firstId + index,
      seasonNumber: season.number,
      number: firstNumber + index,
      name: `Episode ${firstNumber + index}`,
      overview: "",
      airDate: premiereDate && offsetDate(premiereDate, intervalCount * season.intervalDays),
      runtimeMinutes: show.runtimeMinutes,
      ...episode,
    };
  });
  return { number: season.number, episodes };
}

export function resolveShow(show: ShowDefinition, startDate: CalendarDate): Show {
  const seasons = show.seasons.map((season) => resolveSeason(show, season, startDate));
  const firstEpisode = seasons.find((season) => season.number === 1)?.episodes[0];
  return { ...show, seasons, releaseDate: firstEpisode?.airDate ?? null };
}

export function resolveMovie(movie: MovieDefinition, startDate: CalendarDate): Movie {
  return { ...movie, releaseDate: resolveDate(movie.releaseDate, startDate) };
}
