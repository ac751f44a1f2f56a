import { atom } from "jotai/vanilla";

import { getRankings } from "@/core/recommendations/rankings";
import { createTasteProfile, type TasteProfile } from "@/core/recommendations/taste-profile";
import {
  rankTonightCandidates,
  type TonightSources,
} from "@/core/recommendations/tonight-candidates";
import type { AppStore } from "@/store/app-store";
import { todayAtom } from "@/store/environment";
import { libraryShowsAtom, showProgressByIdAtom } from "@/store/episodes/show-progress-atoms";
import { dismissalsAtom, libraryItemsAtom } from "@/store/library-atoms";
import { titleMetadataLookupAtom } from "@/store/metadata/title-metadata-atoms";

import { recommendationCacheAtom } from "./recommendation-cache";

/** Never subscribe to it: jotai would then recompute it inside every library action. */
export const tasteProfileAtom = atom((get) =>
  createTasteProfile({
    items: get(libraryItemsAtom).values(),
    dismissedKeys: get(dismissalsAtom).keys(),
    episodeActivityTimes: new Map(
      get(libraryShowsAtom).map(({ item, progress }) => [item.key, progress.lastActivityAt ?? 0]),
    ),
  }),
);

/** Screens rank from a snapshot, so a library action neither ranks nor moves a visible card. */
const profileSnapshotAtom = atom<TasteProfile | null>(null);

/** Recomputes `rankingsAtom` if the library has changed. Do not call it in a touch handler. */
export function updateProfileSnapshot(store: AppStore): void {
  store.set(profileSnapshotAtom, store.get(tasteProfileAtom));
}

/** Null until the first `updateProfileSnapshot`. */
export const rankingsAtom = atom((get) => {
  const profile = get(profileSnapshotAtom);
  return profile && getRankings(profile, get(recommendationCacheAtom));
});

/** Changes whenever `tonightCandidatesAtom` would, without ranking. */
export const tonightSourcesAtom = atom((get): TonightSources => {
  get(libraryItemsAtom);
  return {
    lists: get(recommendationCacheAtom).lists,
    showProgressById: get(showProgressByIdAtom),
    findMetadata: get(titleMetadataLookupAtom),
    today: get(todayAtom),
  };
});

/** Never subscribe to it, because it depends on `tasteProfileAtom`. */
export const tonightCandidatesAtom = atom((get) =>
  rankTonightCandidates(get(tasteProfileAtom), get(tonightSourcesAtom)),
);
