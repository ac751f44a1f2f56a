import { createStore } from "jotai/vanilla";

import { toCalendarDate } from "@/core/dates/calendar-date";
import { initializeSchemaVersion } from "@/store/storage/device-state";

import { openCurrentLibrary } from "./accounts";
import { deviceStorageAtom, type Environment, environmentAtom, todayAtom } from "./environment";

export type AppStore = ReturnType<typeof createStore>;

/** Opens the current account's library. Throws if a newer version of the app wrote the storage. */
export function createAppStore(environment: Environment): AppStore {
  const store = createStore();
  store.set(environmentAtom, environment);
  store.set(todayAtom, toCalendarDate(environment.getCurrentTime()));
  initializeSchemaVersion(store.get(deviceStorageAtom));
  openCurrentLibrary(store);
  return store;
}
