import type { UseQueryOptions } from "@tanstack/react-query";
import { sortBy, uniqBy } from "es-toolkit";
import { z } from "zod";

import type { Provider } from "@/core/offers/offers";
import { mediaTypeSchema } from "@/core/titles/title";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { createResultsSchema } from "./schemas/field-schemas";
import { providerRowSchema, toProvider } from "./schemas/offer-schemas";

// `display_priorities` has one key for each region in which the provider operates.
const providerRowsSchema = createResultsSchema(
  providerRowSchema.extend({ display_priorities: z.record(z.string(), z.number()) }),
);

/** Returns the movie and show providers of `region` in display order. `region` is not sent. */
async function fetchProviders(
  client: CatalogClient,
  region: string,
  options?: RequestOptions,
): Promise<Provider[]> {
  const rowLists = await Promise.all(
    mediaTypeSchema.options.map((mediaType) => {
      const params = { path: { mediaType } };
      return client.request(
        providerRowsSchema,
        (signal) => client.api.GET("/watch/providers/{mediaType}", { params, signal }),
        options,
      );
    }),
  );
  const regionRows = rowLists.flat().filter((row) => region in row.display_priorities);
  const providers = sortBy(regionRows, [(row) => row.display_priorities[region]]).map(toProvider);
  return uniqBy(providers, (provider) => provider.id);
}

export function getProvidersQueryOptions(
  client: CatalogClient,
  region: string,
): UseQueryOptions<Provider[]> {
  return {
    queryKey: ["providers", region],
    queryFn: ({ signal }) => fetchProviders(client, region, { signal }),
  };
}
