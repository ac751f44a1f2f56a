import { libraryAccountIdAtom } from "@/store/accounts";
import type { AppStore } from "@/store/app-store";
import { libraryStorageAtom } from "@/store/library-atoms";
import { eraseLibraryStorage } from "@/store/library-reset";
import { requeueAllRecords } from "@/store/records/pending-records";
import { SYNC_STATE_KEY, updateSyncState } from "@/store/records/sync-state";

import { syncRunnerAtom } from "./sync-scheduler";
import { runProblemAtom } from "./sync-status";

/** Starts a run without waiting for a retry delay, and resolves when it has ended. */
export async function syncNow(store: AppStore): Promise<void> {
  const runner = store.get(syncRunnerAtom);
  if (!runner) return;
  await runner.getCurrentRun()?.completion;
  runner.pullBackoff.skipDelay();
  runner.pushBackoff.skipDelay();
  await runner.ensureRun()?.completion;
}

/**
 * Resolves to true once the library holds every change in the cloud, or if there is no cloud
 * library to pull. Resolves to false if the pull failed. It does not wait for uploads.
 */
export async function waitForCompletePull(store: AppStore): Promise<boolean> {
  const runner = store.get(syncRunnerAtom);
  if (!runner) return true;
  runner.pullBackoff.skipDelay();
  if (await runner.ensureRun()?.pullResult) return true;

  const problemKind = store.get(runProblemAtom)?.kind;
  // iCloud stays unavailable on a device where it is restricted, which must still be able to import.
  if (problemKind === "unavailable") return store.get(libraryAccountIdAtom) === null;
  return problemKind === "signedOut" || problemKind === "zoneDeleted";
}

function resumeSync(store: AppStore): void {
  updateSyncState(store.get(libraryStorageAtom), { isZoneDeleted: false, changeToken: null });
  store.set(runProblemAtom, null);
  void syncNow(store);
}

/** After the user deleted the app's iCloud data: uploads this device's library to a new zone. */
export function uploadLibraryAgain(store: AppStore): void {
  requeueAllRecords(store);
  resumeSync(store);
}

/**
 * After the user deleted the app's iCloud data: erases this device's library and settings too.
 * It writes no tombstones, because they would put the erased ids back into iCloud.
 */
export function eraseLocalLibrary(store: AppStore): void {
  eraseLibraryStorage(store, (key) => key === SYNC_STATE_KEY);
  resumeSync(store);
}
