import type { CalendarDate } from "@/core/dates/calendar-date";
import type { Episode } from "@/core/episodes/episode";
import type { ShowProgress } from "@/core/episodes/show-progress";
import type { LibraryItem } from "@/core/library/library-item";
import type { MediaType, TitleKey } from "@/core/titles/title";
import type { TitleMetadata } from "@/core/titles/title-metadata";

import { type Affinity, getAffinities } from "./affinity";
import type { RecommendationCache } from "./recommendation";
import type { TasteProfile } from "./taste-profile";

/** A released Watchlist movie, or the next aired episode of a show. */
export interface TonightCandidate {
  item: LibraryItem;
  mediaType: MediaType;
  genreIds: number[];
  runtimeMinutes: number | null;
  metadata: TitleMetadata | null;
  episode: Episode | null;
  /** Null unless the user has started the show. */
  progress: ShowProgress | null;
  /** How strongly the watched titles point to this one. */
  affinity: Affinity | undefined;
}

export interface TonightSources {
  lists: RecommendationCache["lists"];
  showProgressById: ReadonlyMap<number, ShowProgress>;
  findMetadata: (titleKey: TitleKey) => TitleMetadata | null;
  today: CalendarDate;
}

/** Until its release date has loaded, only a movie of an earlier year is known to be released. */
function isReleased(item: LibraryItem, { findMetadata, today }: TonightSources): boolean {
  const releaseDate = findMetadata(item.key)?.releaseDate;
  if (releaseDate) return releaseDate <= today;
  return item.releaseYear !== null && `${item.releaseYear}-12-31` <= today;
}

function canWatchTonight(item: LibraryItem, sources: TonightSources): boolean {
  if (item.mediaType === "movie") return item.list === "watchlist" && isReleased(item, sources);
  const progress = sources.showProgressById.get(item.tmdbId);
  if (item.isStopped || !progress?.nextEpisode) return false;
  return item.list === "watchlist" || progress.status === "watching";
}

function createCandidate(
  item: LibraryItem,
  affinity: Affinity | undefined,
  sources: TonightSources,
): TonightCandidate {
  const metadata = sources.findMetadata(item.key);
  const progress = item.mediaType === "tv" ? sources.showProgressById.get(item.tmdbId) : undefined;
  const episode = progress?.nextEpisode ?? null;
  return {
    item,
    mediaType: item.mediaType,
    genreIds: metadata?.genreIds ?? [],
    runtimeMinutes: episode?.runtimeMinutes ?? metadata?.runtimeMinutes ?? null,
    metadata,
    episode,
    progress: progress?.status === "watching" ? progress : null,
    affinity,
  };
}

function compareCandidates(a: TonightCandidate, b: TonightCandidate): number {
  return (
    (b.progress?.lastActivityAt ?? 0) - (a.progress?.lastActivityAt ?? 0) ||
    (b.affinity?.score ?? 0) - (a.affinity?.score ?? 0) ||
    (b.item.voteAverage ?? 0) - (a.item.voteAverage ?? 0)
  );
}

/**
 * Returns started shows by latest activity, then the Watchlist by its affinity with the watched
 * titles and by community rating. No filter affects this order, so a filter never ranks again.
 */
export function rankTonightCandidates(
  profile: TasteProfile,
  sources: TonightSources,
): TonightCandidate[] {
  const watchedSeeds = profile.seeds.filter(({ item }) => item.list === "watched");
  const affinities = getAffinities(watchedSeeds, sources.lists);
  return profile.seeds
    .filter(({ item }) => canWatchTonight(item, sources))
    .map(({ item }) => createCandidate(item, affinities.get(item.key), sources))
    .sort(compareCandidates);
}
