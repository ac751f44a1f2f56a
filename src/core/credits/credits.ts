import { uniqBy } from "es-toolkit";

import type { PersonSummary } from "./person";
import { appendRole } from "./roles";

/** One character or job of one person in a title. */
export interface Credit {
  person: PersonSummary;
  role: string | null;
}

export interface CreditedPerson extends PersonSummary {
  roles: readonly string[];
  isCast: boolean;
  isCrew: boolean;
}

/** TMDB gives crew no billing order, so these jobs come first, in this order. */
const PRINCIPAL_JOBS = [
  "Creator",
  "Director",
  "Screenplay",
  "Writer",
  "Story",
  "Novel",
  "Producer",
  "Executive Producer",
  "Original Music Composer",
  "Director of Photography",
  "Editor",
];

const JOB_RANKS = new Map<string | null, number>(PRINCIPAL_JOBS.map((job, index) => [job, index]));

function getJobRank({ role }: Credit): number {
  return JOB_RANKS.get(role) ?? PRINCIPAL_JOBS.length;
}

/**
 * Returns one entry per person, at the position of their first credit, with cast before crew.
 * `cast` must be in billing order.
 */
export function mergeCredits(cast: readonly Credit[], crew: readonly Credit[]): CreditedPerson[] {
  const peopleById = new Map<number, CreditedPerson>();

  function addCredit({ person, role }: Credit, flag: "isCast" | "isCrew"): void {
    const entry = peopleById.get(person.personId) ?? {
      ...person,
      roles: [],
      isCast: false,
      isCrew: false,
    };
    entry.roles = appendRole(entry.roles, role);
    entry[flag] = true;
    peopleById.set(person.personId, entry);
  }

  const rankedCrew = [...crew].sort((left, right) => getJobRank(left) - getJobRank(right));
  for (const credit of cast) addCredit(credit, "isCast");
  for (const credit of rankedCrew) addCredit(credit, "isCrew");
  return [...peopleById.values()];
}

export function getDirectors(crew: readonly Credit[]): PersonSummary[] {
  const directors = crew.filter(({ role }) => role === "Director").map(({ person }) => person);
  return uniqBy(directors, (person) => person.personId);
}
