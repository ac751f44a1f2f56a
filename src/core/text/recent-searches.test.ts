import { addRecentSearch } from "./recent-searches";

test("a new query comes first", () => {
  expect(addRecentSearch(["dune"], "arrival")).toEqual(["arrival", "dune"]);
});

test("a repeated query moves to the front", () => {
  expect(addRecentSearch(["dune", "arrival"], "Arrival")).toEqual(["Arrival", "dune"]);
});

test("a query replaces the latest one that it extends", () => {
  expect(addRecentSearch(["arr", "dune"], "arrival")).toEqual(["arrival", "dune"]);
});

test("deleting characters from the latest query adds nothing", () => {
  expect(addRecentSearch(["arrival", "dune"], "arr")).toEqual(["arrival", "dune"]);
});

test("the ninth query drops the oldest", () => {
  const queries = addRecentSearch(["1", "2", "3", "4", "5", "6", "7", "8"], "dune");
  expect(queries).toEqual(["dune", "1", "2", "3", "4", "5", "6", "7"]);
});
