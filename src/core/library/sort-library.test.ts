import { createItem } from "#tests/support/title-fixtures";
import type { LibraryItem } from "@/core/library/library-item";
import type { SortField } from "@/core/library/settings";

import { type LibrarySort, selectSortField, sortLibraryItems } from "./sort-library";

function getSortedTitles(
  itemFields: Partial<LibraryItem>[],
  field: SortField,
  isDescending: boolean,
): string[] {
  const items = itemFields.map((fields, index) => createItem(index + 1, fields));
  return sortLibraryItems(items, { field, isDescending }).map((item) => item.title);
}

test.each([
  ["ignores case", ["alien", "Brazil", "cars"]],
  ["ignores accents", ["Amélie", "American Beauty", "Elf", "Élite", "Eternals"]],
  ['ignores a leading "The" or "A"', ["The Batman", "Dune", "A Quiet Place", "Rocky"]],
  ['keeps words that only start with "The"', ["Rocky", "Thelma", "Up"]],
  ["ignores leading punctuation", ["Amadeus", "…And Justice for All", "The 'Burbs", "Cars"]],
  ["compares numbers by value", ["2 Fast 2 Furious", "10 Cloverfield Lane", "300", "1917"]],
  ["puts a title before its extensions", ["Dune", "Dune: Part Two"]],
  ["keeps titles in other scripts apart", ["Zodiac", "Брат", "Сталкер"]],
])("the title sort %s", (_rule, expectedTitles) => {
  const itemFields = expectedTitles.map((title) => ({ title })).reverse();
  expect(getSortedTitles(itemFields, "title", false)).toEqual(expectedTitles);
});

test("the title sort can be descending", () => {
  expect(getSortedTitles([{ title: "Alien" }, { title: "Up" }], "title", true)).toEqual([
    "Up",
    "Alien",
  ]);
});

test("the date sort uses listChangedAt and not dateAdded", () => {
  const itemFields = [
    { title: "Added", dateAdded: 2, listChangedAt: 2 },
    { title: "Moved", dateAdded: 1, listChangedAt: 3 },
  ];
  expect(getSortedTitles(itemFields, "dateAdded", true)).toEqual(["Moved", "Added"]);
});

test("the rating sort prefers userRating to voteAverage", () => {
  const itemFields = [
    { title: "Rated 5", userRating: 5, voteAverage: 9 },
    { title: "Community 7", userRating: null, voteAverage: 7 },
  ];
  expect(getSortedTitles(itemFields, "rating", true)).toEqual(["Community 7", "Rated 5"]);
});

test.each([
  ["rating", true],
  ["rating", false],
  ["releaseYear", true],
  ["releaseYear", false],
] as const)("a missing %s sorts last when isDescending is %s", (field, isDescending) => {
  const itemFields = [
    { title: "Missing", voteAverage: null, releaseYear: null },
    { title: "Present" },
  ];
  expect(getSortedTitles(itemFields, field, isDescending)).toEqual(["Present", "Missing"]);
});

test("ties in a descending sort are in ascending title order", () => {
  const itemFields = [{ title: "Up" }, { title: "Alien" }];
  expect(getSortedTitles(itemFields, "releaseYear", true)).toEqual(["Alien", "Up"]);
});

test.each([
  ["title", false],
  ["releaseYear", true],
  ["rating", true],
] as const)("selecting %s sets isDescending to %s", (field, isDescending) => {
  const sort: LibrarySort = { field: "dateAdded", isDescending: !isDescending };
  expect(selectSortField(sort, field)).toEqual({ field, isDescending });
});

test("selecting the current field keeps its direction", () => {
  expect(selectSortField({ field: "title", isDescending: true }, "title").isDescending).toBe(true);
});
