import type { KeyValueStorage, OpenStorage } from "@/core/key-value-storage";
import { type AppStore, createAppStore } from "@/store/app-store";
import { libraryItemsAtom } from "@/store/library-atoms";
import { runSync } from "@/sync/run-sync";

import { createFakeCloud, type FakeCloud } from "../../dev/cloud/fake-cloud";
import { createMemoryStorageOpener } from "../../dev/storage/memory-storage";

export const START_TIME = Date.UTC(2026, 0, 15, 12);

/** An unrendered installation of the app, with its own storage, clock and cloud connection. */
export class TestDevice {
  readonly cloud: FakeCloud;
  /** Bypasses the key logs and the simulated write failures. */
  readonly openStorage: OpenStorage = createMemoryStorageOpener();
  store: AppStore;
  now = START_TIME;
  /** The storage keys accessed since the last launch. */
  readKeys: string[] = [];
  writtenKeys: string[] = [];
  private remainingWriteCount = Infinity;

  constructor(cloud: FakeCloud = createFakeCloud()) {
    this.cloud = cloud.connectDevice();
    this.store = this.launch();
  }

  /** Terminates the app and launches it again. Only storage survives. */
  restart(): void {
    this.store = this.launch();
  }

  /** Lets `writeCount` more storage writes succeed. All later ones throw until `restart`. */
  failWritesAfter(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  sync(): Promise<void> {
    return runSync(this.store, this.cloud);
  }

  /** Returns the library's titles in alphabetical order. */
  getTitles(): string[] {
    return [...this.store.get(libraryItemsAtom).values()].map((item) => item.title).sort();
  }

  private launch(): AppStore {
    this.readKeys = [];
    this.writtenKeys = [];
    this.remainingWriteCount = Infinity;
    return createAppStore({
      openStorage: (storageId) => this.instrumentStorage(this.openStorage(storageId)),
      getCurrentTime: () => this.now,
      deviceRegion: "US",
    });
  }

  private recordWrite(key: string): void {
    if (this.remainingWriteCount === 0) throw new StorageWriteError(`Cannot write key ${key}`);
    this.remainingWriteCount -= 1;
    this.writtenKeys.push(key);
  }

  private instrumentStorage(storage: KeyValueStorage): KeyValueStorage {
    return {
      getAllKeys: () => storage.getAllKeys(),
      getString: (key) => {
        this.readKeys.push(key);
        return storage.getString(key);
      },
      set: (key, value) => {
        this.recordWrite(key);
        storage.set(key, value);
      },
      remove: (key) => {
        this.recordWrite(key);
        storage.remove(key);
      },
    };
  }
}

export class StorageWriteError extends Error {}

/** Returns two devices that are signed in to one account and have completed their first sync. */
export async function createSyncedDevices(
  cloud: FakeCloud = createFakeCloud(),
): Promise<{ phone: TestDevice; tablet: TestDevice }> {
  const phone = new TestDevice(cloud);
  const tablet = new TestDevice(cloud);
  await syncInOrder(phone, tablet);
  return { phone, tablet };
}

export async function syncInOrder(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) await device.sync();
}
