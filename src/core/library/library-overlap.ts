import { getTitleKey, type TitleKey, type TitleRef } from "@/core/titles/title";

import type { LibraryItem } from "./library-item";

export function countWatchedTitles(
  titles: readonly TitleRef[],
  libraryItems: ReadonlyMap<TitleKey, LibraryItem>,
): number {
  return titles.filter((title) => libraryItems.get(getTitleKey(title))?.list === "watched").length;
}

export function getTitlesOutsideLibrary<Title extends TitleRef>(
  titles: readonly Title[],
  libraryItems: ReadonlyMap<TitleKey, LibraryItem>,
): Title[] {
  return titles.filter((title) => !libraryItems.has(getTitleKey(title)));
}
