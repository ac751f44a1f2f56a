import { z } from "zod";

import genreIdsByName from "./data/genres.json";
import providers from "./data/providers.json";

const idSchema = z.int().positive();
const imdbIdSchema = z.string().regex(/^tt\d{7,}$/);

/** A relative date counts from the day on which the stand-in was created. */
const dateSchema = z.union([z.iso.date(), z.strictObject({ daysFromStart: z.int() })]);
export type DateDefinition = z.infer<typeof dateSchema>;

const titleSchema = z.strictObject({
  id: idSchema,
  imdbId: imdbIdSchema.optional(),
  name: z.string().min(1),
  originalName: z.string().optional(),
  language: z.string().default("en"),
  /** A movie's length, or the typical length of a show's episode. 0 if unknown. */
  runtimeMinutes: z.int().nonnegative(),
  genres: z.array(z.enum(Object.keys(genreIdsByName))),
  /** Tags that relate titles to each other in recommendations. */
  themes: z.array(z.string()),
  voteAverage: z.number().min(0).max(10),
  voteCount: z.int().nonnegative(),
  popularity: z.number().nonnegative(),
  tagline: z.string().default(""),
  overview: z.string().default(""),
  /** Characters by actor, in billing order. */
  cast: z.record(z.string(), z.string()),
  /** Jobs by person. */
  crew: z.record(z.string(), z.array(z.string())),
  /** Streaming providers. Stores are not listed, because they offer every released title. */
  services: z.array(z.enum(providers.map((provider) => provider.name))),
  missing: z.array(z.enum(["poster", "backdrop", "videos", "offers"])).default([]),
});

export const movieSchema = titleSchema.extend({
  mediaType: z.literal("movie").default("movie"),
  releaseDate: dateSchema.nullable(),
  collectionId: idSchema.optional(),
});
export type MovieDefinition = z.infer<typeof movieSchema>;

const episodeSchema = z.strictObject({
  name: z.string().optional(),
  runtimeMinutes: z.int().positive().optional(),
  overview: z.string().optional(),
  imdbId: imdbIdSchema.optional(),
  tvdbId: idSchema.optional(),
});
type EpisodeDefinition = z.infer<typeof episodeSchema>;

const episodeNameSchema = z.string().transform((name): EpisodeDefinition => ({ name }));
const episodeCountSchema = z
  .int()
  .nonnegative()
  .transform((length): EpisodeDefinition[] => Array.from({ length }, () => ({})));

const seasonSchema = z.strictObject({
  number: z.int().nonnegative(),
  premiereDate: dateSchema.nullable(),
  /** The number of episodes that air on `premiereDate`. */
  premiereEpisodeCount: z.int().positive().default(1),
  /** The days between later episodes. 0 releases the whole season at once. */
  intervalDays: z.int().nonnegative().default(7),
  episodes: z.union([episodeCountSchema, z.array(z.union([episodeNameSchema, episodeSchema]))]),
});
export type SeasonDefinition = z.infer<typeof seasonSchema>;

export const showSchema = titleSchema.extend({
  mediaType: z.literal("tv").default("tv"),
  tvdbId: idSchema.optional(),
  status: z.enum(["Returning Series", "Ended", "Canceled"]),
  creators: z.array(z.string()),
  /** Episode numbers continue across regular seasons instead of restarting at 1. */
  hasContinuousNumbering: z.boolean().default(false),
  seasons: z.array(seasonSchema),
});
export type ShowDefinition = z.infer<typeof showSchema>;

export type TitleDefinition = MovieDefinition | ShowDefinition;

export const personSchema = z.strictObject({
  id: idSchema,
  name: z.string(),
  department: z.string(),
  birthday: z.iso.date().optional(),
  deathday: z.iso.date().optional(),
  birthplace: z.string().optional(),
  biography: z.string(),
});
export type Person = z.infer<typeof personSchema>;

export const collectionSchema = z.strictObject({
  id: idSchema,
  name: z.string(),
  overview: z.string(),
});
export type Collection = z.infer<typeof collectionSchema>;

export const providerSchema = z.strictObject({
  id: idSchema,
  name: z.string(),
  offerTypes: z.array(z.enum(["flatrate", "free", "ads", "rent", "buy"])),
  regions: z.array(z.string().length(2)),
});
export type Provider = z.infer<typeof providerSchema>;
