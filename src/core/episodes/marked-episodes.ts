import { keyBy, once } from "es-toolkit";

import type { EpisodeMark } from "@/core/records/record";

import { compareEpisodes, type Episode, formatEpisodeCode } from "./episode";
import { type EpisodeList, listEpisodes } from "./episode-list";

export interface ResolvedMark {
  mark: EpisodeMark;
  /** Null if the episode's season is not loaded or TMDB has removed the episode. */
  episode: Episode | null;
}

/**
 * Pairs each mark with its episode. TMDB renumbers episodes, so `episodeId` decides; the season and
 * episode numbers apply to a mark whose id is null or no longer in `episodeList`.
 */
export function resolveMarks(
  episodeList: EpisodeList | null,
  marks: readonly EpisodeMark[],
): ResolvedMark[] {
  const episodes = episodeList ? listEpisodes(episodeList) : [];
  const episodesById = new Map<number | null, Episode>();
  for (const episode of episodes) {
    if (episode.episodeId !== null) episodesById.set(episode.episodeId, episode);
  }
  const getEpisodesByCode = once(() => keyBy(episodes, formatEpisodeCode));

  return marks.map((mark) => ({
    mark,
    episode:
      episodesById.get(mark.episodeId) ?? getEpisodesByCode()[formatEpisodeCode(mark)] ?? null,
  }));
}

/** Returns a predicate for the episode objects of the list that the marks were resolved against. */
export function createMarkedPredicate(
  resolvedMarks: ResolvedMark[],
): (episode: Episode) => boolean {
  const markedEpisodes = new Set(resolvedMarks.map(({ episode }) => episode));
  return (episode) => markedEpisodes.has(episode);
}

export function isRenumbered({ mark, episode }: ResolvedMark): boolean {
  return episode !== null && compareEpisodes(mark, episode) !== 0;
}

/** Returns the mark with the numbers that its episode has now. */
export function renumberMark({ mark, episode }: ResolvedMark): EpisodeMark {
  if (!episode || compareEpisodes(mark, episode) === 0) return mark;
  return { ...mark, season: episode.season, episode: episode.episode };
}
