import type { Episode } from "@/core/episodes/episode";
import {
  type EpisodeSelection,
  getMarkChanges,
  getUnmarkChanges,
  type ShowState,
} from "@/core/episodes/mark-changes";
import type { RecordChange } from "@/core/records/record";
import { createItemChange } from "@/core/records/record-changes";
import type { TitleRef, TitleSnapshot } from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";
import { findLibraryItem } from "@/store/library-actions";
import { episodeMarksAtom } from "@/store/library-atoms";
import { episodeListAtom } from "@/store/metadata/title-metadata-atoms";
import { getActionTime, writeRecords } from "@/store/records/write-records";

// An action returns its inverse changes: `writeRecords(store, inverseChanges)` undoes it.

function getShowState(store: AppStore, show: TitleSnapshot): ShowState {
  return {
    show,
    item: findLibraryItem(store, show),
    episodeList: store.get(episodeListAtom(show.tmdbId)),
    marks: store.get(episodeMarksAtom(show.tmdbId)),
  };
}

function markSelection(
  store: AppStore,
  show: TitleSnapshot,
  selection: EpisodeSelection,
): RecordChange[] {
  const changes = getMarkChanges(getShowState(store, show), selection, getActionTime(store));
  return writeRecords(store, changes);
}

/** Marks `episode` as watched now, and `earlierEpisodes` as watched at an unknown time. */
export function markEpisode(
  store: AppStore,
  show: TitleSnapshot,
  episode: Episode,
  earlierEpisodes: readonly Episode[] = [],
): RecordChange[] {
  return markSelection(store, show, { checkedEpisode: episode, bulkEpisodes: earlierEpisodes });
}

/** Marks `episodes` as watched at an unknown time. */
export function markEpisodes(
  store: AppStore,
  show: TitleSnapshot,
  episodes: readonly Episode[],
): RecordChange[] {
  return markSelection(store, show, { checkedEpisode: null, bulkEpisodes: episodes });
}

export function unmarkEpisodes(
  store: AppStore,
  show: TitleSnapshot,
  episodes: readonly Episode[],
): RecordChange[] {
  return writeRecords(store, getUnmarkChanges(getShowState(store, show), episodes));
}

/** A stopped show keeps its marks and is hidden from Continue watching and Upcoming. */
export function setShowStopped(
  store: AppStore,
  show: TitleRef,
  isStopped: boolean,
): RecordChange[] {
  const item = findLibraryItem(store, show);
  return item ? writeRecords(store, [createItemChange({ ...item, isStopped })]) : [];
}
