import type { UseQueryOptions } from "@tanstack/react-query";
import { z } from "zod";

import { settingsSchema } from "@/core/library/settings";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { createResultsSchema } from "./schemas/field-schemas";

const regionsSchema = createResultsSchema(
  z.object({ iso_3166_1: settingsSchema.shape.region }).transform((row) => row.iso_3166_1),
);

/** Returns the country codes for which TMDB has offers. */
function fetchRegions(client: CatalogClient, options?: RequestOptions): Promise<string[]> {
  return client.request(
    regionsSchema,
    (signal) => client.api.GET("/watch/providers/regions", { signal }),
    options,
  );
}

export function getRegionsQueryOptions(client: CatalogClient): UseQueryOptions<string[]> {
  return { queryKey: ["regions"], queryFn: ({ signal }) => fetchRegions(client, { signal }) };
}
