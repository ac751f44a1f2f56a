import { atomWithRefresh } from "jotai/vanilla/utils";

import type { AppStore } from "./app-store";
import { deviceStorageAtom } from "./environment";
import { openLibraryAtom } from "./library-state";

const FIRST_ACCOUNT_KEY = "firstAccountId";
const CURRENT_ACCOUNT_KEY = "currentAccountId";

/** The account that owns the open library, or null if the device has never signed in. */
export const libraryAccountIdAtom = atomWithRefresh((get) => {
  const deviceStorage = get(deviceStorageAtom);
  return (
    deviceStorage.getString(CURRENT_ACCOUNT_KEY) ??
    deviceStorage.getString(FIRST_ACCOUNT_KEY) ??
    null
  );
});

/** The first account adopts the library that was created before any sign-in. */
function getLibraryStorageId(store: AppStore, accountId: string | null): string {
  const firstAccountId = store.get(deviceStorageAtom).getString(FIRST_ACCOUNT_KEY);
  return accountId === null || accountId === firstAccountId ? "library" : `library-${accountId}`;
}

export function openCurrentLibrary(store: AppStore): void {
  store.set(openLibraryAtom, getLibraryStorageId(store, store.get(libraryAccountIdAtom)));
}

/** Opens the library of `accountId`. The previous account's library and queue stay in storage. */
export function switchAccount(store: AppStore, accountId: string): void {
  const deviceStorage = store.get(deviceStorageAtom);
  const previousAccountId = store.get(libraryAccountIdAtom);
  if (previousAccountId === null) {
    deviceStorage.set(FIRST_ACCOUNT_KEY, accountId);
    store.set(libraryAccountIdAtom);
  } else if (previousAccountId !== accountId) {
    deviceStorage.set(CURRENT_ACCOUNT_KEY, accountId);
    store.set(libraryAccountIdAtom);
    openCurrentLibrary(store);
  }
}
