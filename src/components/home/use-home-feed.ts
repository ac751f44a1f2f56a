import { useQueries, useQuery } from "@tanstack/react-query";

import { FEATURED_COLLECTION_IDS, getCollectionQueryOptions } from "@/catalog/collections";
import { getTrendingQueryOptions } from "@/catalog/trending";
import { useRecommendations } from "@/components/recommendations/use-recommendations";
import type { LibraryItem } from "@/core/library/library-item";
import type { Recommendation } from "@/core/recommendations/recommendation";
import type { Collection } from "@/core/titles/collection";
import type { TitleSummary } from "@/core/titles/title";
import { useCatalogClient } from "@/hooks/use-catalog-client";

import type { FeedList } from "./feed-list";

export interface HomeFeed {
  forYou: FeedList<Recommendation>;
  topPicks: FeedList<Recommendation>;
  trending: FeedList<TitleSummary>;
  collections: FeedList<Collection>;
  /** False while the library has no title to recommend from. */
  isPersonalized: boolean;
  watchlistItems: LibraryItem[];
  refresh: () => Promise<void>;
}

export function useHomeFeed(): HomeFeed {
  const client = useCatalogClient();
  const recommendations = useRecommendations();
  const trendingQuery = useQuery(getTrendingQueryOptions(client));
  const collectionQueries = useQueries({
    queries: FEATURED_COLLECTION_IDS.map((id) => getCollectionQueryOptions(client, id)),
  });

  async function refresh(): Promise<void> {
    await Promise.all([
      recommendations.refresh(),
      ...[trendingQuery, ...collectionQueries].map((query) => query.refetch()),
    ]);
  }

  const { isLoading, error } = recommendations;
  return {
    forYou: { items: recommendations.forYou, isLoading, error },
    topPicks: { items: recommendations.topPicks, isLoading, error },
    trending: {
      items: trendingQuery.data ?? [],
      isLoading: trendingQuery.isLoading,
      error: trendingQuery.error,
    },
    collections: {
      items: collectionQueries.flatMap((query) => query.data ?? []),
      isLoading: collectionQueries.some((query) => query.isLoading),
      error: collectionQueries.find((query) => query.error)?.error ?? null,
    },
    isPersonalized: isLoading || recommendations.forYouSeedItems.length > 0,
    watchlistItems: recommendations.watchlistItems,
    refresh,
  };
}
