import { createSearchMatcher, toSearchText } from "@/core/text/search-text";

import type { CreditedPerson } from "./credits";

const GROUP_PREDICATES = {
  all: (): boolean => true,
  cast: (person: CreditedPerson): boolean => person.isCast,
  crew: (person: CreditedPerson): boolean => person.isCrew,
};

export type CreditGroup = keyof typeof GROUP_PREDICATES;

/** Returns the people in `group` whose name, characters or jobs match `query`. */
export function filterCredits(
  credits: readonly CreditedPerson[],
  group: CreditGroup,
  query: string,
): CreditedPerson[] {
  const people = credits.filter(GROUP_PREDICATES[group]);
  if (query === "") return people;
  const isMatch = createSearchMatcher(query);
  return people.filter(({ name, roles }) => isMatch(toSearchText([name, ...roles].join(" "))));
}
