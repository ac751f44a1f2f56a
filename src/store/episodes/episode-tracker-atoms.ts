import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";

import { computeShowProgress } from "@/core/episodes/compute-show-progress";
import { createChecklist } from "@/core/episodes/episode-checklist";
import { getShowKey } from "@/core/episodes/library-show";
import { todayAtom } from "@/store/environment";
import { episodeMarksAtom, libraryItemsAtom } from "@/store/library-atoms";
import { episodeListAtom } from "@/store/metadata/title-metadata-atoms";

import { showProgressAtom } from "./show-progress-atoms";

// These atoms accept any show. A removed show keeps its marks, but they stay hidden.

const isInLibraryAtom = atomFamily((tmdbId: number) =>
  atom((get) => get(libraryItemsAtom).has(getShowKey(tmdbId))),
);

/** Null until the show's episodes have been fetched. */
export const checklistAtom = atomFamily((tmdbId: number) =>
  atom((get) => {
    const episodeList = get(episodeListAtom(tmdbId));
    const marks = get(isInLibraryAtom(tmdbId)) ? get(episodeMarksAtom(tmdbId)) : [];
    return episodeList && createChecklist(episodeList, marks, get(todayAtom));
  }),
);

export const visibleProgressAtom = atomFamily((tmdbId: number) =>
  atom((get) =>
    get(isInLibraryAtom(tmdbId))
      ? get(showProgressAtom(tmdbId))
      : computeShowProgress(get(episodeListAtom(tmdbId)), [], get(todayAtom)),
  ),
);
