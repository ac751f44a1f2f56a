import { decodePayload, encodePayload } from "./record-payload";

const RATING = { recordType: "rating", mediaType: "tv", tmdbId: 1, modifiedAt: 5, deleted: false };
const REGION = { recordType: "setting", name: "region", modifiedAt: 5, deleted: false };

test("a payload holds the schema version and the record's fields", () => {
  expect(encodePayload({ recordType: "libraryReset", modifiedAt: 5, deleted: false })).toBe(
    '{"schemaVersion":1,"recordType":"libraryReset","modifiedAt":5,"deleted":false}',
  );
});

test("a payload of a newer schema version is not validated", () => {
  expect(decodePayload('{"schemaVersion":2,"recordType":"note"}')).toEqual({
    kind: "newerVersion",
  });
});

test.each([
  ["malformed JSON", "{"],
  ["no schema version", JSON.stringify({ ...RATING, userRating: 7 })],
  ["a rating above 10", JSON.stringify({ schemaVersion: 1, ...RATING, userRating: 11 })],
  ["a setting of the wrong type", JSON.stringify({ schemaVersion: 1, ...REGION, value: true })],
])("a payload with %s is invalid", (_description, payload) => {
  expect(decodePayload(payload)).toEqual({ kind: "invalid" });
});
