import type { UseQueryOptions } from "@tanstack/react-query";

import { HOUR_MS } from "@/core/dates/durations";
import type { TitleSummary } from "@/core/titles/title";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { titleResultsSchema } from "./schemas/title-schemas";

const STALE_TIME_MS = 6 * HOUR_MS;

function fetchTrending(client: CatalogClient, options?: RequestOptions): Promise<TitleSummary[]> {
  return client.request(
    titleResultsSchema,
    (signal) => client.api.GET("/trending/all/week", { signal }),
    options,
  );
}

export function getTrendingQueryOptions(client: CatalogClient): UseQueryOptions<TitleSummary[]> {
  return {
    queryKey: ["trending"],
    queryFn: ({ signal }) => fetchTrending(client, { signal }),
    staleTime: STALE_TIME_MS,
  };
}
