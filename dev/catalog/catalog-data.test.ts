import { uniq } from "es-toolkit";

import { PROMINENT_PEOPLE, TITLE_DEFINITIONS } from "./catalog-data";
import { PEOPLE } from "./people";

test("defines each title once", () => {
  const titleKeys = TITLE_DEFINITIONS.map(({ mediaType, id }) => `${mediaType}-${id}`);

  expect(titleKeys).toEqual(uniq(titleKeys));
});

test("gives each person a distinct id", () => {
  const personIds = PEOPLE.map((person) => person.id);

  expect(personIds).toEqual(uniq(personIds));
});

test("credits everybody in people.json on a title", () => {
  expect(PROMINENT_PEOPLE.filter((person) => !PEOPLE.includes(person))).toEqual([]);
});
