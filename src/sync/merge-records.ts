import { partition } from "es-toolkit";

import { applyReset } from "@/core/records/library-reset";
import { mergeRecord, type ServerRecord } from "@/core/records/merge-record";
import type { AppStore } from "@/store/app-store";
import { deviceStorageAtom } from "@/store/environment";
import { libraryStorageAtom } from "@/store/library-atoms";
import { applyStoredReset, getResetAt } from "@/store/library-reset";
import { readSyncState } from "@/store/records/sync-state";
import { updateRecords } from "@/store/records/update-records";
import { raiseMaxModifiedAt } from "@/store/storage/device-state";

import { receiveCloudRecords } from "./cloud-records";
import type { CloudRecord } from "./cloud-store";
import { isLocalOnly } from "./first-pull";

/** Stores the outcome of `mergeRecord` for each record, then applies the latest "Delete all". */
export function mergeServerRecords(store: AppStore, serverRecords: readonly ServerRecord[]): void {
  const { hasCompletedPull } = readSyncState(store.get(libraryStorageAtom));
  const modifiedAts = serverRecords.map(({ record }) => record.modifiedAt);
  const [resetRecords, otherRecords] = partition(
    serverRecords,
    ({ record }) => record.recordType === "libraryReset",
  );

  // Storage has no transactions. In this order, a crash after any write is recoverable.
  raiseMaxModifiedAt(store.get(deviceStorageAtom), Math.max(...modifiedAts));
  updateRecords(store, resetRecords, mergeRecord);
  const resetAt = getResetAt(store);
  updateRecords(store, otherRecords, (server, local) => {
    // A later page may hold a reset that this record must survive. Its push resolves the conflict.
    if (!hasCompletedPull && local && isLocalOnly(local)) return local;
    const merged = mergeRecord(server, local);
    return resetAt === null ? merged : applyReset(merged, resetAt);
  });
  if (hasCompletedPull) applyStoredReset(store);
}

export function mergePulledRecords(store: AppStore, cloudRecords: readonly CloudRecord[]): void {
  const { validRecords } = receiveCloudRecords(store.get(libraryStorageAtom), cloudRecords);
  mergeServerRecords(store, validRecords);
}
