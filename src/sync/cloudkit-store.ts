import { z } from "zod";

import { CLOUD_ERROR_CODES, type CloudRecord, type CloudStore } from "./cloud-store";

/** The functions of modules/cloud-store. No compiler checks their results, so they are `unknown`. */
export interface NativeCloudStore {
  pull: (changeToken: string | null) => Promise<unknown>;
  push: (records: CloudRecord[]) => Promise<unknown>;
  status: () => Promise<unknown>;
}

const recordSchema = z.object({
  id: z.string().min(1),
  payload: z.string(),
  // A Swift dictionary omits a nil value.
  changeTag: z.string().nullable().default(null),
});

const errorSchema = z.object({
  code: z.enum(CLOUD_ERROR_CODES),
  retryAfterSeconds: z.number().optional(),
});

const pullResultSchema = z.union([
  z.object({ error: errorSchema }),
  z.object({
    records: z.array(recordSchema),
    changeToken: z.string().min(1),
    moreComing: z.boolean(),
  }),
]);

const pushResultSchema = z.object({ records: z.array(recordSchema), errors: z.array(errorSchema) });

const statusSchema = z.discriminatedUnion("state", [
  z.object({ state: z.literal("available"), accountId: z.string().min(1) }),
  z.object({ state: z.enum(["signedOut", "unavailable"]) }),
]);

/** Each method rejects with a `ZodError` if `nativeStore` resolves to an invalid result. */
export function createCloudKitStore(nativeStore: NativeCloudStore): CloudStore {
  return {
    pull: async (changeToken) => pullResultSchema.parse(await nativeStore.pull(changeToken)),
    push: async (records) => pushResultSchema.parse(await nativeStore.push(records)),
    status: async () => statusSchema.parse(await nativeStore.status()),
  };
}
