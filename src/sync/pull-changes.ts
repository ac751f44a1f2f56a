import { delay } from "es-toolkit";

import type { AppStore } from "@/store/app-store";
import { libraryStorageAtom } from "@/store/library-atoms";
import { requeueAllRecords } from "@/store/records/pending-records";
import { readSyncState, updateSyncState } from "@/store/records/sync-state";

import type { CloudSession } from "./cloud-session";
import { completeFirstPull } from "./first-pull";
import { mergePulledRecords } from "./merge-records";
import { canRetryNewerPayloads, discardNewerPayloads } from "./newer-payloads";
import { SyncError, toSyncError } from "./sync-error";
import { syncActivityAtom } from "./sync-status";

/** Stores each page's token after its records, so that a terminated pull resumes and skips nothing. */
async function pullPages(store: AppStore, session: CloudSession): Promise<void> {
  const storage = store.get(libraryStorageAtom);
  if (readSyncState(storage).changeToken === null) discardNewerPayloads(storage);
  let recordCount = 0;

  for (;;) {
    const page = await session.pull(readSyncState(storage).changeToken);
    if ("error" in page) throw new SyncError(page.error.code, page.error);
    mergePulledRecords(store, page.records);
    updateSyncState(storage, { changeToken: page.changeToken });
    if (!page.moreComing) return;

    recordCount += page.records.length;
    store.set(syncActivityAtom, { phase: "pull", recordCount });
    // Lets touches and renders run between pages.
    await delay(0);
  }
}

/** Merges every change that the cloud has received since the stored change token. */
export async function pullChanges(store: AppStore, session: CloudSession): Promise<void> {
  const storage = store.get(libraryStorageAtom);
  if (canRetryNewerPayloads(storage)) updateSyncState(storage, { changeToken: null });
  try {
    await pullPages(store, session);
  } catch (error) {
    const { code } = toSyncError(error);
    if (code !== "changeTokenExpired" && code !== "zoneNotFound") throw error;
    // The cloud may have lost any record, so none counts as uploaded.
    requeueAllRecords(store);
    updateSyncState(storage, { isFullPullRequired: true });
  }

  if (readSyncState(storage).isFullPullRequired) {
    updateSyncState(storage, { changeToken: null, isFullPullRequired: false });
    await pullPages(store, session);
  }
  if (!readSyncState(storage).hasCompletedPull) completeFirstPull(store);
}
