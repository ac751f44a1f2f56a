import { atom } from "jotai/vanilla";

import type { EpisodeList } from "@/core/episodes/episode-list";
import { getTitleKey, type TitleRef } from "@/core/titles/title";
import type { TitleMetadata } from "@/core/titles/title-metadata";

import type { AppStore } from "./app-store";
import { libraryItemsAtom, libraryStorageAtom } from "./library-atoms";
import {
  allEpisodeListsWriteCountAtom,
  episodeListWriteCountAtom,
  metadataTableAtom,
  metadataWriteCountAtom,
} from "./metadata-state";
import { removeDerivedShowValues } from "./storage-keys";

export interface MetadataUpdate {
  title: TitleRef;
  metadata: TitleMetadata;
  /** Null keeps the stored list, if there is one. */
  episodeList: EpisodeList | null;
}

const saveUpdatesAtom = atom(null, (get, set, updates: readonly MetadataUpdate[]) => {
  const table = get(metadataTableAtom);
  for (const { title, metadata, episodeList } of updates) {
    const titleKey = getTitleKey(title);
    // Written in this order, a crash leaves the progress absent and the title due for a refresh.
    if (episodeList && !table.isEpisodeListStored(titleKey, episodeList)) {
      removeDerivedShowValues(get(libraryStorageAtom), title.tmdbId);
      table.writeEpisodeList(titleKey, episodeList);
      set(episodeListWriteCountAtom(title.tmdbId), (count) => count + 1);
      set(allEpisodeListsWriteCountAtom, (count) => count + 1);
    }
    table.setMetadata(titleKey, metadata);
  }
  set(metadataWriteCountAtom, (count) => count + 1);
});

/** Stores `updates` and notifies subscribers once. Throws if a storage write fails. */
export function saveTitleMetadata(store: AppStore, updates: readonly MetadataUpdate[]): void {
  if (updates.length > 0) store.set(saveUpdatesAtom, updates);
}

/** Removes the metadata and episode lists of titles that are not in the library. */
export function pruneTitleMetadata(store: AppStore): void {
  store.get(metadataTableAtom).retainTitles([...store.get(libraryItemsAtom).keys()]);
}
