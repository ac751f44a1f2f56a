import type { TitleRef, TitleSummary } from "@/core/titles/title";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { titleResultsSchema } from "./schemas/title-schemas";

/** Returns the first page of TMDB's recommendations for a title, in TMDB's order. */
export function fetchRecommendations(
  client: CatalogClient,
  { mediaType, tmdbId }: TitleRef,
  options?: RequestOptions,
): Promise<TitleSummary[]> {
  const params = { path: { mediaType, id: tmdbId } };
  return client.request(
    titleResultsSchema,
    (signal) => client.api.GET("/{mediaType}/{id}/recommendations", { params, signal }),
    options,
  );
}
