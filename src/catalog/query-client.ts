import { experimental_createQueryPersister } from "@tanstack/query-persist-client-core";
import { QueryClient } from "@tanstack/react-query";

import { DAY_MS } from "@/core/dates/durations";
import { type OpenStorage, removeKeys } from "@/core/key-value-storage";

import { type CacheEntry, createCacheStorage } from "./cache-storage";
import { getCatalogErrorKind } from "./catalog-error";

/** Increment it when a cached type changes. Entries of other versions are discarded on read. */
const CACHE_VERSION = "1";
const CACHE_STORAGE_ID = "catalog-cache";
const MAX_CACHE_LENGTH = 12_000_000;

/** TMDB's terms limit caching to six months. */
const MAX_CACHE_AGE_MS = 180 * DAY_MS;

const RETRY_DELAY_MS = 500;

/** Allows one retry of a failure that is often transient. The client itself retries HTTP 429. */
function canRetry(retryCount: number, error: Error): boolean {
  const kind = getCatalogErrorKind(error);
  return retryCount === 0 && (kind === "network" || kind === "server");
}

/**
 * Returns a client whose queries are cached in storage. An expired entry is shown while it is
 * refetched and is kept if that fails, so a query can have both `data` and `error`.
 */
export function createQueryClient(openStorage: OpenStorage): QueryClient {
  const { persisterFn } = experimental_createQueryPersister<CacheEntry>({
    storage: createCacheStorage(openStorage(CACHE_STORAGE_ID), {
      maxLength: MAX_CACHE_LENGTH,
      maxAgeMs: MAX_CACHE_AGE_MS,
    }),
    buster: CACHE_VERSION,
    maxAge: MAX_CACHE_AGE_MS,
    serialize: (query) => ({ fetchedAt: query.state.dataUpdatedAt, json: JSON.stringify(query) }),
    // oxlint-disable-next-line typescript/no-unsafe-return -- The persister checks the entry's shape and version.
    deserialize: (entry) => JSON.parse(entry.json),
  });

  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persisterFn,
        staleTime: DAY_MS,
        retry: canRetry,
        retryDelay: RETRY_DELAY_MS,
        // An offline query restores its entry or fails with kind "offline", instead of pausing.
        networkMode: "always",
        refetchOnReconnect: true,
      },
    },
  });
}

/** Removes every stored response. Their keys reveal searches, imports and opened titles. */
export function clearCatalogCache(openStorage: OpenStorage): void {
  removeKeys(openStorage(CACHE_STORAGE_ID), () => true);
}
