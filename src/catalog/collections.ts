import type { UseQueryOptions } from "@tanstack/react-query";

import type { Collection } from "@/core/titles/collection";
import { sortByReleaseDate } from "@/core/titles/release-order";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { collectionRowSchema, toCollectionSummary } from "./schemas/collection-schemas";
import { createListSchema, optionalTextSchema } from "./schemas/field-schemas";
import { movieRowSchema, toTitleSummary } from "./schemas/title-schemas";

/** The collections on Home, in display order. */
export const FEATURED_COLLECTION_IDS: readonly number[] = [
  263, // The Dark Knight
  10, // Star Wars
  8091, // Alien
  230, // The Godfather
  2344, // The Matrix
  264, // Back to the Future
];

const collectionSchema = collectionRowSchema
  .extend({
    overview: optionalTextSchema,
    parts: createListSchema(movieRowSchema.transform(toTitleSummary)),
  })
  .transform((body): Collection => ({
    ...toCollectionSummary(body),
    overview: body.overview,
    titles: sortByReleaseDate(body.parts, "ascending"),
  }));

function fetchCollection(
  client: CatalogClient,
  collectionId: number,
  options?: RequestOptions,
): Promise<Collection> {
  const params = { path: { id: collectionId } };
  return client.request(
    collectionSchema,
    (signal) => client.api.GET("/collection/{id}", { params, signal }),
    options,
  );
}

export function getCollectionQueryOptions(
  client: CatalogClient,
  collectionId: number,
): UseQueryOptions<Collection> {
  return {
    queryKey: ["collection", collectionId],
    queryFn: ({ signal }) => fetchCollection(client, collectionId, { signal }),
  };
}
