import { z } from "zod";

import type { Episode } from "@/core/episodes/episode";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { episodeSchema } from "./schemas/episode-schemas";
import { createListSchema } from "./schemas/field-schemas";

/** TMDB rejects a request that appends more resources. */
export const MAX_SEASONS_PER_REQUEST = 20;

const seasonEpisodesSchema = z
  .object({ episodes: createListSchema(episodeSchema) })
  .transform(({ episodes }) => episodes);

export function fetchSeason(
  client: CatalogClient,
  tmdbId: number,
  season: number,
  options?: RequestOptions,
): Promise<Episode[]> {
  const params = { path: { id: tmdbId, season } };
  return client.request(
    seasonEpisodesSchema,
    (signal) => client.api.GET("/tv/{id}/season/{season}", { params, signal }),
    options,
  );
}

function getSeasonResource(season: number): string {
  return `season/${season}`;
}

/**
 * Loads up to `MAX_SEASONS_PER_REQUEST` seasons in one request, and returns their episodes by
 * season number. A season that the response lacks is absent from the result.
 */
export async function fetchSeasons(
  client: CatalogClient,
  tmdbId: number,
  seasons: readonly number[],
  options?: RequestOptions,
): Promise<Map<number, Episode[]>> {
  if (seasons.length > MAX_SEASONS_PER_REQUEST) {
    throw new RangeError(
      `seasons has ${seasons.length} elements; the maximum is ${MAX_SEASONS_PER_REQUEST}`,
    );
  }
  const params = {
    path: { id: tmdbId },
    query: { append_to_response: seasons.map(getSeasonResource).join(",") },
  };
  const body = await client.request(
    z.record(z.string(), z.unknown()),
    (signal) => client.api.GET("/tv/{id}", { params, signal }),
    options,
  );

  const episodesBySeason = new Map<number, Episode[]>();
  for (const season of seasons) {
    const result = seasonEpisodesSchema.safeParse(body[getSeasonResource(season)]);
    if (result.success) episodesBySeason.set(season, result.data);
  }
  return episodesBySeason;
}
