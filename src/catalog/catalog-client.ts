import createClient, { type Client } from "openapi-fetch";
import { z } from "zod";

import type { CatalogConfig } from "./catalog-config";
import { CatalogError } from "./catalog-error";
import { createRequestScheduler, type RequestOptions, type SendRequest } from "./request-scheduler";
import type { TmdbPaths } from "./tmdb-paths";

export interface CatalogClient {
  imageBaseUrl: string;
  /** Call it only inside the `send` argument of `request`. */
  api: Client<TmdbPaths>;
  /** Runs `send` within the concurrency, rate and time limits, and validates the response body. */
  request<Result>(
    schema: z.ZodType<Result>,
    send: SendRequest,
    options?: RequestOptions,
  ): Promise<Result>;
}

export function createCatalogClient(config: CatalogConfig): CatalogClient {
  const scheduleRequest = createRequestScheduler();
  return {
    imageBaseUrl: config.imageBaseUrl,
    api: createClient<TmdbPaths>({
      baseUrl: config.baseUrl,
      fetch: config.fetch,
      headers: { Authorization: `Bearer ${config.accessToken}` },
    }),
    async request(schema, send, options) {
      const result = schema.safeParse(await scheduleRequest(send, options));
      if (!result.success) throw new CatalogError("invalidResponse", z.prettifyError(result.error));
      return result.data;
    },
  };
}
