import { memoize } from "es-toolkit";

import type { KeyValueStorage, OpenStorage } from "@/core/key-value-storage";

export function createMemoryStorage(values = new Map<string, string>()): KeyValueStorage {
  return {
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

/** Returns the storages of one simulated device. Their values last as long as the result. */
export function createMemoryStorageOpener(): OpenStorage {
  return memoize((_storageId: string) => createMemoryStorage());
}
