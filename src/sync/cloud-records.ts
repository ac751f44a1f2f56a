import type { KeyValueStorage } from "@/core/key-value-storage";
import type { ServerRecord } from "@/core/records/merge-record";
import { getRecordId } from "@/core/records/record-id";
import { decodePayload, encodePayload } from "@/core/records/record-payload";
import type { StoredRecord } from "@/core/records/stored-record";
import { backUpValue } from "@/store/storage/stored-json";

import type { CloudRecord } from "./cloud-store";
import { saveNewerPayload } from "./newer-payloads";

export function toCloudRecord({ record, changeTag }: StoredRecord): CloudRecord {
  return { id: getRecordId(record), payload: encodePayload(record), changeTag };
}

interface ReceivedRecords {
  validRecords: ServerRecord[];
  invalidRecords: CloudRecord[];
}

/** Decodes `cloudRecords`. A payload that is invalid or too new is stored as it is, under its id. */
export function receiveCloudRecords(
  storage: KeyValueStorage,
  cloudRecords: readonly CloudRecord[],
): ReceivedRecords {
  const validRecords: ServerRecord[] = [];
  const invalidRecords: CloudRecord[] = [];

  for (const cloudRecord of cloudRecords) {
    const { id, payload, changeTag } = cloudRecord;
    const decoded = decodePayload(payload);
    if (decoded.kind === "valid") {
      validRecords.push({ record: decoded.record, changeTag });
    } else if (decoded.kind === "newerVersion") {
      saveNewerPayload(storage, cloudRecord);
    } else {
      backUpValue(storage, `cloud/${id}`, payload);
      invalidRecords.push(cloudRecord);
    }
  }
  return { validRecords, invalidRecords };
}
