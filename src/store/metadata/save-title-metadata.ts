import { atom } from "jotai/vanilla";

import { getAgeMs } from "@/core/dates/durations";
import type { EpisodeList } from "@/core/episodes/episode-list";
import { getTitleKey, type TitleRef } from "@/core/titles/title";
import type { TitleMetadata } from "@/core/titles/title-metadata";
import type { AppStore } from "@/store/app-store";
import { environmentAtom } from "@/store/environment";
import { libraryItemsAtom, libraryStorageAtom } from "@/store/library-atoms";
import { removeDerivedShowValues } from "@/store/storage/storage-keys";

import {
  allEpisodeListsWriteCountAtom,
  episodeListWriteCountAtom,
  metadataTableAtom,
  metadataWriteCountAtom,
} from "./metadata-state";

export interface MetadataUpdate {
  title: TitleRef;
  metadata: TitleMetadata;
  /** Null keeps the stored list, if there is one. */
  episodeList: EpisodeList | null;
}

const publishEpisodeListAtom = atom(null, (_get, set, tmdbId: number) => {
  set(episodeListWriteCountAtom(tmdbId), (count) => count + 1);
  set(allEpisodeListsWriteCountAtom, (count) => count + 1);
});

const saveUpdatesAtom = atom(null, (get, set, updates: readonly MetadataUpdate[]) => {
  const table = get(metadataTableAtom);
  for (const { title, metadata, episodeList } of updates) {
    const titleKey = getTitleKey(title);
    // Written in this order, a crash leaves the progress absent and the title due for a refresh.
    if (episodeList && !table.isEpisodeListStored(titleKey, episodeList)) {
      removeDerivedShowValues(get(libraryStorageAtom), title.tmdbId);
      table.writeEpisodeList(titleKey, episodeList);
      set(publishEpisodeListAtom, title.tmdbId);
    }
    table.setMetadata(titleKey, metadata);
  }
  set(metadataWriteCountAtom, (count) => count + 1);
});

const removeTitlesAtom = atom(null, (get, set, titles: readonly TitleRef[]) => {
  for (const title of titles) {
    const isShow = title.mediaType === "tv";
    if (isShow) removeDerivedShowValues(get(libraryStorageAtom), title.tmdbId);
    get(metadataTableAtom).removeTitle(getTitleKey(title));
    if (isShow) set(publishEpisodeListAtom, title.tmdbId);
  }
  set(metadataWriteCountAtom, (count) => count + 1);
});

/** Stores `updates` and notifies subscribers once. Throws if a storage write fails. */
export function saveTitleMetadata(store: AppStore, updates: readonly MetadataUpdate[]): void {
  if (updates.length > 0) store.set(saveUpdatesAtom, updates);
}

/**
 * Removes the metadata and episode list of each title that is not in the library and was fetched
 * at least `minAgeMs` ago.
 */
export function pruneTitleMetadata(store: AppStore, { minAgeMs = 0 } = {}): void {
  const table = store.get(metadataTableAtom);
  const now = store.get(environmentAtom).getCurrentTime();
  const titles = table.listTitlesExcept([...store.get(libraryItemsAtom).keys()]).filter((title) => {
    const metadata = table.getMetadata(getTitleKey(title));
    return !metadata || getAgeMs(metadata.fetchedAt, now) >= minAgeMs;
  });
  if (titles.length > 0) store.set(removeTitlesAtom, titles);
}
