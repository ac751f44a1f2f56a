import { removeKeys } from "@/core/key-value-storage";

import type { AppStore } from "./app-store";
import { libraryStorageAtom } from "./library-atoms";
import { eraseCountAtom } from "./library-generation";
import { hiddenUntilByKeyAtom } from "./not-tonight";
import { recentSearchesAtom } from "./recent-searches";
import { clearRecommendationCache } from "./recommendation-cache";
import { pruneTitleMetadata } from "./save-title-metadata";
import { isDerivedShowKey } from "./storage-keys";
import { isBackupKey } from "./stored-json";

/** Removes the values on this device that reveal what an erased library held. */
export function eraseUnsyncedData(store: AppStore): void {
  pruneTitleMetadata(store);
  clearRecommendationCache(store);
  store.set(hiddenUntilByKeyAtom, () => ({}));
  store.set(recentSearchesAtom, () => []);
  removeKeys(store.get(libraryStorageAtom), (key) => isBackupKey(key) || isDerivedShowKey(key));
  store.set(eraseCountAtom, (count) => count + 1);
}
