import { partition } from "es-toolkit";

import type { CreditedPerson } from "./credits";
import type { PersonSummary } from "./person";

/** A phone shows three whole cards, so the third is the last that needs no scrolling. */
const LEAD_ACTOR_COUNT = 2;
const MAX_FEATURED_COUNT = 20;

/** Returns the people of Title Detail's row: the lead actors, `creators`, then the others. */
export function selectFeaturedCredits(
  credits: readonly CreditedPerson[],
  creators: readonly PersonSummary[],
): CreditedPerson[] {
  const creatorIds = new Set(creators.map(({ personId }) => personId));
  const [creatorCredits, otherCredits] = partition(
    credits.slice(LEAD_ACTOR_COUNT),
    ({ personId }) => creatorIds.has(personId),
  );
  const leadCredits = credits.slice(0, LEAD_ACTOR_COUNT);
  return [...leadCredits, ...creatorCredits, ...otherCredits].slice(0, MAX_FEATURED_COUNT);
}
