import { z } from "zod";

import type { Episode } from "@/core/episodes/episode";
import { tmdbIdSchema } from "@/core/titles/title";
import type { SeasonSummary } from "@/core/titles/title-facts";

import { optionalDateSchema, optionalMinutesSchema, optionalTextSchema } from "./field-schemas";

export const episodeRowSchema = z.object({
  id: tmdbIdSchema.nullable().catch(null),
  season_number: z.int().nonnegative(),
  episode_number: z.int().nonnegative(),
  name: optionalTextSchema,
  air_date: optionalDateSchema,
  runtime: optionalMinutesSchema,
  still_path: optionalTextSchema,
});

export function toEpisode(row: z.infer<typeof episodeRowSchema>): Episode {
  return {
    episodeId: row.id,
    season: row.season_number,
    episode: row.episode_number,
    name: row.name ?? `Episode ${row.episode_number}`,
    airDate: row.air_date,
    runtimeMinutes: row.runtime,
    stillPath: row.still_path,
  };
}

export const episodeSchema = episodeRowSchema.transform(toEpisode);

export const seasonSummarySchema = z
  .object({ season_number: z.int().nonnegative(), episode_count: z.int().catch(0) })
  .transform((row): SeasonSummary => ({
    season: row.season_number,
    episodeCount: row.episode_count,
  }));
