import type { AppStore } from "@/store/app-store";
import { environmentAtom } from "@/store/environment";
import { libraryStorageAtom } from "@/store/library-atoms";
import { readSyncState } from "@/store/records/sync-state";

import { type Backoff, createBackoff } from "./backoff";
import type { CloudStore } from "./cloud-store";
import { runSync } from "./run-sync";
import { type SyncError, toSyncError } from "./sync-error";
import { runProblemAtom, syncActivityAtom, type SyncProblem } from "./sync-status";

interface SyncRun {
  /** Resolves to true when the pull completes, and to false if the run ends before that. */
  pullResult: Promise<boolean>;
  /** Never rejects: a failure becomes the sync status's problem. */
  completion: Promise<void>;
}

/** Executes one sync run at a time, and turns each failure into a problem and a retry delay. */
export class SyncRunner {
  readonly pullBackoff: Backoff;
  /** Separate from `pullBackoff`, so that other devices' changes arrive while uploads fail. */
  readonly pushBackoff: Backoff;
  private readonly abortController = new AbortController();
  private currentRun: SyncRun | null = null;
  private pushProblem: SyncProblem | null = null;

  constructor(
    private readonly store: AppStore,
    private readonly cloudStore: CloudStore,
    private readonly onRetryDue: () => void,
  ) {
    const { getCurrentTime } = store.get(environmentAtom);
    this.pullBackoff = createBackoff(getCurrentTime, onRetryDue);
    this.pushBackoff = createBackoff(getCurrentTime, onRetryDue);
  }

  getCurrentRun(): SyncRun | null {
    return this.currentRun;
  }

  /** Returns the current run or starts one. Returns null during a pull delay and after `stop`. */
  ensureRun(): SyncRun | null {
    if (this.pullBackoff.isWaiting() || this.abortController.signal.aborted) return null;
    this.currentRun ??= this.startRun();
    return this.currentRun;
  }

  stop(): void {
    this.abortController.abort();
    this.pullBackoff.reset();
    this.pushBackoff.reset();
    this.store.set(syncActivityAtom, null);
  }

  private startRun(): SyncRun {
    let resolvePull: (hasPulled: boolean) => void;
    const pullResult = new Promise<boolean>((resolve) => {
      resolvePull = resolve;
    });
    const completion = this.executeRun(() => resolvePull(true)).finally(() => {
      this.currentRun = null;
      resolvePull(false);
    });
    return { pullResult, completion };
  }

  private async executeRun(onPullComplete: () => void): Promise<void> {
    const { signal } = this.abortController;
    let phase: "pull" | "push" = "pull";
    let isPushDelayed = false;
    let problem: SyncProblem | null;

    this.store.set(syncActivityAtom, { phase: "pull", recordCount: 0 });
    try {
      await runSync(this.store, this.cloudStore, {
        signal,
        onPullComplete: () => {
          phase = "push";
          isPushDelayed = this.pushBackoff.isWaiting();
          this.pullBackoff.reset();
          onPullComplete();
        },
        canPush: () => !isPushDelayed,
      });
      problem = isPushDelayed ? this.pushProblem : this.handleSuccess();
    } catch (error) {
      if (signal.aborted) return;
      problem = this.handleFailure(toSyncError(error), phase);
    }
    this.store.set(runProblemAtom, problem);
    this.store.set(syncActivityAtom, null);
  }

  private handleSuccess(): SyncProblem | null {
    this.pushBackoff.reset();
    const { hasNewerPayloads } = readSyncState(this.store.get(libraryStorageAtom));
    return hasNewerPayloads ? { kind: "updateRequired" } : null;
  }

  private handleFailure(error: SyncError, phase: "pull" | "push"): SyncProblem | null {
    const { code, retryAfterSeconds } = error;
    if (code === "notAuthenticated") return { kind: "signedOut" };
    if (code === "accountUnavailable") return { kind: "unavailable" };
    if (code === "userDeletedZone") return { kind: "zoneDeleted" };
    if (code === "interrupted") {
      this.onRetryDue();
      return null;
    }
    if (error.cause !== undefined) console.warn(`Sync failed in phase ${phase}`, error.cause);
    if (phase === "pull") {
      return { kind: "pullFailed", retryAt: this.pullBackoff.recordFailure(retryAfterSeconds) };
    }
    this.pushProblem = {
      kind: code === "quotaExceeded" ? "quotaExceeded" : "pushFailed",
      retryAt: this.pushBackoff.recordFailure(retryAfterSeconds),
    };
    return this.pushProblem;
  }
}
