import { useQuery } from "@tanstack/react-query";
import { atom, useAtomValue, useStore } from "jotai";

import { selectForYouListsToLoad } from "@/core/recommendations/list-schedule";
import {
  EMPTY_RANKINGS,
  type Rankings,
  removeDismissedTitles,
} from "@/core/recommendations/rankings";
import { useCatalogClient } from "@/hooks/use-catalog-client";
import { loadRecommendationLists } from "@/jobs/load-recommendation-lists";
import { useServices } from "@/lib/services";
import { dismissalsAtom, libraryItemsAtom } from "@/store/library-atoms";
import { rankingsAtom, updateProfileSnapshot } from "@/store/recommendations/recommendation-atoms";
import { recommendationCacheAtom } from "@/store/recommendations/recommendation-cache";

import { useProfileSnapshot } from "./use-profile-snapshot";

export interface Recommendations extends Rankings {
  isLoading: boolean;
  /** Set if every requested For you list failed to load. */
  error: Error | null;
  /** Retries the missing lists, then ranks from the current library. */
  refresh: () => Promise<void>;
}

const isFirstRankingPendingAtom = atom(
  (get) => get(rankingsAtom) === null && get(libraryItemsAtom).size > 0,
);

/** Returns the rankings for a screen, and loads the lists of the For you seeds. */
export function useRecommendations(): Recommendations {
  const store = useStore();
  const client = useCatalogClient();
  const { getCurrentTime } = useServices();
  useProfileSnapshot();

  const rankings = useAtomValue(rankingsAtom) ?? EMPTY_RANKINGS;
  const dismissals = useAtomValue(dismissalsAtom);
  const isFirstRankingPending = useAtomValue(isFirstRankingPendingAtom);
  const seedItems = rankings.forYouSeedItems;

  // The lists go into the store, which also expires them. The query supplies only the load state.
  const { isLoading, error, refetch } = useQuery({
    queryKey: ["for-you-lists", seedItems.map(({ key }) => key)],
    queryFn: async () => {
      const cache = store.get(recommendationCacheAtom);
      const sources = selectForYouListsToLoad(seedItems, cache, getCurrentTime());
      await loadRecommendationLists(store, client, sources);
      return null;
    },
    enabled: seedItems.length > 0,
    persister: undefined,
    retry: false,
    staleTime: 0,
  });

  async function refresh(): Promise<void> {
    await refetch({ cancelRefetch: false });
    updateProfileSnapshot(store);
  }

  return {
    ...removeDismissedTitles(rankings, dismissals),
    isLoading: isFirstRankingPending || isLoading,
    error,
    refresh,
  };
}
