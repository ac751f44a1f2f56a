import { z } from "zod";

import { createDateParser } from "@/core/imports/files/dates";
import { parseInteger } from "@/core/imports/files/numbers";
import { userRatingSchema } from "@/core/library/library-item";

const parseDate = createDateParser();

/** Trakt writes null for an absent value. */
function allowAbsent<Value>(schema: z.ZodType<Value>): z.ZodOptional<z.ZodType<Value | undefined>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

const integerSchema = z.preprocess(
  (value) => (typeof value === "string" ? (parseInteger(value) ?? value) : value),
  z.int().nonnegative(),
);

const timeSchema = z.string().transform((text, context) => {
  const parsedDate = parseDate(text.trim());
  if (parsedDate.status === "valid") return parsedDate.time;
  if (parsedDate.status !== "unknown") {
    context.issues.push({ code: "custom", message: `Date is ${parsedDate.status}`, input: text });
  }
  return undefined;
});

const idsSchema = z.object({
  tmdb: allowAbsent(integerSchema),
  imdb: allowAbsent(z.string().trim()),
  tvdb: allowAbsent(integerSchema),
});

const mediaSchema = z.object({
  title: allowAbsent(z.string().trim()),
  year: allowAbsent(integerSchema),
  ids: allowAbsent(idsSchema),
});

const episodeSchema = z.object({
  season: allowAbsent(integerSchema),
  number: allowAbsent(integerSchema),
  ids: allowAbsent(idsSchema),
});

const watchedSeasonSchema = z.object({
  number: integerSchema,
  episodes: z.array(z.object({ number: integerSchema, last_watched_at: allowAbsent(timeSchema) })),
});

/** An entry of any file in a Trakt export. The date field that it has tells what it records. */
const entrySchema = z.object({
  type: allowAbsent(z.string()),
  movie: allowAbsent(mediaSchema),
  show: allowAbsent(mediaSchema),
  season: allowAbsent(z.object({})),
  episode: allowAbsent(episodeSchema),
  seasons: allowAbsent(z.array(watchedSeasonSchema)),
  rating: allowAbsent(integerSchema.pipe(userRatingSchema)),
  watched_at: allowAbsent(timeSchema),
  last_watched_at: allowAbsent(timeSchema),
  rated_at: allowAbsent(timeSchema),
  listed_at: allowAbsent(timeSchema),
  hidden_at: allowAbsent(timeSchema),
});
export type TraktEntry = z.infer<typeof entrySchema>;

/** Compiled, because a history has tens of thousands of entries. */
export const traktEntrySchema = z.compile(entrySchema);
