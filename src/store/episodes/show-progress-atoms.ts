import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";
import { z } from "zod";

import type { CalendarDate } from "@/core/dates/calendar-date";
import { computeShowProgress } from "@/core/episodes/compute-show-progress";
import { getInProgressShows, type LibraryShow } from "@/core/episodes/library-show";
import { type ShowProgress, showProgressSchema } from "@/core/episodes/show-progress";
import { todayAtom } from "@/store/environment";
import {
  allMarksRevisionAtom,
  episodeMarksAtom,
  libraryItemsAtom,
  libraryStorageAtom,
  markRevisionAtom,
} from "@/store/library-atoms";
import {
  allEpisodeListsWriteCountAtom,
  episodeListWriteCountAtom,
} from "@/store/metadata/metadata-state";
import { episodeListAtom } from "@/store/metadata/title-metadata-atoms";
import { ShowValueCache } from "@/store/storage/show-value-cache";
import { getShowProgressKey } from "@/store/storage/storage-keys";

const progressEntrySchema = z.compile(
  z.object({ computedOn: z.string(), progress: showProgressSchema }),
);
type ProgressEntry = z.infer<typeof progressEntrySchema>;

const progressCacheAtom = atom(
  (get) => new ShowValueCache(get(libraryStorageAtom), getShowProgressKey, progressEntrySchema),
);

/** Returns null if `entry` is null, an episode has aired since, or the date has moved back. */
function getCurrentProgress(entry: ProgressEntry | null, today: CalendarDate): ShowProgress | null {
  if (!entry || today < entry.computedOn) return null;
  const { nextAirDate } = entry.progress;
  return nextAirDate === null || today < nextAirDate ? entry.progress : null;
}

/** A library show's progress. Marks and episodes are read only if the stored value is outdated. */
export const showProgressAtom = atomFamily((tmdbId: number) =>
  atom((get): ShowProgress => {
    get(markRevisionAtom(tmdbId));
    get(episodeListWriteCountAtom(tmdbId));
    const cache = get(progressCacheAtom);
    const today = get(todayAtom);
    const cachedProgress = getCurrentProgress(cache.getValue(tmdbId), today);
    if (cachedProgress) return cachedProgress;

    const marks = get(episodeMarksAtom(tmdbId));
    const progress = computeShowProgress(get(episodeListAtom(tmdbId)), marks, today);
    cache.setValue(tmdbId, { computedOn: today, progress });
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
    progress:
      getCurrentProgress(cache.getValue(item.tmdbId), today) ?? get(showProgressAtom(item.tmdbId)),
  }));
});

export const showProgressByIdAtom = atom(
  (get): ReadonlyMap<number, ShowProgress> =>
    new Map(get(libraryShowsAtom).map(({ item, progress }) => [item.tmdbId, progress])),
);

export const inProgressShowsAtom = atom((get) => getInProgressShows(get(libraryShowsAtom)));
