import { pickBy } from "es-toolkit";
import { atomWithDefault } from "jotai/vanilla/utils";
import { z } from "zod";

import type { Timestamp } from "@/core/dates/calendar-date";
import type { HiddenUntilByKey } from "@/core/recommendations/tonight-picks";
import type { TitleKey } from "@/core/titles/title";

import type { AppStore } from "./app-store";
import { deviceStorageAtom, environmentAtom } from "./environment";
import { readStoredJson } from "./stored-json";

const STORAGE_KEY = "notTonight";

const hiddenUntilSchema = z.record(z.string(), z.number());

/** The picks that "Not tonight" has hidden. They stay on this device. */
export const hiddenUntilByKeyAtom = atomWithDefault(
  (get): HiddenUntilByKey =>
    readStoredJson(get(deviceStorageAtom), STORAGE_KEY, hiddenUntilSchema) ?? {},
);

/** A `hiddenUntil` in the past shows the pick again. */
export function setPickHiddenUntil(store: AppStore, key: TitleKey, hiddenUntil: Timestamp): void {
  const now = store.get(environmentAtom).getCurrentTime();
  const updated: HiddenUntilByKey = { ...store.get(hiddenUntilByKeyAtom), [key]: hiddenUntil };
  const unexpired = pickBy(updated, (time = 0) => time > now);
  store.get(deviceStorageAtom).set(STORAGE_KEY, JSON.stringify(unexpired));
  store.set(hiddenUntilByKeyAtom, unexpired);
}
