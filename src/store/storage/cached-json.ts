import { attempt } from "es-toolkit";
import { z } from "zod";

import type { KeyValueStorage } from "@/core/key-value-storage";
import { parseJson } from "@/core/parse-json";

/** Reads a value that can be fetched or computed again, so an invalid one counts as absent. */
export function readCachedJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value, Value>,
): Value | null {
  const json = storage.getString(key);
  if (json === undefined) return null;
  const value = parseJson(json);
  return z.validate(schema, value) ? value : null;
}

/** Ignores a failing write, whose only cost is that the value is absent or older after a restart. */
export function writeCachedJson(storage: KeyValueStorage, key: string, value: unknown): void {
  attempt(() => storage.set(key, JSON.stringify(value)));
}
