import { z } from "zod";

import type { TitleRef } from "@/core/titles/title";
import type { TitleFacts } from "@/core/titles/title-facts";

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

/** A response has offers for up to 140 regions, so only the requested region is validated. */
interface FactsResponse {
  facts: Omit<TitleFacts, "offers">;
  unvalidatedOffers: Record<string, unknown>;
}

const offerFields = {
  "watch/providers": z
    .object({ results: z.record(z.string(), z.unknown()) })
    .catch({ results: {} }),
};

const movieFactsSchema = movieResponseSchema
  .extend({ ...offerFields, runtime: optionalMinutesSchema })
  .transform((body): FactsResponse => ({
    facts: { ...toTitleSummary(body), runtimeMinutes: body.runtime, show: null },
    unvalidatedOffers: body["watch/providers"].results,
  }));

const showFactsSchema = showResponseSchema
  .extend({
    ...offerFields,
    status: optionalTextSchema,
    episode_run_time: z.array(optionalMinutesSchema).catch([]),
    seasons: createListSchema(seasonSummarySchema),
    last_episode_to_air: episodeSchema.nullable().catch(null),
    next_episode_to_air: episodeSchema.nullable().catch(null),
  })
  .transform((body): FactsResponse => ({
    facts: {
      ...toTitleSummary(body),
      runtimeMinutes: body.episode_run_time[0] ?? null,
      show: {
        hasEnded: body.status === "Ended" || body.status === "Canceled",
        seasons: body.seasons,
        lastEpisode: body.last_episode_to_air,
        nextEpisode: body.next_episode_to_air,
      },
    },
    unvalidatedOffers: body["watch/providers"].results,
  }));

/** Loads a title without its credits. `region` selects the offers and is not sent. */
export async function fetchTitleFacts(
  client: CatalogClient,
  { mediaType, tmdbId }: TitleRef,
  region: string,
  options?: RequestOptions,
): Promise<TitleFacts> {
  const params = { path: { id: tmdbId }, query: { append_to_response: "watch/providers" } };
  const { facts, unvalidatedOffers } = await client.request(
    mediaType === "movie" ? movieFactsSchema : showFactsSchema,
    (signal) => client.api.GET(`/${mediaType}/{id}`, { params, signal }),
    options,
  );
  return { ...facts, offers: offersSchema.parse(unvalidatedOffers[region]) };
}
