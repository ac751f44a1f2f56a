import truncate from "es-toolkit/compat/truncate";

import type { LibraryItem } from "@/core/library/library-item";

/** A lower rating is no reason to recommend anything, so the reason names the list instead. */
const MIN_CITED_RATING = 7;

/** A longer title would push the rest of the sentence out of its two lines. */
const MAX_TITLE_LENGTH = 40;

/** Returns the sentence that explains a recommendation to which `seedItem` contributed. */
export function formatReason(seedItem: LibraryItem): string {
  const { list, userRating } = seedItem;
  const title = truncate(seedItem.title, {
    length: MAX_TITLE_LENGTH,
    separator: " ",
    omission: "…",
  });
  if (userRating !== null && userRating >= MIN_CITED_RATING) {
    // Without quotes, a title that ends in a digit would run into the rating.
    const delimitedTitle = /\d$/.test(title) ? `“${title}”` : title;
    return `Because you rated ${delimitedTitle} ${userRating}`;
  }
  return list === "watchlist"
    ? `Because ${title} is on your Watchlist`
    : `Because you watched ${title}`;
}
