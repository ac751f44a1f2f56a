import type { TitleSummary } from "./title";

/** Returns a sorted copy of `titles`. Undated titles come last in both directions. */
export function sortByReleaseDate<Title extends Pick<TitleSummary, "releaseDate">>(
  titles: Iterable<Title>,
  direction: "ascending" | "descending",
): Title[] {
  const sign = direction === "ascending" ? 1 : -1;
  return [...titles].sort(({ releaseDate: left }, { releaseDate: right }) => {
    if (left === right) return 0;
    if (left === null) return 1;
    if (right === null) return -1;
    return left < right ? -sign : sign;
  });
}
