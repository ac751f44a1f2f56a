import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";

import { computeShowProgress } from "@/core/episodes/compute-show-progress";
import { getInProgressShows, type LibraryShow } from "@/core/episodes/library-show";
import type { ShowProgress } from "@/core/episodes/show-progress";

import { todayAtom } from "./environment";
import {
  episodeMarksAtom,
  libraryItemsAtom,
  libraryStorageAtom,
  markRevisionAtom,
} from "./library-atoms";
import { episodeListWriteCountAtom } from "./metadata-state";
import { readCachedProgress, writeCachedProgress } from "./show-progress-cache";
import { episodeListAtom } from "./title-metadata-atoms";

/** A library show's progress. Marks and episodes are read only if the stored value is outdated. */
export const showProgressAtom = atomFamily((tmdbId: number) =>
  atom((get): ShowProgress => {
    // Writing the marks or the episode list removes the stored value.
    get(markRevisionAtom(tmdbId));
    get(episodeListWriteCountAtom(tmdbId));
    const storage = get(libraryStorageAtom);
    const today = get(todayAtom);
    const cachedProgress = readCachedProgress(storage, tmdbId, today);
    if (cachedProgress) return cachedProgress;

    const marks = get(episodeMarksAtom(tmdbId));
    const progress = computeShowProgress(get(episodeListAtom(tmdbId)), marks, today);
    writeCachedProgress(storage, tmdbId, { computedOn: today, progress });
    return progress;
  }),
);

const showItemsAtom = atom((get) =>
  [...get(libraryItemsAtom).values()].filter((item) => item.mediaType === "tv"),
);

export const libraryShowsAtom = atom((get): LibraryShow[] =>
  get(showItemsAtom).map((item) => ({ item, progress: get(showProgressAtom(item.tmdbId)) })),
);

export const showProgressByIdAtom = atom(
  (get): ReadonlyMap<number, ShowProgress> =>
    new Map(get(libraryShowsAtom).map(({ item, progress }) => [item.tmdbId, progress])),
);

export const inProgressShowsAtom = atom((get) => getInProgressShows(get(libraryShowsAtom)));
