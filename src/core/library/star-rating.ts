import { clamp } from "es-toolkit";

export const STAR_COUNT = 5;
const POINTS_PER_STAR = 2;
export const MAX_RATING = STAR_COUNT * POINTS_PER_STAR;

/** A value below 1 clears the rating. */
function toRating(points: number): number | null {
  return points < 1 ? null : Math.min(points, MAX_RATING);
}

/** `position` is 0 at the left edge of the stars and 1 at the right edge. */
export function getRatingAtPosition(position: number): number | null {
  return toRating(Math.ceil(position * MAX_RATING));
}

export function adjustRating(rating: number | null, delta: number): number | null {
  return toRating((rating ?? 0) + delta);
}

/** Returns the filled fraction of the star at `starIndex`: 0, 0.5 or 1. */
export function getStarFill(rating: number | null, starIndex: number): number {
  return clamp((rating ?? 0) / POINTS_PER_STAR - starIndex, 0, 1);
}
