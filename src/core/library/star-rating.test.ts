import { adjustRating, getRatingAtPosition, getStarFill } from "./star-rating";

test.each([
  [-0.1, null],
  [0.05, 1],
  [0.75, 8],
  [1.3, 10],
])("position %d gives rating %s", (position, expectedRating) => {
  expect(getRatingAtPosition(position)).toBe(expectedRating);
});

test.each([
  [null, 1, 1],
  [1, -1, null],
  [10, 1, 10],
])("rating %s adjusted by %d is %s", (rating, delta, expectedRating) => {
  expect(adjustRating(rating, delta)).toBe(expectedRating);
});

test("a rating of 7 fills three and a half stars", () => {
  expect([0, 1, 2, 3, 4].map((starIndex) => getStarFill(7, starIndex))).toEqual([1, 1, 1, 0.5, 0]);
});
