import { z } from "zod";

import { type Timestamp, toCalendarDate } from "@/core/dates/calendar-date";
import { itemFieldsSchema, type LibraryItem, userRatingSchema } from "@/core/library/library-item";
import { settingsSchema } from "@/core/library/settings";
import { dismissalSchema, type MarkFields, markFieldsSchema } from "@/core/records/record";
import { toTitleSnapshot } from "@/core/titles/title";

export const EXPORT_FORMAT = "cuemark-library";
export const EXPORT_VERSION = 1;

export const exportedItemSchema = itemFieldsSchema
  .extend({
    userRating: userRatingSchema.nullable(),
    marks: z.array(markFieldsSchema.omit({ tmdbId: true })),
  })
  .refine((item) => item.mediaType === "tv" || item.marks.length === 0, {
    path: ["marks"],
    error: "marks must be empty if mediaType is movie",
  });

/** A library title with its rating and episode marks. */
export type ExportedItem = z.infer<typeof exportedItemSchema>;
export type ExportedMark = ExportedItem["marks"][number];

export const libraryExportSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: z.number(),
  settings: settingsSchema,
  items: z.array(exportedItemSchema),
  dismissals: z.array(dismissalSchema),
});
export type LibraryExport = z.infer<typeof libraryExportSchema>;

export function toExportedItem(item: LibraryItem, marks: readonly MarkFields[]): ExportedItem {
  const { list, dateAdded, listChangedAt, watchedAt, isStopped, userRating } = item;
  return {
    ...toTitleSnapshot(item),
    list,
    dateAdded,
    listChangedAt,
    watchedAt,
    isStopped,
    userRating,
    marks: marks.map(toExportedMark),
  };
}

function toExportedMark({ season, episode, episodeId, watchedAt }: MarkFields): ExportedMark {
  return { season, episode, episodeId, watchedAt };
}

export function getExportFileName(exportedAt: Timestamp): string {
  return `cuemark-library-${toCalendarDate(exportedAt)}.json`;
}
