import { partition } from "es-toolkit";
import { atom } from "jotai/vanilla";
import { atomWithDefault } from "jotai/vanilla/utils";

import {
  getOtherList,
  getShowFilterStatus,
  searchLibraryItems,
  type ShowFilterStatus,
} from "@/core/library/library-filter";
import type { LibraryItem, LibraryList } from "@/core/library/library-item";
import { type LibrarySort, sortLibraryItems } from "@/core/library/sort-library";
import { isOnServices } from "@/core/recommendations/my-services";
import type { MediaType } from "@/core/titles/title";
import { showProgressAtom } from "@/store/episodes/show-progress-atoms";
import { titleMetadataLookupAtom } from "@/store/metadata/title-metadata-atoms";

import { libraryItemsAtom, settingsAtom } from "./library-atoms";

/** A null or false field accepts every item. */
interface LibraryFilter {
  mediaType: MediaType | null;
  showStatus: ShowFilterStatus | null;
  isOnServicesOnly: boolean;
}

export const NO_LIBRARY_FILTER: LibraryFilter = {
  mediaType: null,
  showStatus: null,
  isOnServicesOnly: false,
};

export const defaultSortAtom = atom((get): LibrarySort => {
  const { defaultSort, sortDescending } = get(settingsAtom);
  return { field: defaultSort, isDescending: sortDescending };
});

// The choices on the Library screen. They last until the app quits.
export const selectedListAtom = atom<LibraryList>("watched");
export const librarySortAtom = atomWithDefault((get) => get(defaultSortAtom));
export const libraryFilterAtom = atom(NO_LIBRARY_FILTER);
export const libraryQueryAtom = atom("");

export const itemsByListAtom = atom((get): Record<LibraryList, LibraryItem[]> => {
  const items = [...get(libraryItemsAtom).values()];
  const [watched, watchlist] = partition(items, (item) => item.list === "watched");
  return { watched, watchlist };
});

// Each step is an atom of its own, so that a keystroke or a chip repeats no sort.
const sortedItemsAtom = atom((get) =>
  sortLibraryItems(get(itemsByListAtom)[get(selectedListAtom)], get(librarySortAtom)),
);

const filteredItemsAtom = atom((get) => {
  const { mediaType, showStatus, isOnServicesOnly } = get(libraryFilterAtom);
  let items = get(sortedItemsAtom);
  if (mediaType !== null) items = items.filter((item) => item.mediaType === mediaType);
  if (mediaType === "tv" && showStatus !== null) {
    items = items.filter(
      (item) => getShowFilterStatus(item, get(showProgressAtom(item.tmdbId))) === showStatus,
    );
  }
  if (isOnServicesOnly) {
    const findMetadata = get(titleMetadataLookupAtom);
    const settings = get(settingsAtom);
    items = items.filter((item) => isOnServices(findMetadata(item.key), settings));
  }
  return items;
});

export const visibleItemsAtom = atom((get) =>
  searchLibraryItems(get(filteredItemsAtom), get(libraryQueryAtom)),
);

/** The two lists offer different filters, so selecting one keeps only the type filter. */
export const selectListAtom = atom(null, (_get, set, list: LibraryList) => {
  set(selectedListAtom, list);
  set(libraryFilterAtom, ({ mediaType }) => ({ ...NO_LIBRARY_FILTER, mediaType }));
});

/** Leaves an empty list if the other one has titles. */
export const selectNonEmptyListAtom = atom(null, (get, set) => {
  const itemsByList = get(itemsByListAtom);
  const list = get(selectedListAtom);
  const otherList = getOtherList(list);
  if (itemsByList[list].length === 0 && itemsByList[otherList].length > 0) {
    set(selectListAtom, otherList);
  }
});
