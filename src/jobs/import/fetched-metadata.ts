import { chunk } from "es-toolkit";
import { atomWithLazy } from "jotai/vanilla/utils";

import { getTitleKey, type TitleKey } from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";
import { type MetadataUpdate, saveTitleMetadata } from "@/store/metadata/save-title-metadata";

import { createYieldControl } from "./yield-control";

const UPDATES_PER_WRITE = 25;

/** Metadata that came with look-ups. Saving it avoids one request of the metadata job per title. */
const fetchedMetadataAtom = atomWithLazy(() => new Map<TitleKey, MetadataUpdate>());

export function retainFetchedMetadata(store: AppStore, update: MetadataUpdate): void {
  store.get(fetchedMetadataAtom).set(getTitleKey(update.title), update);
}

export function discardFetchedMetadata(store: AppStore): void {
  store.get(fetchedMetadataAtom).clear();
}

export async function saveFetchedMetadata(store: AppStore): Promise<void> {
  const yieldControl = createYieldControl();
  for (const updates of chunk([...store.get(fetchedMetadataAtom).values()], UPDATES_PER_WRITE)) {
    saveTitleMetadata(store, updates);
    await yieldControl();
  }
  discardFetchedMetadata(store);
}
