import { parseInteger, parseRating } from "./numbers";

test.each([
  ["336924", 336924],
  ["336,924", 336924],
  ["336.924", 336924],
  ["336\u00a0924", 336924],
  ["2016.0", 2016],
  ["2.016E+03", 2016],
  ["２０１６", 2016],
])("reads the integer %s", (text, expected) => {
  expect(parseInteger(text)).toBe(expected);
});

test.each(["6.46E+06", "1.5", "-3", "0x10", "n/a"])("rejects the integer %s", (text) => {
  expect(parseInteger(text)).toBeUndefined();
});

test.each([
  ["0.5", 1],
  ["3,5", 7],
  ["4.5E+00", 9],
  ["5", 10],
])("doubles the star rating %s", (text, expected) => {
  expect(parseRating(text, 5)).toBe(expected);
});

test.each(["0", "3.7", "8", "NaN", "Infinity", "about 4"])("rejects the star rating %s", (text) => {
  expect(parseRating(text, 5)).toBeUndefined();
});
