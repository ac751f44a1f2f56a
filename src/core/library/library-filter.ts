import { memoize } from "es-toolkit";

import type { ShowProgress, ShowStatus } from "@/core/episodes/show-progress";
import { createSearchMatcher, toSearchText } from "@/core/text/search-text";

import type { LibraryItem, LibraryList } from "./library-item";

/** A show's status, which "Stop watching" overrides. */
export type ShowFilterStatus = ShowStatus | "stopped";

export function getShowFilterStatus(item: LibraryItem, progress: ShowProgress): ShowFilterStatus {
  return item.isStopped ? "stopped" : progress.status;
}

export function getOtherList(list: LibraryList): LibraryList {
  return list === "watched" ? "watchlist" : "watched";
}

const getTitleSearchText = memoize(toSearchText);

/** Returns the items whose title contains every word of `query`, in their given order. */
export function searchLibraryItems(items: LibraryItem[], query: string): LibraryItem[] {
  if (query === "") return items;
  const matchesQuery = createSearchMatcher(query);
  return items.filter((item) => matchesQuery(getTitleSearchText(item.title)));
}
