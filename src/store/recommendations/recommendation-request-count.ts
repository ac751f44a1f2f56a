import { z } from "zod";

import type { AppStore } from "@/store/app-store";
import { deviceStorageAtom, todayAtom } from "@/store/environment";
import { readCachedJson } from "@/store/storage/cached-json";

const REQUEST_COUNT_KEY = "recommendationRequestCount";

const dailyCountSchema = z.object({ date: z.iso.date(), requestCount: z.int() });

export function getTodayRequestCount(store: AppStore): number {
  const stored = readCachedJson(store.get(deviceStorageAtom), REQUEST_COUNT_KEY, dailyCountSchema);
  return stored?.date === store.get(todayAtom) ? stored.requestCount : 0;
}

export function addToTodayRequestCount(store: AppStore, addedCount: number): void {
  const requestCount = getTodayRequestCount(store) + addedCount;
  const json = JSON.stringify({ date: store.get(todayAtom), requestCount });
  store.get(deviceStorageAtom).set(REQUEST_COUNT_KEY, json);
}
