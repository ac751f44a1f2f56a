import { memoize } from "es-toolkit";
import { clear, createStore, entries, promisifyRequest, type UseStore } from "idb-keyval";
import { z } from "zod";

import type { KeyValueStorage, OpenStorage } from "@/core/key-value-storage";

import { createMemoryStorageOpener } from "./memory-storage";

/** A null `value` removes the key. */
const changeSchema = z.object({
  storageId: z.string(),
  key: z.string(),
  value: z.string().nullable(),
});
type Change = z.infer<typeof changeSchema>;

interface BrowserStorage {
  openStorage: OpenStorage;
  /** Resolves when every change made so far is in IndexedDB. */
  waitUntilSaved: () => Promise<void>;
}

function openDatabase(deviceId: string): UseStore {
  return createStore(`cuemark-${deviceId}`, "values");
}

function getJournalKey(deviceId: string): string {
  return `unsaved-changes:${deviceId}`;
}

function writeChanges(database: UseStore, changes: Change[]): Promise<void> {
  return database("readwrite", (objectStore) => {
    for (const { storageId, key, value } of changes) {
      if (value === null) objectStore.delete([storageId, key]);
      else objectStore.put(value, [storageId, key]);
    }
    return promisifyRequest(objectStore.transaction);
  });
}

/**
 * Loads the storages of one simulated device. The app needs synchronous access to more data than
 * localStorage holds, so the values live in memory and are mirrored to IndexedDB.
 */
export async function loadBrowserStorage(deviceId: string): Promise<BrowserStorage> {
  const database = openDatabase(deviceId);
  const journalKey = getJournalKey(deviceId);
  const journal = z.array(changeSchema).parse(JSON.parse(localStorage.getItem(journalKey) ?? "[]"));
  await writeChanges(database, journal);
  localStorage.removeItem(journalKey);

  const openMemoryStorage = createMemoryStorageOpener();
  for (const [[storageId, key], value] of await entries<[string, string], string>(database)) {
    openMemoryStorage(storageId).set(key, value);
  }

  const unsavedChanges: Change[] = [];
  let savePromise = Promise.resolve();

  async function saveChanges(): Promise<void> {
    while (unsavedChanges.length > 0) {
      const batch = [...unsavedChanges];
      await writeChanges(database, batch);
      unsavedChanges.splice(0, batch.length);
    }
  }

  function enqueueChange(change: Change): void {
    unsavedChanges.push(change);
    if (unsavedChanges.length === 1) savePromise = savePromise.then(saveChanges);
  }

  // A reload aborts open IndexedDB transactions, so the next load replays their changes.
  addEventListener("pagehide", () => {
    if (unsavedChanges.length > 0) localStorage.setItem(journalKey, JSON.stringify(unsavedChanges));
  });

  function createMirroredStorage(storageId: string): KeyValueStorage {
    const storage = openMemoryStorage(storageId);
    return {
      ...storage,
      set(key, value) {
        storage.set(key, value);
        enqueueChange({ storageId, key, value });
      },
      remove(key) {
        storage.remove(key);
        enqueueChange({ storageId, key, value: null });
      },
    };
  }

  return { openStorage: memoize(createMirroredStorage), waitUntilSaved: () => savePromise };
}

/** Erases the storages of a device that is not running. */
export async function eraseBrowserStorage(deviceId: string): Promise<void> {
  localStorage.removeItem(getJournalKey(deviceId));
  await clear(openDatabase(deviceId));
}
