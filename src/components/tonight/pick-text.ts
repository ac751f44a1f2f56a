import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { startOfDay } from "date-fns/startOfDay";

import type { Timestamp } from "@/core/dates/calendar-date";
import { MINUTE_MS } from "@/core/dates/durations";
import { getWatchTimestamp } from "@/core/dates/watch-time";
import { formatEpisodeCode } from "@/core/episodes/episode";
import type { Availability } from "@/core/recommendations/my-services";
import { formatReason } from "@/core/recommendations/reasons";
import type { TonightCandidate } from "@/core/recommendations/tonight-candidates";
import { formatTime } from "@/lib/format-date";
import { formatRuntime, joinMetadata } from "@/lib/format-text";

/** Returns "today", "yesterday", "3 days ago" or "2 months ago". */
function formatDaysAgo(time: Timestamp, now: Timestamp): string {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount <= 0) return "today";
  if (dayCount === 1) return "yesterday";
  return formatDistanceStrict(startOfDay(time), startOfDay(now), { addSuffix: true });
}

/** Returns "S2E4 · 50m · Ends 10:16 pm" for a pick that starts at `now`. */
export function formatPickTiming(
  { episode, runtimeMinutes }: TonightCandidate,
  now: Timestamp,
): string {
  const episodeCode = episode && formatEpisodeCode(episode);
  if (runtimeMinutes === null) return joinMetadata(episodeCode, "Length unknown");
  const endTime = formatTime(now + runtimeMinutes * MINUTE_MS);
  return joinMetadata(episodeCode, formatRuntime(runtimeMinutes), `Ends\u00a0${endTime}`);
}

export function formatAvailability(availability: Availability): string {
  if ("provider" in availability) return `On ${availability.provider.name}`;
  return availability.kind === "unknown" ? "Availability unknown" : "Not streaming";
}

export function formatPickReason(
  { item, progress, affinity }: TonightCandidate,
  now: Timestamp,
): string {
  if (progress?.lastWatchedEpisode) {
    const { watchedAt } = progress.lastWatchedEpisode;
    const sentence = `You watched ${formatEpisodeCode(progress.lastWatchedEpisode)}`;
    return watchedAt === null
      ? sentence
      : `${sentence} ${formatDaysAgo(getWatchTimestamp(watchedAt), now)}`;
  }
  if (affinity && affinity.score > 0) return formatReason(affinity.seedItem);
  return `Added to your Watchlist ${formatDaysAgo(item.listChangedAt, now)}`;
}
