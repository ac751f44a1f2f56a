import { type EpisodeRef, formatEpisodeCode, isSpecial } from "@/core/episodes/episode";
import type { ShowProgress, ShowStatus } from "@/core/episodes/show-progress";

import { formatCount, joinLabel, joinMetadata } from "./format-text";
import { SHOW_STATUS_LABELS } from "./labels";

export function getStatusLabel(status: ShowStatus, isStopped: boolean): string | null {
  if (isStopped) return SHOW_STATUS_LABELS.stopped;
  return status === "none" ? null : SHOW_STATUS_LABELS[status];
}

export function formatSeasonName(season: number): string {
  return isSpecial({ season }) ? "Specials" : `Season ${season}`;
}

/** Returns "14/20", or "14 watched" while the total is unknown. */
export function formatProgressCount({ watchedCount, totalAired }: ShowProgress): string {
  return totalAired === null ? `${watchedCount} watched` : `${watchedCount}/${totalAired}`;
}

/** Returns "S2E4 · 14/20", where S2E4 is the next episode. */
export function formatProgress(progress: ShowProgress): string {
  const { nextEpisode } = progress;
  return joinMetadata(nextEpisode && formatEpisodeCode(nextEpisode), formatProgressCount(progress));
}

/** Returns "season 2 episode 4" for VoiceOver, which would spell out "S2E4". */
export function describeEpisode({ season, episode }: EpisodeRef): string {
  return `season ${season} episode ${episode}`;
}

/** Returns "14 of 20 episodes watched" for VoiceOver. */
export function describeWatchedCount(watchedCount: number, totalCount: number | null): string {
  return totalCount === null
    ? `${formatCount(watchedCount, "episode")} watched`
    : `${watchedCount} of ${formatCount(totalCount, "episode")} watched`;
}

/** Returns the status, count and next episode for VoiceOver, or null for a show without marks. */
export function describeProgress(progress: ShowProgress, isStopped: boolean): string | null {
  const { status, watchedCount, totalAired, nextEpisode } = progress;
  if (status === "none") return null;
  return joinLabel(
    getStatusLabel(status, isStopped),
    describeWatchedCount(watchedCount, totalAired),
    nextEpisode && `next ${describeEpisode(nextEpisode)}`,
  );
}
