import { z } from "zod";

import { syncRecordSchema } from "./record";

export const storedRecordSchema = z.object({
  record: syncRecordSchema,
  /** The last server tag received for this record. */
  changeTag: z.string().nullable(),
  /** True until the cloud holds this version or a newer one. */
  isPending: z.boolean(),
});

/** A record with its sync state. They share one stored value, so a crash cannot separate them. */
export type StoredRecord = z.infer<typeof storedRecordSchema>;
