import { z } from "zod";

import type { Episode } from "@/core/episodes/episode";
import { type TitleSummary, tmdbIdSchema } from "@/core/titles/title";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { episodeRowSchema, toEpisode } from "./schemas/episode-schemas";
import { createListSchema } from "./schemas/field-schemas";
import { movieRowSchema, showRowSchema, toTitleSummary } from "./schemas/title-schemas";

interface ExternalId {
  source: "imdb" | "tvdb";
  id: string;
}

/** TVDB numbers shows and episodes separately, so one id can match both. */
interface ExternalIdMatches {
  movies: TitleSummary[];
  shows: TitleSummary[];
  episodes: (Episode & { showId: number })[];
}

const episodeMatchSchema = episodeRowSchema
  .extend({ show_id: tmdbIdSchema })
  .transform((row) => ({ ...toEpisode(row), showId: row.show_id }));

const matchesSchema = z
  .object({
    movie_results: createListSchema(movieRowSchema.transform(toTitleSummary)),
    tv_results: createListSchema(showRowSchema.transform(toTitleSummary)),
    tv_episode_results: createListSchema(episodeMatchSchema),
  })
  .transform((body): ExternalIdMatches => ({
    movies: body.movie_results,
    shows: body.tv_results,
    episodes: body.tv_episode_results,
  }));

export function fetchExternalIdMatches(
  client: CatalogClient,
  { source, id }: ExternalId,
  options?: RequestOptions,
): Promise<ExternalIdMatches> {
  const params = { path: { id }, query: { external_source: `${source}_id` as const } };
  return client.request(
    matchesSchema,
    (signal) => client.api.GET("/find/{id}", { params, signal }),
    options,
  );
}
