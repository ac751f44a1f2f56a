import { useQuery, type UseQueryOptions, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "jotai";

import type { CatalogClient } from "@/catalog/catalog-client";
import type { TitleSnapshot } from "@/core/titles/title";
import { fetchShowMetadata } from "@/jobs/fetch-title-metadata";
import type { AppStore } from "@/store/app-store";
import { saveTitleMetadata } from "@/store/metadata/save-title-metadata";

import { useCatalogClient } from "./use-catalog-client";

/** The query saves the episodes to the store, where screens read them, and returns the show. */
export function getShowRefreshQueryOptions(
  store: AppStore,
  client: CatalogClient,
  tmdbId: number,
): UseQueryOptions<TitleSnapshot> {
  return {
    queryKey: ["showRefresh", tmdbId],
    queryFn: async () => {
      const update = await fetchShowMetadata(store, client, tmdbId);
      saveTitleMetadata(store, [update]);
      return update.title;
    },
    // A new season must appear as soon as the show is opened, so the catalog cache is bypassed.
    persister: undefined,
    staleTime: 0,
  };
}

/** Refreshes a show's seasons when the calling component mounts. */
export function useShowRefresh(
  tmdbId: number,
  { isEnabled = true } = {},
): UseQueryResult<TitleSnapshot> {
  const options = getShowRefreshQueryOptions(useStore(), useCatalogClient(), tmdbId);
  return useQuery({ ...options, enabled: isEnabled });
}
