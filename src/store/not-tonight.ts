import { attempt, pickBy } from "es-toolkit";
import { atomWithDefault } from "jotai/vanilla/utils";
import { z } from "zod";

import {
  type HiddenUntilByKey,
  NOT_TONIGHT_DURATION_MS,
} from "@/core/recommendations/tonight-picks";
import type { TitleKey } from "@/core/titles/title";

import type { AppStore } from "./app-store";
import { readCachedJson } from "./cached-json";
import { deviceStorageAtom, environmentAtom } from "./environment";

const STORAGE_KEY = "notTonight";

const hiddenUntilSchema = z.record(z.string(), z.number());

/** The picks that "Not tonight" has hidden. They stay on this device. */
export const hiddenUntilByKeyAtom = atomWithDefault(
  (get): HiddenUntilByKey =>
    readCachedJson(get(deviceStorageAtom), STORAGE_KEY, hiddenUntilSchema) ?? {},
);

function setHiddenDuration(store: AppStore, titleKey: TitleKey, durationMs: number): void {
  const now = store.get(environmentAtom).getCurrentTime();
  const hiddenUntilByKey = pickBy(
    { ...store.get(hiddenUntilByKeyAtom), [titleKey]: now + durationMs },
    (hiddenUntil = now) => hiddenUntil > now,
  );
  store.set(hiddenUntilByKeyAtom, hiddenUntilByKey);
  // If the write fails, the only effect is that the pick returns at the next launch.
  attempt(() => store.get(deviceStorageAtom).set(STORAGE_KEY, JSON.stringify(hiddenUntilByKey)));
}

export function hidePick(store: AppStore, titleKey: TitleKey): void {
  setHiddenDuration(store, titleKey, NOT_TONIGHT_DURATION_MS);
}

export function unhidePick(store: AppStore, titleKey: TitleKey): void {
  setHiddenDuration(store, titleKey, 0);
}
