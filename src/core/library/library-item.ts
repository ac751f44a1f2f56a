import { z } from "zod";

import { watchTimeSchema } from "@/core/dates/watch-time";
import { type TitleKey, titleSnapshotSchema } from "@/core/titles/title";

export const libraryListSchema = z.enum(["watched", "watchlist"]);
export type LibraryList = z.infer<typeof libraryListSchema>;

export const userRatingSchema = z.int().min(1).max(10);

export const itemFieldsSchema = titleSnapshotSchema.extend({
  list: libraryListSchema,
  dateAdded: z.number(),
  listChangedAt: z.number(),
  /** Movies only. Null when unknown. */
  watchedAt: watchTimeSchema.nullable(),
  /** Shows only. True after "Stop watching". */
  isStopped: z.boolean(),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

/** A title in the library: its item record joined with its rating record. */
export interface LibraryItem extends ItemFields {
  key: TitleKey;
  userRating: number | null;
}
