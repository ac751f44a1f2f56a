import { z } from "zod";

import { watchTimeSchema } from "@/core/dates/watch-time";
import { itemFieldsSchema, userRatingSchema } from "@/core/library/library-item";
import { settingsSchema } from "@/core/library/settings";
import { titleRefSchema, titleSnapshotSchema, tmdbIdSchema } from "@/core/titles/title";

const markRefSchema = z.object({
  tmdbId: tmdbIdSchema,
  season: z.int().nonnegative(),
  episode: z.int().nonnegative(),
});
export type MarkRef = z.infer<typeof markRefSchema>;

export const markFieldsSchema = markRefSchema.extend({
  /** TMDB's id, which survives renumbering. Null when unknown. */
  episodeId: z.int().nullable(),
  /** Null when unknown. */
  watchedAt: watchTimeSchema.nullable(),
});
export type MarkFields = z.infer<typeof markFieldsSchema>;

export const dismissalSchema = titleSnapshotSchema.extend({ dismissedAt: z.number() });

/** A title that the user marked "Not interested". */
export type Dismissal = z.infer<typeof dismissalSchema>;

const ITEM_REF = { recordType: z.literal("item"), ...titleRefSchema.shape };
const RATING_REF = { recordType: z.literal("rating"), ...titleRefSchema.shape };
const DISMISSAL_REF = { recordType: z.literal("dismissal"), ...titleRefSchema.shape };
const MARK_REF = { recordType: z.literal("episodeMark"), ...markRefSchema.shape };
const SETTING_REF = { recordType: z.literal("setting"), name: settingsSchema.keyof() };
const LIBRARY_RESET_REF = { recordType: z.literal("libraryReset") };

const LIVE = { modifiedAt: z.number(), deleted: z.literal(false) };
const DELETED = { modifiedAt: z.number(), deleted: z.literal(true) };

const liveRecordSchema = z.discriminatedUnion("recordType", [
  z.object({ ...ITEM_REF, ...LIVE, ...itemFieldsSchema.shape }),
  z.object({ ...RATING_REF, ...LIVE, userRating: userRatingSchema }),
  z.object({ ...DISMISSAL_REF, ...LIVE, ...dismissalSchema.shape }),
  z.object({ ...MARK_REF, ...LIVE, ...markFieldsSchema.shape }),
  z
    .object({ ...SETTING_REF, ...LIVE, value: z.unknown() })
    .refine(({ name, value }) => settingsSchema.shape[name].safeParse(value).success, {
      error: "value does not match the schema of the named setting",
    }),
  z.object({ ...LIBRARY_RESET_REF, ...LIVE }),
]);

const tombstoneSchema = z.discriminatedUnion("recordType", [
  z.object({ ...ITEM_REF, ...DELETED }),
  z.object({ ...RATING_REF, ...DELETED }),
  z.object({ ...DISMISSAL_REF, ...DELETED }),
  z.object({ ...MARK_REF, ...DELETED }),
  z.object({ ...SETTING_REF, ...DELETED }),
]);

/** Compiled, because startup validates thousands of records. */
export const syncRecordSchema = z.compile(
  z.discriminatedUnion("deleted", [liveRecordSchema, tombstoneSchema]),
);

/** The unit of storage, sync and conflict resolution. */
export type SyncRecord = z.infer<typeof syncRecordSchema>;

type RecordType = SyncRecord["recordType"];

export type LiveRecord<Type extends RecordType> = Extract<
  SyncRecord,
  { recordType: Type; deleted: false }
>;

export interface EpisodeMark extends MarkFields {
  modifiedAt: number;
}

type DistributiveOmit<Union, Key extends string> = Union extends unknown ? Omit<Union, Key> : never;

/** The next state of one record. `writeRecords` adds `modifiedAt`. */
export type RecordChange = DistributiveOmit<SyncRecord, "modifiedAt">;

/** The fields that identify a record that can be deleted. Its tombstone keeps only these. */
export type DeletableRecordRef = DistributiveOmit<
  z.infer<typeof tombstoneSchema>,
  "modifiedAt" | "deleted"
>;

export type RecordRef = DeletableRecordRef | { recordType: "libraryReset" };

export function isLiveRecord<Type extends RecordType>(
  record: SyncRecord | undefined,
  recordType: Type,
): record is LiveRecord<Type> {
  return record?.recordType === recordType && !record.deleted;
}
