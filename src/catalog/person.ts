import type { UseQueryOptions } from "@tanstack/react-query";
import { z } from "zod";

import { buildFilmography, type TitleCredit } from "@/core/credits/filmography";
import type { PersonDetail } from "@/core/credits/person";

import type { CatalogClient } from "./catalog-client";
import type { RequestOptions } from "./request-scheduler";
import { personRowSchema, toPersonSummary } from "./schemas/credit-schemas";
import { createListSchema, optionalDateSchema, optionalTextSchema } from "./schemas/field-schemas";
import { taggedMovieRowSchema, taggedShowRowSchema, toTitleSummary } from "./schemas/title-schemas";

// A cast row has `character`, and a crew row has `job`.
const roleFields = { character: z.string().nullish(), job: z.string().nullish() };

const titleCreditsSchema = createListSchema(
  z
    .discriminatedUnion("media_type", [
      taggedMovieRowSchema.extend(roleFields),
      taggedShowRowSchema.extend(roleFields),
    ])
    .transform((row): TitleCredit => ({
      title: toTitleSummary(row),
      role: row.character || row.job || null,
    })),
);

const personDetailSchema = personRowSchema
  .extend({
    known_for_department: optionalTextSchema,
    biography: optionalTextSchema,
    birthday: optionalDateSchema,
    deathday: optionalDateSchema,
    combined_credits: z.object({ cast: titleCreditsSchema, crew: titleCreditsSchema }),
  })
  .transform((body): PersonDetail => ({
    ...toPersonSummary(body),
    knownForDepartment: body.known_for_department,
    biography: body.biography,
    birthDate: body.birthday,
    deathDate: body.deathday,
    filmography: buildFilmography([...body.combined_credits.cast, ...body.combined_credits.crew]),
  }));

function fetchPerson(
  client: CatalogClient,
  personId: number,
  options?: RequestOptions,
): Promise<PersonDetail> {
  const params = { path: { id: personId }, query: { append_to_response: "combined_credits" } };
  return client.request(
    personDetailSchema,
    (signal) => client.api.GET("/person/{id}", { params, signal }),
    options,
  );
}

export function getPersonQueryOptions(
  client: CatalogClient,
  personId: number,
): UseQueryOptions<PersonDetail> {
  return {
    queryKey: ["person", personId],
    queryFn: ({ signal }) => fetchPerson(client, personId, { signal }),
  };
}
