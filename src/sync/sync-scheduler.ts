import { debounce } from "es-toolkit";
import { atom } from "jotai/vanilla";

import { SECOND_MS } from "@/core/dates/durations";
import type { AppStore } from "@/store/app-store";
import { libraryStorageIdAtom } from "@/store/library-atoms";
import { actionCountAtom } from "@/store/records/write-records";

import type { CloudStore } from "./cloud-store";
import { SyncRunner } from "./sync-runner";
import { isSyncOfflineAtom } from "./sync-status";

/** The app polls because CloudKit's silent push notifications can be dropped or throttled. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;
const EDIT_DEBOUNCE_MS = SECOND_MS;

/** Null while no scheduler is running, as on a platform without iCloud. */
export const syncRunnerAtom = atom<SyncRunner | null>(null);

export interface SyncScheduler {
  setForeground: (isForeground: boolean) => void;
  setOnline: (isOnline: boolean) => void;
  stop: () => void;
}

/** Syncs now, on foreground, on reconnect, shortly after an edit and periodically while active. */
export function startSyncScheduler(store: AppStore, cloudStore: CloudStore): SyncScheduler {
  const runner = new SyncRunner(store, cloudStore, requestRun);
  const requestRunAfterEdit = debounce(requestRun, EDIT_DEBOUNCE_MS);
  let isForeground = true;

  function runIfOnline(): void {
    if (!store.get(isSyncOfflineAtom)) runner.ensureRun();
  }

  /** The current run may have missed the reason for this request, so a new run follows it. */
  function requestRun(): void {
    const currentRun = runner.getCurrentRun();
    if (currentRun) void currentRun.completion.then(runIfOnline);
    else runIfOnline();
  }

  const pollTimer = setInterval(() => {
    if (isForeground) runIfOnline();
  }, POLL_INTERVAL_MS);
  const unsubscribeFromEdits = store.sub(actionCountAtom, requestRunAfterEdit);
  // One account's full storage must not delay another account's uploads.
  const unsubscribeFromAccount = store.sub(libraryStorageIdAtom, () => runner.pushBackoff.reset());
  store.set(isSyncOfflineAtom, false);
  store.set(syncRunnerAtom, runner);
  requestRun();

  return {
    setForeground(nextIsForeground) {
      if (nextIsForeground === isForeground) return;
      isForeground = nextIsForeground;
      if (isForeground) {
        runner.pullBackoff.skipDelay();
        requestRun();
      } else {
        // iOS suspends the app within seconds, so a waiting edit is uploaded now.
        requestRunAfterEdit.flush();
      }
    },
    setOnline(isOnline) {
      const wasOffline = store.get(isSyncOfflineAtom);
      store.set(isSyncOfflineAtom, !isOnline);
      if (isOnline && wasOffline) {
        runner.pullBackoff.skipDelay();
        runner.pushBackoff.skipDelay();
        requestRun();
      }
    },
    stop() {
      clearInterval(pollTimer);
      requestRunAfterEdit.cancel();
      unsubscribeFromEdits();
      unsubscribeFromAccount();
      runner.stop();
      store.set(syncRunnerAtom, null);
    },
  };
}
