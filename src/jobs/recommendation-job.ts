import { debounce, noop } from "es-toolkit";
import PQueue from "p-queue";

import type { CatalogClient } from "@/catalog/catalog-client";
import { SECOND_MS } from "@/core/dates/durations";
import {
  selectListsToEvict,
  selectTopPicksListsToLoad,
} from "@/core/recommendations/list-schedule";
import type { TitleRef } from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";
import { environmentAtom, todayAtom } from "@/store/environment";
import { libraryItemsAtom } from "@/store/library-atoms";
import { tasteProfileAtom } from "@/store/recommendations/recommendation-atoms";
import {
  evictRecommendationLists,
  recommendationCacheAtom,
} from "@/store/recommendations/recommendation-cache";
import { getTodayRequestCount } from "@/store/recommendations/recommendation-request-count";

import { loadRecommendationLists } from "./load-recommendation-lists";

/** Lets a burst of library changes end, and lets Home load its own lists first. */
const UPDATE_DELAY_MS = 2 * SECOND_MS;

function evictUnusedLists(store: AppStore): void {
  const sourceKeys = selectListsToEvict(
    store.get(tasteProfileAtom),
    store.get(recommendationCacheAtom),
    store.get(environmentAtom).getCurrentTime(),
  );
  evictRecommendationLists(store, sourceKeys);
}

function selectNextBatch(store: AppStore): TitleRef[] {
  return selectTopPicksListsToLoad(
    store.get(tasteProfileAtom),
    store.get(recommendationCacheAtom),
    store.get(environmentAtom).getCurrentTime(),
    getTodayRequestCount(store),
  );
}

async function updateLists(
  store: AppStore,
  client: CatalogClient,
  signal: AbortSignal,
): Promise<void> {
  evictUnusedLists(store);
  while (!signal.aborted) {
    const batch = selectNextBatch(store);
    if (batch.length === 0) return;
    await loadRecommendationLists(store, client, batch, { priority: "background", signal });
  }
}

/**
 * Loads the lists that Top picks needs, within the daily request limit, until the returned function
 * is called. Run it while the app is online and in the foreground.
 */
export function startRecommendationJob(store: AppStore, client: CatalogClient): () => void {
  const controller = new AbortController();
  const queue = new PQueue({ concurrency: 1 });

  const scheduleUpdate = debounce(() => {
    // A failed update keeps the cached lists, and the next update selects the same batch.
    queue.add(() => updateLists(store, client, controller.signal)).catch(noop);
  }, UPDATE_DELAY_MS);

  scheduleUpdate();
  const unsubscribers = [libraryItemsAtom, todayAtom].map((inputAtom) =>
    store.sub(inputAtom, scheduleUpdate),
  );

  return () => {
    controller.abort();
    scheduleUpdate.cancel();
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
