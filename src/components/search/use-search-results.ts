import { useInfiniteQuery } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";

import { getSearchQueryOptions } from "@/catalog/search";
import { addRecentSearch } from "@/core/text/recent-searches";
import type { SearchResult } from "@/core/titles/search-result";
import { useCatalogClient } from "@/hooks/use-catalog-client";
import { recentSearchesAtom } from "@/store/recent-searches";

/** A rare type could otherwise make the list request hundreds of pages in a row. */
const MAX_AUTOMATICALLY_FILTERED_RESULT_COUNT = 100;

export type SearchResultType = SearchResult["mediaType"];

export interface SearchResults {
  results: SearchResult[];
  /** True if the type filter hides some results. */
  hasOtherResults: boolean;
  isLoading: boolean;
  error: Error | null;
  /** How the next page loads: on scrolling, from a button, or by a retry. */
  paging: "complete" | "automatic" | "manual" | "failed";
  loadNextPage: () => void;
  retry: () => void;
}

/** Returns the results of `query`. Those of the previous query stay until these have loaded. */
export function useSearchResults(
  query: string | null,
  resultType: SearchResultType | null,
): SearchResults {
  const client = useCatalogClient();
  const request = useInfiniteQuery({
    ...getSearchQueryOptions(client, query ?? ""),
    enabled: query !== null,
  });

  // TanStack's `keepPreviousData` would also bring back results from before the field was cleared.
  const [shownResults, setShownResults] = useState(request.data);
  if (!request.isLoading && request.data !== shownResults) setShownResults(request.data);
  const allResults = shownResults ?? [];
  const results = allResults.filter(
    ({ mediaType }) => resultType === null || mediaType === resultType,
  );

  const updateRecentSearches = useSetAtom(recentSearchesAtom);
  const hasMatches = Boolean(request.data?.length);
  useEffect(() => {
    if (query !== null && hasMatches) {
      updateRecentSearches((queries) => addRecentSearch(queries, query));
    }
  }, [query, hasMatches, updateRecentSearches]);

  function getPaging(): SearchResults["paging"] {
    if (!request.hasNextPage) return "complete";
    if (request.isFetchNextPageError && !request.isFetching) return "failed";
    const isPastLimit = allResults.length >= MAX_AUTOMATICALLY_FILTERED_RESULT_COUNT;
    return resultType !== null && isPastLimit ? "manual" : "automatic";
  }

  return {
    results,
    hasOtherResults: results.length < allResults.length,
    isLoading: request.isFetching,
    error: request.error,
    paging: getPaging(),
    loadNextPage: () => void request.fetchNextPage({ cancelRefetch: false }),
    retry: () => void request.refetch(),
  };
}
