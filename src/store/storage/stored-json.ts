import type { z } from "zod";

import type { KeyValueStorage } from "@/core/key-value-storage";
import { parseJson } from "@/core/parse-json";

const BACKUP_PREFIX = "backup/";

export function isBackupKey(key: string): boolean {
  return key.startsWith(BACKUP_PREFIX);
}

/** Saves `value` under `backup/<key>/<index>` without overwriting a different, earlier backup. */
export function backUpValue(storage: KeyValueStorage, key: string, value: string): void {
  for (let index = 0; ; index += 1) {
    const backupKey = `${BACKUP_PREFIX}${key}/${index}`;
    const existingValue = storage.getString(backupKey);
    if (existingValue === undefined || existingValue === value) {
      storage.set(backupKey, value);
      return;
    }
  }
}

/** Returns undefined if `key` is absent or invalid. An invalid value moves to a backup key. */
export function readStoredJson<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Value | undefined {
  const json = storage.getString(key);
  if (json === undefined) return undefined;
  const parsed = schema.safeParse(parseJson(json));
  if (!parsed.success) {
    backUpValue(storage, key, json);
    storage.remove(key);
  }
  return parsed.data;
}
