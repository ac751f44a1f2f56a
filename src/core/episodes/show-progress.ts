import { z } from "zod";

import { watchTimeSchema } from "@/core/dates/watch-time";

import { episodeRefSchema, storedEpisodeSchema } from "./episode";
import { scheduledEpisodeSchema } from "./episode-list";

export const showProgressSchema = z.object({
  status: z.enum(["none", "watching", "caughtUp"]),
  watchedCount: z.int(),
  /** Null until every regular season has loaded. */
  totalAired: z.int().nullable(),
  nextEpisode: storedEpisodeSchema.nullable(),
  /** The date on which this value expires, because another episode airs. */
  nextAirDate: z.string().nullable(),
  /** Unmarked episodes that air today or later. */
  upcomingEpisodes: z.array(scheduledEpisodeSchema),
  /** The number of the first season after those that have started to air. */
  announcedSeason: z.int().nullable(),
  hasEnded: z.boolean(),
  knownSeasonCount: z.int(),
  /** The latest watch time. A mark without one counts from when it was written. */
  lastActivityAt: z.number().nullable(),
  /** The highest marked episode. */
  lastWatchedEpisode: episodeRefSchema.extend({ watchedAt: watchTimeSchema.nullable() }).nullable(),
});

/** Everything that a list shows about a show, so that it reads neither marks nor episodes. */
export type ShowProgress = z.infer<typeof showProgressSchema>;

export type ShowStatus = ShowProgress["status"];

/** Returns the season that the user is in or waiting for. */
export function getCurrentSeason(progress: ShowProgress): number {
  const episode =
    progress.nextEpisode ?? progress.upcomingEpisodes[0] ?? progress.lastWatchedEpisode;
  return episode?.season ?? 1;
}
