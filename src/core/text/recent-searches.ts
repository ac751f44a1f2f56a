import { foldText } from "./search-text";

const MAX_RECENT_SEARCH_COUNT = 8;

/** Puts `query` first. The queries typed on the way to a longer one leave only the longest. */
export function addRecentSearch(recentQueries: string[], query: string): string[] {
  const foldedQuery = foldText(query);
  const latestQuery = foldText(recentQueries[0] ?? "");
  if (latestQuery.startsWith(foldedQuery)) return recentQueries;

  const earlierQueries = recentQueries
    .slice(foldedQuery.startsWith(latestQuery) ? 1 : 0)
    .filter((recentQuery) => foldText(recentQuery) !== foldedQuery);
  return [query, ...earlierQueries].slice(0, MAX_RECENT_SEARCH_COUNT);
}
