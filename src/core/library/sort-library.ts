import type { LibraryItem } from "./library-item";
import type { SortField } from "./settings";
import { getTitleSortKey } from "./title-order";

export interface LibrarySort {
  field: SortField;
  isDescending: boolean;
}

/** A newly selected `field` starts ascending for titles, and descending for the others. */
export function selectSortField(sort: LibrarySort, field: SortField): LibrarySort {
  return field === sort.field ? sort : { field, isDescending: field !== "title" };
}

/** Null sorts last. The title sort has no value, so that only the title decides. */
const VALUE_GETTERS: Record<SortField, (item: LibraryItem) => number | null> = {
  dateAdded: (item) => item.listChangedAt,
  title: () => null,
  releaseYear: (item) => item.releaseYear,
  rating: (item) => item.userRating ?? item.voteAverage,
};

function compareStrings(first: string, second: string): number {
  if (first < second) return -1;
  return first === second ? 0 : 1;
}

/** Returns a sorted copy. Items without a value come last in both directions; ties go by title. */
export function sortLibraryItems(items: readonly LibraryItem[], sort: LibrarySort): LibraryItem[] {
  const getValue = VALUE_GETTERS[sort.field];
  const direction = sort.isDescending ? -1 : 1;
  const titleDirection = sort.field === "title" ? direction : 1;
  return items
    .map((item) => {
      const value = getValue(item);
      const rank = value === null ? Number.MAX_SAFE_INTEGER : value * direction;
      return { item, rank, sortKey: getTitleSortKey(item.title) };
    })
    .sort(
      (a, b) =>
        a.rank - b.rank ||
        compareStrings(a.sortKey, b.sortKey) * titleDirection ||
        compareStrings(a.item.key, b.item.key),
    )
    .map(({ item }) => item);
}
