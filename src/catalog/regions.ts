import type { UseQueryOptions } from "@tanstack/react-query";
import { z } from "zod";

import { settingsSchema } from "@/core/library/settings";
import type { Region } from "@/core/offers/region";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { createResultsSchema } from "./schemas/field-schemas";

const regionsSchema = createResultsSchema(
  z
    .object({ iso_3166_1: settingsSchema.shape.region, english_name: z.string().min(1) })
    .transform((row): Region => ({ code: row.iso_3166_1, name: row.english_name })),
);

/** Returns the regions for which TMDB has offers. */
export function fetchRegions(client: CatalogClient, options?: RequestOptions): Promise<Region[]> {
  return client.request(
    regionsSchema,
    (signal) => client.api.GET("/watch/providers/regions", { signal }),
    options,
  );
}

export function getRegionsQueryOptions(client: CatalogClient): UseQueryOptions<Region[]> {
  return { queryKey: ["regions"], queryFn: ({ signal }) => fetchRegions(client, { signal }) };
}
