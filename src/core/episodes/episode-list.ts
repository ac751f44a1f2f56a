import { sortBy } from "es-toolkit";
import { z } from "zod";

import type { CalendarDate } from "@/core/dates/calendar-date";

import { type Episode, isSpecial, storedEpisodeSchema } from "./episode";

const seasonSchema = z.object({
  season: z.int(),
  /** Ordered by episode number. Empty for an announced season; null if the season failed to load. */
  episodes: z.array(storedEpisodeSchema).nullable(),
});
export type Season = z.infer<typeof seasonSchema>;

export const episodeListSchema = z.object({
  hasEnded: z.boolean(),
  /** Ordered by season number. */
  seasons: z.array(seasonSchema),
});
export type EpisodeList = z.infer<typeof episodeListSchema>;

export const scheduledEpisodeSchema = storedEpisodeSchema.extend({ airDate: z.string() });
type ScheduledEpisode = z.infer<typeof scheduledEpisodeSchema>;

/** Returns every loaded episode in order, specials included. */
export function listEpisodes(episodeList: EpisodeList): Episode[] {
  return episodeList.seasons.flatMap((season) => season.episodes ?? []);
}

export function getRegularSeasons(episodeList: EpisodeList): Season[] {
  return episodeList.seasons.filter((season) => !isSpecial(season));
}

export function listRegularEpisodes(episodeList: EpisodeList): Episode[] {
  return getRegularSeasons(episodeList).flatMap((season) => season.episodes ?? []);
}

/**
 * Returns the regular episodes that have aired by `today`, in order. An undated episode counts as
 * aired only if a later one has aired or the show has ended.
 */
export function getAiredEpisodes(episodeList: EpisodeList, today: CalendarDate): Episode[] {
  const episodes = listRegularEpisodes(episodeList);
  const lastAiredIndex = episodes.findLastIndex(
    ({ airDate }) => airDate !== null && airDate <= today,
  );
  return episodes.filter(({ airDate }, index) =>
    airDate === null ? episodeList.hasEnded || index < lastAiredIndex : airDate <= today,
  );
}

/** Returns the regular episodes that air on or after `today`, earliest first. */
export function getUpcomingEpisodes(
  episodeList: EpisodeList,
  today: CalendarDate,
): ScheduledEpisode[] {
  const episodes = listRegularEpisodes(episodeList).filter(
    (episode): episode is ScheduledEpisode => episode.airDate !== null && episode.airDate >= today,
  );
  return sortBy(episodes, ["airDate"]);
}
