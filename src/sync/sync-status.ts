import { atom } from "jotai/vanilla";
import { atomWithRefresh } from "jotai/vanilla/utils";

import type { Timestamp } from "@/core/dates/calendar-date";
import { libraryStorageAtom } from "@/store/library-atoms";
import { pendingCountAtom } from "@/store/records/pending-records";
import { readSyncState } from "@/store/records/sync-state";

export type SyncProblem =
  | { kind: "signedOut" | "unavailable" | "offline" | "zoneDeleted" | "updateRequired" }
  | { kind: "quotaExceeded" | "pushFailed" | "pullFailed"; retryAt: Timestamp };

/** `recordCount` is the number of records that the current phase has transferred. */
export type SyncActivity =
  | { phase: "pull"; recordCount: number }
  | { phase: "push"; recordCount: number; totalCount: number };

export interface SyncStatus {
  problem: SyncProblem | null;
  activity: SyncActivity | null;
  pendingCount: number;
  /** When a run last completed both its pull and its push. */
  lastSyncAt: Timestamp | null;
}

export const syncActivityAtom = atom<SyncActivity | null>(null);

/** The result of the latest finished run, so a problem stays visible while a retry is running. */
export const runProblemAtom = atom<SyncProblem | null>(null);

export const isSyncOfflineAtom = atom(false);

export const lastSyncAtAtom = atomWithRefresh(
  (get) => readSyncState(get(libraryStorageAtom)).lastSyncAt,
);

/** Being offline explains every problem except those that only the user can resolve. */
export const syncProblemAtom = atom((get): SyncProblem | null => {
  const problem = get(runProblemAtom);
  if (problem?.kind === "signedOut" || problem?.kind === "zoneDeleted") return problem;
  return get(isSyncOfflineAtom) ? { kind: "offline" } : problem;
});

export const syncStatusAtom = atom((get): SyncStatus => ({
  problem: get(syncProblemAtom),
  activity: get(syncActivityAtom),
  pendingCount: get(pendingCountAtom),
  lastSyncAt: get(lastSyncAtAtom),
}));
