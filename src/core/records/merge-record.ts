import { isEqual } from "es-toolkit";

import type { StoredRecord } from "./stored-record";

/** The server's current version of a record. */
export type ServerRecord = Pick<StoredRecord, "record" | "changeTag">;

/**
 * Resolves one record after a pull or a push. A strictly newer local version stays pending, with
 * the tag that lets it overwrite the server's. The server wins ties, so that all devices converge.
 */
export function mergeRecord(server: ServerRecord, local: StoredRecord | undefined): StoredRecord {
  const { changeTag } = server;
  if (!local || local.record.modifiedAt < server.record.modifiedAt) {
    return { record: server.record, changeTag, isPending: false };
  }
  if (local.record.modifiedAt > server.record.modifiedAt) {
    return { record: local.record, changeTag, isPending: true };
  }
  if (!isEqual(local.record, server.record)) {
    return { record: server.record, changeTag, isPending: false };
  }

  // The device's own write came back. Keeping the objects avoids a render and a storage write.
  const isUpToDate = !local.isPending && local.changeTag === changeTag;
  return isUpToDate ? local : { record: local.record, changeTag, isPending: false };
}
