import { attempt } from "es-toolkit";
import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";
import { z } from "zod";

import { resolveMarks } from "@/core/episodes/marked-episodes";
import {
  getMovieWatchTotal,
  getShowWatchTotals,
  type WatchedTitle,
  watchTotalSchema,
} from "@/core/history/watch-totals";

import { readCachedJson } from "./cached-json";
import {
  episodeMarksAtom,
  libraryItemsAtom,
  libraryStorageAtom,
  markRevisionAtom,
} from "./library-atoms";
import { episodeListWriteCountAtom } from "./metadata-state";
import { getWatchTotalsKey } from "./storage-keys";
import { episodeListAtom, titleMetadataLookupAtom } from "./title-metadata-atoms";

const watchTotalsSchema = z.compile(z.array(watchTotalSchema));

export const resolvedMarksAtom = atomFamily((tmdbId: number) =>
  atom((get) => resolveMarks(get(episodeListAtom(tmdbId)), get(episodeMarksAtom(tmdbId)))),
);

/** Marks and episodes are read only if the stored totals are outdated. */
const showWatchTotalsAtom = atomFamily((tmdbId: number) =>
  atom((get) => {
    // Writing the marks or the episode list removes the stored value.
    get(markRevisionAtom(tmdbId));
    get(episodeListWriteCountAtom(tmdbId));
    const storage = get(libraryStorageAtom);
    const cachedTotals = readCachedJson(storage, getWatchTotalsKey(tmdbId), watchTotalsSchema);
    if (cachedTotals) return cachedTotals;

    const totals = getShowWatchTotals(get(resolvedMarksAtom(tmdbId)));
    attempt(() => storage.set(getWatchTotalsKey(tmdbId), JSON.stringify(totals)));
    return totals;
  }),
);

/** The titles in Watched, and the Watchlist's shows that have marks. */
export const watchedTitlesAtom = atom((get) => {
  const findMetadata = get(titleMetadataLookupAtom);
  const titles: WatchedTitle[] = [];
  for (const item of get(libraryItemsAtom).values()) {
    const metadata = findMetadata(item.key);
    const isShow = item.mediaType === "tv";
    const totals = isShow
      ? get(showWatchTotalsAtom(item.tmdbId))
      : [getMovieWatchTotal(item, metadata?.runtimeMinutes ?? null)];
    if (item.list === "watched" || (isShow && totals.length > 0)) {
      titles.push({ item, totals, genreIds: metadata?.genreIds ?? null });
    }
  }
  return titles;
});
