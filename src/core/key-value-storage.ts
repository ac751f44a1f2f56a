/** The part of MMKV's interface that the app uses. Every call is synchronous. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** Opens the storage named `storageId`, and creates it if it is absent. */
export type OpenStorage = (storageId: string) => KeyValueStorage;

export function removeKeys(storage: KeyValueStorage, isRemoved: (key: string) => boolean): void {
  for (const key of storage.getAllKeys()) {
    if (isRemoved(key)) storage.remove(key);
  }
}
