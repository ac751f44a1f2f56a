import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";

import { computeShowProgress } from "@/core/episodes/compute-show-progress";
import { getInProgressShows, type LibraryShow } from "@/core/episodes/library-show";
import type { ShowProgress } from "@/core/episodes/show-progress";

import { todayAtom } from "./environment";
import {
  allMarksRevisionAtom,
  episodeMarksAtom,
  libraryItemsAtom,
  libraryStorageAtom,
  markRevisionAtom,
} from "./library-atoms";
import { allEpisodeListsWriteCountAtom, episodeListWriteCountAtom } from "./metadata-state";
import { ShowProgressCache } from "./show-progress-cache";
import { episodeListAtom } from "./title-metadata-atoms";

const progressCacheAtom = atom((get) => new ShowProgressCache(get(libraryStorageAtom)));

/** A library show's progress. Marks and episodes are read only if the stored value is outdated. */
export const showProgressAtom = atomFamily((tmdbId: number) =>
  atom((get): ShowProgress => {
    get(markRevisionAtom(tmdbId));
    get(episodeListWriteCountAtom(tmdbId));
    const cache = get(progressCacheAtom);
    const today = get(todayAtom);
    const cachedProgress = cache.getProgress(tmdbId, today);
    if (cachedProgress) return cachedProgress;

    const marks = get(episodeMarksAtom(tmdbId));
    const progress = computeShowProgress(get(episodeListAtom(tmdbId)), marks, today);
    cache.setProgress(tmdbId, today, progress);
    return progress;
  }),
);

const showItemsAtom = atom((get) =>
  [...get(libraryItemsAtom).values()].filter((item) => item.mediaType === "tv"),
);

export const libraryShowsAtom = atom((get): LibraryShow[] => {
  get(allMarksRevisionAtom);
  get(allEpisodeListsWriteCountAtom);
  const cache = get(progressCacheAtom);
  const today = get(todayAtom);
  // The cache comes first, because creating atoms for hundreds of shows costs more than parsing.
  return get(showItemsAtom).map((item) => ({
    item,
    progress: cache.getProgress(item.tmdbId, today) ?? get(showProgressAtom(item.tmdbId)),
  }));
});

export const showProgressByIdAtom = atom(
  (get): ReadonlyMap<number, ShowProgress> =>
    new Map(get(libraryShowsAtom).map(({ item, progress }) => [item.tmdbId, progress])),
);

export const inProgressShowsAtom = atom((get) => getInProgressShows(get(libraryShowsAtom)));
