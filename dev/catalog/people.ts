import { groupBy, orderBy, uniq } from "es-toolkit";

import { PROMINENT_PEOPLE, TITLE_DEFINITIONS } from "./catalog-data";
import type { Person, TitleDefinition } from "./data-schemas";

/** People without an entry in people.json are numbered from here, in order of first credit. */
const FIRST_DERIVED_ID = 8_000_000;
const BIOGRAPHY_TITLE_COUNT = 2;

const DEPARTMENTS_BY_JOB: Record<string, string> = {
  Creator: "Creator",
  Director: "Directing",
  Screenplay: "Writing",
  Writer: "Writing",
  Story: "Writing",
  Novel: "Writing",
  Producer: "Production",
  "Executive Producer": "Production",
  "Director of Photography": "Camera",
  Editor: "Editing",
  "Original Music Composer": "Sound",
};

interface Credit {
  personName: string;
  department: string;
  title: TitleDefinition;
}

export function getDepartment(job: string): string {
  return DEPARTMENTS_BY_JOB[job] ?? "Crew";
}

function listCredits(title: TitleDefinition): Credit[] {
  const creators = title.mediaType === "tv" ? title.creators : [];
  return [
    ...Object.keys(title.cast).map((personName) => ({ personName, department: "Acting", title })),
    ...creators.map((personName) => ({ personName, department: "Writing", title })),
    ...Object.entries(title.crew).flatMap(([personName, jobs]) =>
      jobs.map((job) => ({ personName, department: getDepartment(job), title })),
    ),
  ];
}

function derivePerson(id: number, name: string, credits: Credit[]): Person {
  const department = credits[0]?.department ?? "Crew";
  const rankedCredits = orderBy(credits, [({ title }) => title.voteCount], ["desc"]);
  const titleNames = uniq(rankedCredits.map(({ title }) => title.name));
  const verb = department === "Acting" ? "appears in" : "worked on";
  const biography = `${name} ${verb} ${titleNames.slice(0, BIOGRAPHY_TITLE_COUNT).join(" and ")}.`;
  return { id, name, department, biography };
}

/** Everybody who is credited on a title. */
export const PEOPLE: Person[] = Object.entries(
  groupBy(TITLE_DEFINITIONS.flatMap(listCredits), (credit) => credit.personName),
).map(
  ([name, credits], index) =>
    PROMINENT_PEOPLE.find((person) => person.name === name) ??
    derivePerson(FIRST_DERIVED_ID + index, name, credits),
);

const PEOPLE_BY_NAME = new Map(PEOPLE.map((person) => [person.name, person]));

export function getPersonByName(name: string): Person {
  const person = PEOPLE_BY_NAME.get(name);
  if (!person) throw new RangeError(`name "${name}" matches no credited person.`);
  return person;
}

export function getPersonPopularity(person: Person): number {
  return PROMINENT_PEOPLE.includes(person) ? 8 : 1;
}
