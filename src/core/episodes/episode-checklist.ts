import { partition } from "es-toolkit";

import type { CalendarDate } from "@/core/dates/calendar-date";
import type { EpisodeMark } from "@/core/records/record";

import { compareEpisodes, type Episode, type EpisodeRef, isSpecial } from "./episode";
import { type EpisodeList, getAiredEpisodes } from "./episode-list";
import { createMarkedPredicate, resolveMarks } from "./marked-episodes";

export interface ChecklistEntry {
  episode: Episode;
  isAired: boolean;
  isMarked: boolean;
}

export interface SeasonChecklist {
  season: number;
  /** Null if the season failed to load. */
  entries: ChecklistEntry[] | null;
  airedCount: number;
  /** Counts aired episodes only, so it never exceeds `airedCount`. */
  watchedCount: number;
}

/** Returns the state of every season and episode on `today`, with the specials last. */
export function createChecklist(
  episodeList: EpisodeList,
  marks: readonly EpisodeMark[],
  today: CalendarDate,
): SeasonChecklist[] {
  const isMarked = createMarkedPredicate(resolveMarks(episodeList, marks));
  const airedEpisodes = new Set(getAiredEpisodes(episodeList, today));

  const createEntry = (episode: Episode): ChecklistEntry => ({
    episode,
    isAired: isSpecial(episode) ? (episode.airDate ?? today) <= today : airedEpisodes.has(episode),
    isMarked: isMarked(episode),
  });

  const [specials, regularSeasons] = partition(episodeList.seasons, isSpecial);
  return [...regularSeasons, ...specials].map(({ season, episodes }) => {
    const entries = episodes?.map(createEntry) ?? null;
    const airedEntries = entries?.filter((entry) => entry.isAired) ?? [];
    const watchedCount = airedEntries.filter((entry) => entry.isMarked).length;
    return { season, entries, airedCount: airedEntries.length, watchedCount };
  });
}

/** Returns the episodes that a bulk action on `seasons` marks: aired, regular and unmarked. */
export function getUnwatchedEpisodes(seasons: SeasonChecklist[]): Episode[] {
  return seasons
    .filter((season) => !isSpecial(season))
    .flatMap((season) => season.entries ?? [])
    .filter((entry) => entry.isAired && !entry.isMarked)
    .map((entry) => entry.episode);
}

export function getMarkedEpisodes({ entries }: SeasonChecklist): Episode[] {
  return (entries ?? []).filter((entry) => entry.isMarked).map((entry) => entry.episode);
}

/** Returns the episodes that auto-complete offers with `episode`. None precedes a special. */
export function getEarlierEpisodes(seasons: SeasonChecklist[], episode: EpisodeRef): Episode[] {
  return getUnwatchedEpisodes(seasons).filter((other) => compareEpisodes(other, episode) < 0);
}
