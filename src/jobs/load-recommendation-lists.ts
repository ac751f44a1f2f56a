import type { CatalogClient } from "@/catalog/catalog-client";
import { getCatalogErrorKind } from "@/catalog/catalog-error";
import { fetchRecommendations } from "@/catalog/recommendations";
import type { RequestOptions } from "@/catalog/request-scheduler";
import { getTitleKey, type TitleRef } from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";
import {
  type FetchedList,
  saveRecommendationLists,
} from "@/store/recommendations/recommendation-cache";
import { addToTodayRequestCount } from "@/store/recommendations/recommendation-request-count";

/** A title that the catalog has deleted gets an empty list, so that it is not requested again. */
async function fetchList(
  client: CatalogClient,
  source: TitleRef,
  options: RequestOptions,
): Promise<FetchedList> {
  const sourceKey = getTitleKey(source);
  try {
    return { sourceKey, titles: await fetchRecommendations(client, source, options) };
  } catch (error) {
    if (getCatalogErrorKind(error) === "notFound") return { sourceKey, titles: [] };
    throw error;
  }
}

function hasSentRequest(result: PromiseSettledResult<FetchedList>): boolean {
  return result.status === "fulfilled" || getCatalogErrorKind(result.reason) !== "offline";
}

/** Requests the lists of `sources` and saves those that arrive. Rejects only if all of them fail. */
export async function loadRecommendationLists(
  store: AppStore,
  client: CatalogClient,
  sources: TitleRef[],
  options: RequestOptions = {},
): Promise<void> {
  if (sources.length === 0) return;
  const results = await Promise.allSettled(
    sources.map((source) => fetchList(client, source, options)),
  );
  addToTodayRequestCount(store, results.filter(hasSentRequest).length);

  const lists = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  const failure = results.find((result) => result.status === "rejected");
  if (failure && lists.length === 0) throw failure.reason;
  saveRecommendationLists(store, lists);
}
