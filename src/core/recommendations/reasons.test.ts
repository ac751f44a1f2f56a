import { createItem } from "#tests/support/title-fixtures";

import { formatReason } from "./reasons";

describe("formatReason", () => {
  test("cites a high rating", () => {
    expect(formatReason(createItem(1, { title: "Arrival", userRating: 9 }))).toBe(
      "Because you rated Arrival 9",
    );
  });

  test("puts a title that ends in a digit in quotes", () => {
    expect(formatReason(createItem(1, { title: "Paddington 2", userRating: 9 }))).toBe(
      "Because you rated “Paddington 2” 9",
    );
  });

  test("shortens a long title between words", () => {
    const title = "The Assassination of Jesse James by the Coward Robert Ford";
    expect(formatReason(createItem(1, { title, userRating: 8 }))).toBe(
      "Because you rated The Assassination of Jesse James by the… 8",
    );
  });

  test("does not cite a mediocre rating", () => {
    expect(formatReason(createItem(1, { title: "Arrival", userRating: 6 }))).toBe(
      "Because you watched Arrival",
    );
  });

  test("does not claim that a Watchlist title was watched", () => {
    expect(formatReason(createItem(1, { title: "Dark", list: "watchlist" }))).toBe(
      "Because Dark is on your Watchlist",
    );
  });
});
