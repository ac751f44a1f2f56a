import type { ReactNode } from "react";

import { StarText } from "@/components/ui/star-text";
import type { LibraryItem } from "@/core/library/library-item";
import { formatAverageRating } from "@/lib/format-text";

type RatingProps = Pick<LibraryItem, "userRating" | "voteAverage">;

function formatRating({ userRating, voteAverage }: RatingProps): string | null {
  if (userRating !== null) return String(userRating);
  return voteAverage === null ? null : formatAverageRating(voteAverage);
}

export function getRatingLabel(ratings: RatingProps): string | null {
  const ratingText = formatRating(ratings);
  if (ratingText === null) return null;
  return `${ratings.userRating === null ? "community" : "your"} rating ${ratingText}`;
}

/** The user's rating in amber or, without one, the community's in grey. */
export function Rating(ratings: RatingProps): ReactNode {
  const ratingText = formatRating(ratings);
  if (ratingText === null) return null;
  const color = ratings.userRating === null ? "muted" : "accent";
  return (
    <StarText starColor={color} color={color}>
      {ratingText}
    </StarText>
  );
}
