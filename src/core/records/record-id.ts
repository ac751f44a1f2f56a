import { v5 as createUuidV5 } from "uuid";

import { getTitleKey } from "@/core/titles/title";

import type { RecordRef } from "./record";

/** Changing this value would duplicate every synced item. */
const ITEM_ID_NAMESPACE = "6f1d3c52-8b0e-4a77-9d43-2c5e7a91b6f8";

/** Returns a string that identifies the record on the device. It is cheaper than `getRecordId`. */
export function getRecordKey(ref: RecordRef): string {
  switch (ref.recordType) {
    case "episodeMark":
      return `${ref.tmdbId}-${ref.season}-${ref.episode}`;
    case "setting":
      return `setting-${ref.name}`;
    case "libraryReset":
      return "libraryReset";
    default:
      return `${ref.recordType}-${getTitleKey(ref)}`;
  }
}

/** Returns the record's cloud id. It is deterministic, so two devices create the same record. */
export function getRecordId(ref: RecordRef): string {
  return ref.recordType === "item"
    ? createUuidV5(getTitleKey(ref), ITEM_ID_NAMESPACE)
    : getRecordKey(ref);
}
