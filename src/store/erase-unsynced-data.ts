import { removeKeys } from "@/core/key-value-storage";
import { pruneTitleMetadata } from "@/store/metadata/save-title-metadata";
import { hiddenUntilByKeyAtom } from "@/store/recommendations/not-tonight";
import { clearRecommendationCache } from "@/store/recommendations/recommendation-cache";
import { isDerivedShowKey } from "@/store/storage/storage-keys";
import { isBackupKey } from "@/store/storage/stored-json";

import type { AppStore } from "./app-store";
import { libraryStorageAtom } from "./library-atoms";
import { eraseCountAtom } from "./library-generation";
import { recentSearchesAtom } from "./recent-searches";

/** Removes the values on this device that reveal what an erased library held. */
export function eraseUnsyncedData(store: AppStore): void {
  pruneTitleMetadata(store);
  clearRecommendationCache(store);
  store.set(hiddenUntilByKeyAtom, () => ({}));
  store.set(recentSearchesAtom, () => []);
  removeKeys(store.get(libraryStorageAtom), (key) => isBackupKey(key) || isDerivedShowKey(key));
  store.set(eraseCountAtom, (count) => count + 1);
}
