import type { CloudRecord, PullResult } from "@/sync/cloud-store";

/** One account's record zone: the current version of each record, and a log of every save. */
export class FakeZone {
  /** Part of each token and tag, so that no other zone accepts them, even after a restart. */
  private readonly zoneId = Math.random().toString(36).slice(2);
  private readonly recordsById = new Map<string, CloudRecord>();
  private readonly saveLog: CloudRecord[] = [];

  /** Returns up to `pageSize` records that changed after `changeToken`, oldest change first. */
  getChanges(changeToken: string | null, pageSize: number): PullResult {
    const [zoneId, startIndex] = changeToken?.split(":") ?? [this.zoneId, 0];
    if (zoneId !== this.zoneId) return { error: { code: "changeTokenExpired" } };

    const records: CloudRecord[] = [];
    let index = Number(startIndex);
    for (; index < this.saveLog.length && records.length < pageSize; index += 1) {
      const record = this.saveLog[index];
      if (record && record === this.recordsById.get(record.id)) records.push(record);
    }
    return {
      records,
      changeToken: `${this.zoneId}:${index}`,
      moreComing: index < this.saveLog.length,
    };
  }

  /** Saves `record` if it is absent or its tag matches, and returns the current version. */
  saveRecord(record: CloudRecord): CloudRecord {
    const currentRecord = this.recordsById.get(record.id);
    if (currentRecord && currentRecord.changeTag !== record.changeTag) return currentRecord;

    const savedRecord = { ...record, changeTag: `${this.zoneId}-${this.saveLog.length}` };
    this.recordsById.set(record.id, savedRecord);
    this.saveLog.push(savedRecord);
    return savedRecord;
  }
}
