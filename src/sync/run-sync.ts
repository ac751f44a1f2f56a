import { switchAccount } from "@/store/accounts";
import type { AppStore } from "@/store/app-store";
import { environmentAtom } from "@/store/environment";
import { libraryStorageAtom } from "@/store/library-atoms";
import { pendingCountAtom } from "@/store/records/pending-records";
import { purgeTombstones } from "@/store/records/purge-tombstones";
import { readSyncState, updateSyncState } from "@/store/records/sync-state";

import { openCloudSession } from "./cloud-session";
import type { CloudStore } from "./cloud-store";
import { pullChanges } from "./pull-changes";
import { pushChanges } from "./push-changes";
import { SyncError, toSyncError } from "./sync-error";
import { lastSyncAtAtom } from "./sync-status";

interface SyncRunOptions {
  signal?: AbortSignal;
  onPullComplete?: () => void;
  /** Called after the pull. Returning false ends the run without a push. */
  canPush?: () => boolean;
}

/**
 * Opens the signed-in account's library, pulls every page, then pushes the queue. Rejects at the
 * first error. Runs on one store must not overlap; the scheduler ensures that.
 */
export async function runSync(
  store: AppStore,
  cloudStore: CloudStore,
  { signal, onPullComplete, canPush = () => true }: SyncRunOptions = {},
): Promise<void> {
  const session = await openCloudSession(cloudStore, signal);
  switchAccount(store, session.accountId);
  const storage = store.get(libraryStorageAtom);
  if (readSyncState(storage).isZoneDeleted) throw new SyncError("userDeletedZone");

  try {
    await pullChanges(store, session);
    onPullComplete?.();
    if (!canPush()) return;
    await pushChanges(store, session);
  } catch (error) {
    if (toSyncError(error).code === "userDeletedZone") {
      updateSyncState(storage, { isZoneDeleted: true });
    }
    throw error;
  }

  purgeTombstones(store);
  updateSyncState(storage, { lastSyncAt: store.get(environmentAtom).getCurrentTime() });
  // Setting these atoms makes them read their values again.
  store.set(lastSyncAtAtom);
  store.set(pendingCountAtom);
}
