import { delay, isEqual } from "es-toolkit";

import type { StoredRecord } from "@/core/records/stored-record";
import type { AppStore } from "@/store/app-store";
import { libraryStorageAtom } from "@/store/library-atoms";
import { iteratePendingRecords, pendingCountAtom } from "@/store/records/pending-records";
import { updateRecords } from "@/store/records/update-records";

import { receiveCloudRecords, toCloudRecord } from "./cloud-records";
import type { CloudSession } from "./cloud-session";
import type { CloudError, CloudRecord } from "./cloud-store";
import { mergeServerRecords } from "./merge-records";
import { hasNewerPayload } from "./newer-payloads";
import { SyncError } from "./sync-error";
import { syncActivityAtom } from "./sync-status";

const BATCH_SIZE = 100;

interface Upload extends StoredRecord {
  cloudRecord: CloudRecord;
}

function getNextBatch(store: AppStore, batchSize: number): Upload[] {
  const storage = store.get(libraryStorageAtom);
  const batch: Upload[] = [];
  for (const stored of iteratePendingRecords(store)) {
    const cloudRecord = toCloudRecord(stored);
    if (!hasNewerPayload(storage, cloudRecord.id)) batch.push({ ...stored, cloudRecord });
    if (batch.length === batchSize) break;
  }
  return batch;
}

function mergePushResult(store: AppStore, batch: Upload[], cloudRecords: CloudRecord[]): void {
  const storage = store.get(libraryStorageAtom);
  const { validRecords, invalidRecords } = receiveCloudRecords(storage, cloudRecords);
  mergeServerRecords(store, validRecords);

  // With the tag of an invalid cloud record, the next batch replaces it with the local version.
  for (const { id, changeTag } of invalidRecords) {
    const uploads = batch.filter((upload) => upload.cloudRecord.id === id);
    updateRecords(store, uploads, (upload, current) => ({
      record: (current ?? upload).record,
      changeTag,
      isPending: true,
    }));
  }
}

/** Records fail individually. Reports the most specific code and the longest requested delay. */
function combineErrors(errors: CloudError[]): SyncError {
  const code = errors.find((error) => error.code !== "other")?.code ?? "other";
  const retryAfterSeconds = Math.max(...errors.map((error) => error.retryAfterSeconds ?? 0));
  return new SyncError(code, { retryAfterSeconds });
}

/** Uploads pending records until none is left, including those edited while it runs. */
export async function pushChanges(store: AppStore, session: CloudSession): Promise<void> {
  let batchSize = BATCH_SIZE;
  let recordCount = 0;
  let previousRequest: CloudRecord[] = [];

  for (;;) {
    const batch = getNextBatch(store, batchSize);
    if (batch.length === 0) return;
    const request = batch.map((upload) => upload.cloudRecord);
    // A response that neither failed nor changed anything would otherwise repeat without end.
    if (isEqual(request, previousRequest)) throw new SyncError("other");
    previousRequest = request;

    const totalCount = recordCount + store.get(pendingCountAtom);
    store.set(syncActivityAtom, { phase: "push", recordCount, totalCount });
    const { records, errors } = await session.push(request);
    mergePushResult(store, batch, records);
    recordCount += records.length;

    if (errors.length > 0) {
      const error = combineErrors(errors);
      if (error.code !== "limitExceeded" || batch.length === 1) throw error;
      batchSize = Math.ceil(batch.length / 2);
    }
    // Lets touches and renders run between batches.
    if (batch.length === batchSize) await delay(0);
  }
}
