import { z } from "zod";

export const sortFieldSchema = z.enum(["dateAdded", "title", "releaseYear", "rating"]);
export type SortField = z.infer<typeof sortFieldSchema>;

export const settingsSchema = z.object({
  /** ISO 3166-1 alpha-2 country code. */
  region: z.string().regex(/^[A-Z]{2}$/),
  defaultSort: sortFieldSchema,
  sortDescending: z.boolean(),
  autoCompleteMode: z.enum(["ask", "always", "never"]),
  /** TMDB provider ids of the user's streaming services. */
  providerIds: z.array(z.int()),
});
export type Settings = z.infer<typeof settingsSchema>;
