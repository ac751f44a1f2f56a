import type { UseQueryOptions } from "@tanstack/react-query";
import { z } from "zod";

import { getDirectors, mergeCredits } from "@/core/credits/credits";
import { getTitleKey, type TitleRef } from "@/core/titles/title";
import type { TitleDetail } from "@/core/titles/title-detail";
import { selectTrailers, type Video } from "@/core/titles/trailers";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { collectionRowSchema, toCollectionSummary } from "./schemas/collection-schemas";
import {
  aggregateCreditsSchema,
  movieCreditsSchema,
  personRowSchema,
  toPersonSummary,
} from "./schemas/credit-schemas";
import { seasonSummarySchema } from "./schemas/episode-schemas";
import {
  createListSchema,
  createResultsSchema,
  optionalMinutesSchema,
  optionalTextSchema,
} from "./schemas/field-schemas";
import { offersSchema } from "./schemas/offer-schemas";
import {
  movieResponseSchema,
  showResponseSchema,
  titleResultsSchema,
  toTitleSummary,
} from "./schemas/title-schemas";

const videoSchema = z
  .object({
    name: z.string(),
    site: z.enum(["YouTube", "Vimeo"]),
    key: z.string().min(1),
    type: z.string(),
    official: z.boolean().catch(false),
  })
  .transform(({ official, ...fields }): Video => ({ ...fields, isOfficial: official }));

const commonSchema = z.object({
  tagline: optionalTextSchema,
  overview: optionalTextSchema,
  videos: createResultsSchema(videoSchema).catch([]),
  recommendations: titleResultsSchema.catch([]),
  "watch/providers": z
    .object({ results: z.record(z.string(), offersSchema) })
    .catch({ results: {} }),
});

function toCommonDetail(
  body: z.infer<typeof commonSchema>,
): Pick<TitleDetail, "tagline" | "overview" | "trailers" | "recommendations" | "offersByRegion"> {
  return {
    tagline: body.tagline,
    overview: body.overview,
    trailers: selectTrailers(body.videos),
    recommendations: body.recommendations,
    offersByRegion: body["watch/providers"].results,
  };
}

const movieDetailSchema = movieResponseSchema
  .extend({
    ...commonSchema.shape,
    runtime: optionalMinutesSchema,
    belongs_to_collection: collectionRowSchema
      .transform(toCollectionSummary)
      .nullable()
      .catch(null),
    credits: movieCreditsSchema,
  })
  .transform((body): TitleDetail => ({
    ...toTitleSummary(body),
    ...toCommonDetail(body),
    runtimeMinutes: body.runtime,
    collection: body.belongs_to_collection,
    seasonCount: null,
    creators: getDirectors(body.credits.crew),
    credits: mergeCredits(body.credits.cast, body.credits.crew),
  }));

const showDetailSchema = showResponseSchema
  .extend({
    ...commonSchema.shape,
    seasons: createListSchema(seasonSummarySchema).catch([]),
    created_by: createListSchema(personRowSchema.transform(toPersonSummary)).catch([]),
    aggregate_credits: aggregateCreditsSchema,
  })
  .transform((body): TitleDetail => {
    const { cast, crew } = body.aggregate_credits;
    const creatorCredits = body.created_by.map((person) => ({ person, role: "Creator" }));
    const seasons = body.seasons.filter(
      ({ season, episodeCount }) => season > 0 && episodeCount > 0,
    );
    return {
      ...toTitleSummary(body),
      ...toCommonDetail(body),
      runtimeMinutes: null,
      collection: null,
      seasonCount: seasons.length > 0 ? seasons.length : null,
      creators: body.created_by,
      credits: mergeCredits(cast, [...creatorCredits, ...crew]),
    };
  });

const DETAIL_REQUESTS = {
  movie: { schema: movieDetailSchema, creditsResource: "credits" },
  // A show's `credits` covers its latest season only.
  tv: { schema: showDetailSchema, creditsResource: "aggregate_credits" },
};

/** Loads everything that Title Detail shows, in one request. */
function fetchTitleDetail(
  client: CatalogClient,
  { mediaType, tmdbId }: TitleRef,
  options?: RequestOptions,
): Promise<TitleDetail> {
  const { schema, creditsResource } = DETAIL_REQUESTS[mediaType];
  const params = {
    path: { id: tmdbId },
    query: { append_to_response: `${creditsResource},videos,recommendations,watch/providers` },
  };
  return client.request(
    schema,
    (signal) => client.api.GET(`/${mediaType}/{id}`, { params, signal }),
    options,
  );
}

export function getTitleDetailQueryOptions(
  client: CatalogClient,
  titleRef: TitleRef,
): UseQueryOptions<TitleDetail> {
  return {
    queryKey: ["titleDetail", getTitleKey(titleRef)],
    queryFn: ({ signal }) => fetchTitleDetail(client, titleRef, { signal }),
  };
}
