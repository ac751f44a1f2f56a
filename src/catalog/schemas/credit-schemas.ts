import { z } from "zod";

import type { Credit } from "@/core/credits/credits";
import type { PersonSummary } from "@/core/credits/person";
import { tmdbIdSchema } from "@/core/titles/title";

import { createListSchema, optionalTextSchema } from "./field-schemas";

export const personRowSchema = z.object({
  id: tmdbIdSchema,
  name: z.string().min(1),
  profile_path: optionalTextSchema,
});
type PersonRow = z.infer<typeof personRowSchema>;

export function toPersonSummary(row: PersonRow): PersonSummary {
  return { personId: row.id, name: row.name, profilePath: row.profile_path };
}

/** Returns one credit per role. A person without roles still gets one. */
function toCredits(row: PersonRow, roles: (string | null)[]): Credit[] {
  const person = toPersonSummary(row);
  return roles.length === 0 ? [{ person, role: null }] : roles.map((role) => ({ person, role }));
}

function compareBillingOrder(left: { order: number }, right: { order: number }): number {
  return left.order - right.order;
}

const castRowSchema = personRowSchema.extend({ order: z.number().catch(Number.MAX_SAFE_INTEGER) });

export const movieCreditsSchema = z
  .object({
    cast: createListSchema(castRowSchema.extend({ character: optionalTextSchema })),
    crew: createListSchema(personRowSchema.extend({ job: optionalTextSchema })),
  })
  .transform(({ cast, crew }) => ({
    cast: cast.sort(compareBillingOrder).flatMap((row) => toCredits(row, [row.character])),
    crew: crew.flatMap((row) => toCredits(row, [row.job])),
  }))
  .catch({ cast: [], crew: [] });

const charactersSchema = createListSchema(
  z.object({ character: optionalTextSchema }).transform(({ character }) => character),
);
const jobsSchema = createListSchema(
  z.object({ job: optionalTextSchema }).transform(({ job }) => job),
);

export const aggregateCreditsSchema = z
  .object({
    cast: createListSchema(castRowSchema.extend({ roles: charactersSchema })),
    crew: createListSchema(personRowSchema.extend({ jobs: jobsSchema })),
  })
  .transform(({ cast, crew }) => ({
    cast: cast.sort(compareBillingOrder).flatMap((row) => toCredits(row, row.roles)),
    crew: crew.flatMap((row) => toCredits(row, row.jobs)),
  }))
  .catch({ cast: [], crew: [] });
