import { sortBy, uniqBy } from "es-toolkit";
import { z } from "zod";

import type { Offers } from "@/core/offers/offers";
import type { ShowFacts, TitleFacts } from "@/core/titles/title-facts";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { episodeSchema, seasonSummarySchema } from "./schemas/episode-schemas";
import {
  createListSchema,
  optionalMinutesSchema,
  optionalTextSchema,
} from "./schemas/field-schemas";
import { offersSchema } from "./schemas/offer-schemas";
import { movieResponseSchema, showResponseSchema, toTitleSummary } from "./schemas/title-schemas";

/** TMDB appends at most 20 resources to a response, and the offers are one of them. */
export const MAX_SEASONS_PER_REQUEST = 19;

const OFFERS_RESOURCE = "watch/providers";

/** A response has offers for up to 140 regions, so only the region in use is validated. */
const regionsSchema = z
  .object({ results: z.record(z.string(), z.unknown()) })
  .catch({ results: {} });

const movieFactsSchema = movieResponseSchema.extend({
  [OFFERS_RESOURCE]: regionsSchema,
  runtime: optionalMinutesSchema,
});

/** Loose, so that it keeps the appended seasons, whose keys vary. */
const showFactsSchema = z.looseObject({
  ...showResponseSchema.shape,
  [OFFERS_RESOURCE]: regionsSchema,
  status: optionalTextSchema,
  episode_run_time: z.array(optionalMinutesSchema).catch([]),
  seasons: createListSchema(seasonSummarySchema),
});

const seasonEpisodesSchema = z
  .object({ episodes: createListSchema(episodeSchema) })
  .transform(({ episodes }) => uniqBy(sortBy(episodes, ["episode"]), ({ episode }) => episode))
  .nullable()
  .catch(null);

function getSeasonResource(season: number): string {
  return `season/${season}`;
}

function parseOffers(
  { results }: z.infer<typeof regionsSchema>,
  region: string | null,
): Offers | null {
  return region === null ? null : offersSchema.parse(results[region]);
}

/** `region` selects the offers on the device and is not sent. Null requests no offers. */
export async function fetchMovieFacts(
  client: CatalogClient,
  tmdbId: number,
  region: string | null,
  options?: RequestOptions,
): Promise<TitleFacts> {
  const params = {
    path: { id: tmdbId },
    query: { append_to_response: region === null ? "" : OFFERS_RESOURCE },
  };
  const body = await client.request(
    movieFactsSchema,
    (signal) => client.api.GET("/movie/{id}", { params, signal }),
    options,
  );
  return {
    ...toTitleSummary(body),
    runtimeMinutes: body.runtime,
    offers: parseOffers(body[OFFERS_RESOURCE], region),
  };
}

interface ShowFactsRequest {
  tmdbId: number;
  /** Selects the offers on the device, and is not sent. */
  region: string;
  /** At most `MAX_SEASONS_PER_REQUEST` seasons whose episodes to include. */
  seasonNumbers: readonly number[];
}

export async function fetchShowFacts(
  client: CatalogClient,
  { tmdbId, region, seasonNumbers }: ShowFactsRequest,
  options?: RequestOptions,
): Promise<ShowFacts> {
  const resources = [OFFERS_RESOURCE, ...seasonNumbers.map(getSeasonResource)];
  const params = { path: { id: tmdbId }, query: { append_to_response: resources.join(",") } };
  const body = await client.request(
    showFactsSchema,
    (signal) => client.api.GET("/tv/{id}", { params, signal }),
    options,
  );
  return {
    ...toTitleSummary(body),
    runtimeMinutes: body.episode_run_time[0] ?? null,
    offers: parseOffers(body[OFFERS_RESOURCE], region),
    hasEnded: body.status === "Ended" || body.status === "Canceled",
    seasonSummaries: body.seasons,
    seasons: seasonNumbers.map((season) => ({
      season,
      episodes: seasonEpisodesSchema.parse(body[getSeasonResource(season)]),
    })),
  };
}
