import { z } from "zod";

import { parseJson } from "@/core/parse-json";

import { type SyncRecord, syncRecordSchema } from "./record";

export const PAYLOAD_SCHEMA_VERSION = 1;

const versionedPayloadSchema = z.object({ schemaVersion: z.int().positive() });

type DecodedPayload =
  | { kind: "valid"; record: SyncRecord }
  | { kind: "newerVersion" }
  | { kind: "invalid" };

export function encodePayload(record: SyncRecord): string {
  return JSON.stringify({ schemaVersion: PAYLOAD_SCHEMA_VERSION, ...record });
}

export function decodePayload(payload: string): DecodedPayload {
  const value = parseJson(payload);
  const versioned = versionedPayloadSchema.safeParse(value);
  if (!versioned.success) return { kind: "invalid" };
  if (versioned.data.schemaVersion > PAYLOAD_SCHEMA_VERSION) return { kind: "newerVersion" };

  const parsed = syncRecordSchema.safeParse(value);
  return parsed.success ? { kind: "valid", record: parsed.data } : { kind: "invalid" };
}
