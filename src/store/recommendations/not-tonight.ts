import { pickBy } from "es-toolkit";
import { z } from "zod";

import {
  type HiddenUntilByKey,
  NOT_TONIGHT_DURATION_MS,
} from "@/core/recommendations/tonight-picks";
import type { TitleKey } from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";
import { environmentAtom } from "@/store/environment";
import { createDeviceValueAtom } from "@/store/storage/device-value-atom";

/** The picks that "Not tonight" has hidden. */
export const hiddenUntilByKeyAtom = createDeviceValueAtom<HiddenUntilByKey>(
  "notTonight",
  z.record(z.string(), z.number()),
  {},
);

function setHiddenDuration(store: AppStore, titleKey: TitleKey, durationMs: number): void {
  const now = store.get(environmentAtom).getCurrentTime();
  store.set(hiddenUntilByKeyAtom, (hiddenUntilByKey) =>
    pickBy(
      { ...hiddenUntilByKey, [titleKey]: now + durationMs },
      (hiddenUntil = now) => hiddenUntil > now,
    ),
  );
}

export function hidePick(store: AppStore, titleKey: TitleKey): void {
  setHiddenDuration(store, titleKey, NOT_TONIGHT_DURATION_MS);
}

export function unhidePick(store: AppStore, titleKey: TitleKey): void {
  setHiddenDuration(store, titleKey, 0);
}
