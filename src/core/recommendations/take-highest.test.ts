import { takeHighest } from "./take-highest";

function takeLongest(words: string[], count: number) {
  return takeHighest(words, count, (word) => word.length);
}

test("returns the highest scores in descending order", () => {
  expect(takeLongest(["bb", "a", "dddd", "ccc"], 2)).toEqual(["dddd", "ccc"]);
});

test("equal scores keep their order, up to count", () => {
  expect(takeLongest(["b", "a", "c"], 2)).toEqual(["b", "a"]);
});

test("returns every item if there are fewer than count", () => {
  expect(takeLongest(["a", "bb"], 5)).toEqual(["bb", "a"]);
});
