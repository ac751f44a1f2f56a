import type { Timestamp } from "@/core/dates/calendar-date";
import { DAY_MS, getAgeMs } from "@/core/dates/durations";
import type { ShowProgress } from "@/core/episodes/show-progress";
import type { LibraryItem } from "@/core/library/library-item";

import type { TitleMetadata } from "./title-metadata";

const ENDED_SHOW_MAX_AGE_MS = 30 * DAY_MS;
/** TMDB allows its content to be cached for six months. */
const WATCHED_MOVIE_MAX_AGE_MS = 150 * DAY_MS;

export interface RefreshCandidate {
  item: LibraryItem;
  metadata: TitleMetadata | null;
  /** Null for a movie. */
  progress: Pick<ShowProgress, "status" | "hasEnded" | "totalAired"> | null;
}

function isStillToWatch({ item, progress }: RefreshCandidate): boolean {
  if (item.list === "watchlist") return true;
  if (!progress || item.isStopped) return false;
  return progress.status === "watching" || !progress.hasEnded;
}

function getMaxAgeMs({ item, progress }: RefreshCandidate): number {
  if (!progress) return item.list === "watchlist" ? DAY_MS : WATCHED_MOVIE_MAX_AGE_MS;
  const isComplete = progress.totalAired !== null;
  return isComplete && (progress.hasEnded || item.isStopped) ? ENDED_SHOW_MAX_AGE_MS : DAY_MS;
}

function isRefreshDue(candidate: RefreshCandidate, region: string, now: Timestamp): boolean {
  const { metadata } = candidate;
  if (!metadata) return true;
  if (isStillToWatch(candidate) && metadata.streaming?.region !== region) return true;
  return getAgeMs(metadata.fetchedAt, now) >= getMaxAgeMs(candidate);
}

/** Missing episode lists come first, because a show's progress is unknown without one. */
function getPriority(candidate: RefreshCandidate): number {
  const isShow = candidate.progress !== null;
  const isMissing = candidate.metadata === null;
  if (isShow && isMissing) return 4;
  if (!isStillToWatch(candidate)) return 0;
  if (isMissing) return 3;
  return isShow ? 2 : 1;
}

/** Returns the items whose metadata is missing or outdated, most useful first. */
export function getItemsToRefresh(
  candidates: RefreshCandidate[],
  region: string,
  now: Timestamp,
): LibraryItem[] {
  return candidates
    .filter((candidate) => isRefreshDue(candidate, region, now))
    .map((candidate) => ({ item: candidate.item, priority: getPriority(candidate) }))
    .sort(
      (first, second) =>
        second.priority - first.priority || second.item.listChangedAt - first.item.listChangedAt,
    )
    .map(({ item }) => item);
}
