import { type Atom, atom } from "jotai/vanilla";

import {
  getHistoryEntries,
  type HistoryEntry,
  listTitleMonths,
  takeWholeMonths,
} from "@/core/history/history";
import type { MediaType } from "@/core/titles/title";

import { resolvedMarksAtom, watchedTitlesAtom } from "./watched-title-atoms";

const TITLE_MONTHS_PER_PAGE = 40;

export interface HistoryQuery {
  mediaType: MediaType | null;
  isUndatedOnly: boolean;
  pageCount: number;
}

const titleMonthsAtom = atom((get) => listTitleMonths(get(watchedTitlesAtom)));

export const hasHistoryAtom = atom((get) => get(titleMonthsAtom).length > 0);

export function createHistoryAtom({
  mediaType,
  isUndatedOnly,
  pageCount,
}: HistoryQuery): Atom<{ entries: HistoryEntry[]; hasNextPage: boolean }> {
  return atom((get) => {
    const titleMonths = get(titleMonthsAtom).filter(
      ({ item, month }) =>
        (mediaType === null || item.mediaType === mediaType) && (!isUndatedOnly || month === null),
    );
    const loadedMonths = takeWholeMonths(titleMonths, pageCount * TITLE_MONTHS_PER_PAGE);
    return {
      entries: getHistoryEntries(loadedMonths, (tmdbId) => get(resolvedMarksAtom(tmdbId))),
      hasNextPage: loadedMonths.length < titleMonths.length,
    };
  });
}

/** The entry whose date the Watch date screen changes. */
export const editedEntryAtom = atom<HistoryEntry | null>(null);
