import { groupBy, sortBy } from "es-toolkit";

import type { CalendarDate } from "@/core/dates/calendar-date";
import type { LibraryItem } from "@/core/library/library-item";
import type { TitleKey } from "@/core/titles/title";
import type { TitleMetadata } from "@/core/titles/title-metadata";

import type { Episode } from "./episode";
import type { LibraryShow } from "./library-show";

/** A movie's release, or the episodes of one show that air on one date. */
export interface UpcomingRelease {
  item: LibraryItem;
  date: CalendarDate;
  /** Empty for a movie. */
  episodes: Episode[];
}

/** Returns the episodes that air on or after `today`, except those of stopped shows. */
export function getShowReleases(shows: LibraryShow[], today: CalendarDate): UpcomingRelease[] {
  return shows
    .filter(({ item }) => !item.isStopped)
    .flatMap(({ item, progress }) => {
      const episodesByDate = groupBy(progress.upcomingEpisodes, (episode) => episode.airDate);
      return Object.entries(episodesByDate).map(([date, episodes]) => ({ item, date, episodes }));
    })
    .filter(({ date }) => date >= today);
}

/** Returns the Watchlist movies among `items` that are released on or after `today`. */
export function getMovieReleases(
  items: LibraryItem[],
  getMetadata: (titleKey: TitleKey) => Pick<TitleMetadata, "releaseDate"> | null,
  today: CalendarDate,
): UpcomingRelease[] {
  return items
    .filter((item) => item.mediaType === "movie" && item.list === "watchlist")
    .flatMap((item) => {
      const date = getMetadata(item.key)?.releaseDate;
      return date && date >= today ? [{ item, date, episodes: [] }] : [];
    });
}

export function sortReleases(releases: UpcomingRelease[]): UpcomingRelease[] {
  return sortBy(releases, ["date", ({ item }) => item.title]);
}
