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
  expect(addRecentSearch([..."12345678"], "dune")).toEqual(["dune", ..."1234567"]);
});
