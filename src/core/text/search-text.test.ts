import { createSearchMatcher, toSearchText } from "./search-text";

test.each([
  ["case", "ARRIVAL", "Arrival"],
  ["accents in the text", "shogun", "Shōgun"],
  ["accents in the query", "élf", "Elf"],
  ["word order", "runner blade", "Blade Runner 2049"],
  ["a hyphen", "spiderman", "Spider-Man"],
  ["the keyboard's curly apostrophe", "ocean’s", "Ocean's Eleven"],
  ["surrounding spaces", "  dune ", "Dune"],
])("matching ignores %s", (_difference, query, text) => {
  expect(createSearchMatcher(query)(toSearchText(text))).toBe(true);
});

test("every word of the query must occur", () => {
  expect(createSearchMatcher("blade trinity")(toSearchText("Blade Runner"))).toBe(false);
});

test("regular expression syntax in the query is matched literally", () => {
  expect(createSearchMatcher("(500")(toSearchText("(500) Days of Summer"))).toBe(true);
});
