import { z } from "zod";

import type { AppStore } from "./app-store";
import { deviceStorageAtom, todayAtom } from "./environment";
import { readStoredJson } from "./stored-json";

const STORAGE_KEY = "recommendationRequestCount";

const dailyCountSchema = z.object({ date: z.iso.date(), requestCount: z.int() });

export function getTodayRequestCount(store: AppStore): number {
  const stored = readStoredJson(store.get(deviceStorageAtom), STORAGE_KEY, dailyCountSchema);
  return stored?.date === store.get(todayAtom) ? stored.requestCount : 0;
}

export function addToTodayRequestCount(store: AppStore, addedCount: number): void {
  const requestCount = getTodayRequestCount(store) + addedCount;
  const json = JSON.stringify({ date: store.get(todayAtom), requestCount });
  store.get(deviceStorageAtom).set(STORAGE_KEY, json);
}
