import { range } from "es-toolkit";

import { type CalendarDate, type Timestamp, toCalendarDate } from "@/core/dates/calendar-date";
import type { MediaType } from "@/core/titles/title";

import { TITLE_DEFINITIONS } from "./catalog-data";
import type { ShowDefinition } from "./data-schemas";
import { findGeneratedTitle } from "./generated-titles";
import { offsetDate, resolveDate, resolveMovie, resolveShow, type Title } from "./titles";

const ADDED_SEASON_EPISODE_COUNT = 8;

export interface Catalog {
  getToday: () => CalendarDate;
  /** Returns the titles of the data files. Generated titles are reachable by id only. */
  listTitles: () => Title[];
  findTitle: (mediaType: MediaType, id: number) => Title | undefined;
  /**
   * Appends a season of eight episodes that aired yesterday, replacing any season that has not
   * premiered. Throws a `RangeError` unless `showId` is in the data files.
   */
  addAiredSeason: (showId: number) => void;
  reset: () => void;
}

export function createCatalog(getCurrentTime: () => Timestamp): Catalog {
  const startDate = getToday();
  let definitions = TITLE_DEFINITIONS;
  let titles = resolveTitles();

  function getToday(): CalendarDate {
    return toCalendarDate(getCurrentTime());
  }

  function resolveTitles(): Title[] {
    return definitions.map((definition) =>
      definition.mediaType === "movie"
        ? resolveMovie(definition, startDate)
        : resolveShow(definition, startDate),
    );
  }

  function appendAiredSeason(show: ShowDefinition): ShowDefinition {
    const premieredSeasons = show.seasons.filter((season) => {
      const premiereDate = resolveDate(season.premiereDate, startDate);
      return premiereDate !== null && premiereDate <= getToday();
    });
    const addedSeason = {
      number: (premieredSeasons.at(-1)?.number ?? 0) + 1,
      premiereDate: offsetDate(getToday(), -1),
      premiereEpisodeCount: ADDED_SEASON_EPISODE_COUNT,
      intervalDays: 0,
      episodes: range(ADDED_SEASON_EPISODE_COUNT).map(() => ({})),
    };
    return { ...show, seasons: [...premieredSeasons, addedSeason] };
  }

  return {
    getToday,
    listTitles: () => titles,
    findTitle: (mediaType, id) =>
      titles.find((title) => title.mediaType === mediaType && title.id === id) ??
      findGeneratedTitle(mediaType, id),
    addAiredSeason: (showId) => {
      const show = definitions
        .filter((definition) => definition.mediaType === "tv")
        .find(({ id }) => id === showId);
      if (!show) throw new RangeError(`showId ${showId} matches no show in the data files.`);
      definitions = definitions.map((other) => (other === show ? appendAiredSeason(show) : other));
      titles = resolveTitles();
    },
    reset: () => {
      definitions = TITLE_DEFINITIONS;
      titles = resolveTitles();
    },
  };
}
