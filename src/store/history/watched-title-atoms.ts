import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";
import { z } from "zod";

import { resolveMarks } from "@/core/episodes/marked-episodes";
import {
  getMovieWatchTotal,
  getShowWatchTotals,
  type WatchedTitle,
  type WatchTotal,
  watchTotalSchema,
} from "@/core/history/watch-totals";
import { timeZoneOffsetAtom } from "@/store/environment";
import {
  allMarksRevisionAtom,
  episodeMarksAtom,
  libraryItemsAtom,
  libraryStorageAtom,
} from "@/store/library-atoms";
import { allEpisodeListsWriteCountAtom } from "@/store/metadata/metadata-state";
import { episodeListAtom, titleMetadataLookupAtom } from "@/store/metadata/title-metadata-atoms";
import { ShowValueCache } from "@/store/storage/show-value-cache";
import { getWatchTotalsKey } from "@/store/storage/storage-keys";

/** The month of a watch time depends on the time zone. */
const totalsEntrySchema = z.compile(
  z.object({ timeZoneOffset: z.number(), totals: z.array(watchTotalSchema) }),
);

const totalsCacheAtom = atom(
  (get) => new ShowValueCache(get(libraryStorageAtom), getWatchTotalsKey, totalsEntrySchema),
);

export const resolvedMarksAtom = atomFamily((tmdbId: number) =>
  atom((get) => resolveMarks(get(episodeListAtom(tmdbId)), get(episodeMarksAtom(tmdbId)))),
);

/** The titles in Watched, and the Watchlist's shows that have marks. */
export const watchedTitlesAtom = atom((get) => {
  get(allMarksRevisionAtom);
  get(allEpisodeListsWriteCountAtom);
  const cache = get(totalsCacheAtom);
  const timeZoneOffset = get(timeZoneOffsetAtom);
  const findMetadata = get(titleMetadataLookupAtom);

  /** Reads marks and episodes only if the stored totals are outdated. */
  function loadShowTotals(tmdbId: number): WatchTotal[] {
    const entry = cache.getValue(tmdbId);
    if (entry?.timeZoneOffset === timeZoneOffset) return entry.totals;
    const totals = getShowWatchTotals(get(resolvedMarksAtom(tmdbId)));
    cache.setValue(tmdbId, { timeZoneOffset, totals });
    return totals;
  }

  const titles: WatchedTitle[] = [];
  for (const item of get(libraryItemsAtom).values()) {
    const metadata = findMetadata(item.key);
    const isShow = item.mediaType === "tv";
    const totals = isShow
      ? loadShowTotals(item.tmdbId)
      : [getMovieWatchTotal(item, metadata?.runtimeMinutes ?? null)];
    if (item.list === "watched" || (isShow && totals.length > 0)) {
      titles.push({ item, totals, genreIds: metadata?.genreIds ?? null });
    }
  }
  return titles;
});
