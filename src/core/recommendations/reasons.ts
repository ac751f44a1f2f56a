import type { LibraryItem } from "@/core/library/library-item";

/** A lower rating is no reason to recommend anything, so the reason names the list instead. */
const MIN_CITED_RATING = 7;

/** Returns the sentence that explains a recommendation to which `seedItem` contributed. */
export function formatReason({ title, list, userRating }: LibraryItem): string {
  if (userRating !== null && userRating >= MIN_CITED_RATING) {
    // Without quotes, a title that ends in a digit would run into the rating.
    const delimitedTitle = /\d$/.test(title) ? `“${title}”` : title;
    return `Because you rated ${delimitedTitle} ${userRating}`;
  }
  return list === "watchlist"
    ? `Because ${title} is on your Watchlist`
    : `Because you watched ${title}`;
}
