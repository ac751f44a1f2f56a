import { createCache, getRecommendedIds } from "#tests/support/recommendation-fixtures";
import { createItem } from "#tests/support/title-fixtures";
import type { LibraryItem } from "@/core/library/library-item";

import { type BecauseRow, getBecauseRows } from "./because-rows";
import { type ForYouPage, selectForYouPage } from "./for-you-page";
import { createTasteProfile } from "./taste-profile";

const TWO_ITEMS = [createItem(1), createItem(2)];

function createRows(items: LibraryItem[], listsByMovieId: Record<number, number[]>): BecauseRow[] {
  return getBecauseRows(createTasteProfile({ items }), createCache(listsByMovieId));
}

function getRowIds({ becauseRows }: ForYouPage): number[][] {
  return becauseRows.map((row) => getRecommendedIds(row.recommendations));
}

describe("selectForYouPage", () => {
  test("shows a title only in the row of its strongest seed", () => {
    const becauseRows = createRows(TWO_ITEMS, { 2: [11, 12, 13], 1: [13, 14, 15, 16] });
    const page = selectForYouPage({ topPicks: [], becauseRows }, () => true);
    expect(getRowIds(page)).toEqual([
      [11, 12, 13],
      [14, 15, 16],
    ]);
  });

  test("does not repeat a top pick in a row", () => {
    const becauseRows = createRows(TWO_ITEMS, { 2: [11, 12, 13, 14] });
    const topPicks = becauseRows.flatMap((row) => row.recommendations.slice(0, 1));
    expect(getRowIds(selectForYouPage({ topPicks, becauseRows }, () => true))).toEqual([
      [12, 13, 14],
    ]);
  });

  test("drops a row that the filter leaves with fewer than three titles", () => {
    const becauseRows = createRows(TWO_ITEMS, { 2: [11, 12, 13], 1: [14, 15, 16] });
    const page = selectForYouPage({ topPicks: [], becauseRows }, ({ key }) => key !== "movie-11");
    expect(getRowIds(page)).toEqual([[14, 15, 16]]);
  });

  test("has no row for a disliked title", () => {
    const becauseRows = createRows([createItem(1, { userRating: 3 })], { 1: [11, 12, 13] });
    expect(getRowIds(selectForYouPage({ topPicks: [], becauseRows }, () => true))).toEqual([]);
  });
});
