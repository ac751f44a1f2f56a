import { z } from "zod";

// TMDB spells an absent value as null, "", 0 or a missing key. These schemas map each to null.
export const optionalTextSchema = z.string().trim().min(1).nullable().catch(null);
export const optionalDateSchema = z.iso.date().nullable().catch(null);
export const optionalMinutesSchema = z.number().positive().nullable().catch(null);

/** Returns an array schema that drops the rows that `rowSchema` rejects. */
export function createListSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  // Compiled for lists of hundreds of credits, and on first use so that launch is not delayed.
  const compiledRowSchema = z.lazy(() => z.compile(rowSchema));
  return z
    .array(compiledRowSchema.nullable().catch(null))
    .transform((rows) => rows.filter((row) => row !== null));
}

/** Returns a schema that reads the valid rows of a `{ results }` object. */
export function createResultsSchema<Row>(rowSchema: z.ZodType<Row>): z.ZodType<Row[]> {
  return z.object({ results: createListSchema(rowSchema) }).transform(({ results }) => results);
}
