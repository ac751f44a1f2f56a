import type { LibraryItem } from "@/core/library/library-item";

/** A lower rating is no reason to recommend anything, so the reason names the list instead. */
const MIN_QUOTED_RATING = 7;

/** Returns the sentence that explains a recommendation to which `seedItem` contributed. */
export function formatReason({ title, list, userRating }: LibraryItem): string {
  if (userRating !== null && userRating >= MIN_QUOTED_RATING) {
    return `Because you rated ${title} ${userRating}`;
  }
  return list === "watchlist"
    ? `Because ${title} is on your Watchlist`
    : `Because you watched ${title}`;
}
