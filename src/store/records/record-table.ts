import type { KeyValueStorage } from "@/core/key-value-storage";
import type { RecordRef, SyncRecord } from "@/core/records/record";
import type { StoredRecord } from "@/core/records/stored-record";
import { getGroupKey, getMarkGroupShowId, isGroupKey } from "@/store/storage/storage-keys";

import {
  cacheMarkSummary,
  type GroupSummary,
  readMarkSummary,
  summarizeGroup,
} from "./group-summary";
import { type RecordGroup, readGroup, writeGroup } from "./record-group";

type SingleRecordRef = Exclude<RecordRef, { recordType: "episodeMark" }>;

/** One library's records: a write-through cache that reads each group on first use. */
export class RecordTable {
  readonly storage: KeyValueStorage;
  private readonly groupKeys: Set<string>;
  private readonly loadedGroups = new Map<string, RecordGroup>();
  private readonly summaries = new Map<string, GroupSummary>();
  private hasAllSummaries = false;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
    this.groupKeys = new Set(storage.getAllKeys().filter(isGroupKey));
  }

  getGroupKeys(): string[] {
    return [...this.groupKeys];
  }

  getGroup(groupKey: string): RecordGroup {
    let group = this.loadedGroups.get(groupKey);
    if (group === undefined && this.groupKeys.has(groupKey)) {
      group = readGroup(this.storage, groupKey);
      this.loadedGroups.set(groupKey, group);
      // Reading drops invalid records, which the summary may have counted.
      if (this.summaries.has(groupKey)) this.loadSummary(groupKey);
    }
    return group ?? [];
  }

  getRecord(ref: SingleRecordRef): SyncRecord | undefined {
    return this.getGroup(getGroupKey(ref))[0]?.record;
  }

  /** Reads every group, marks included. */
  getAllRecords(): StoredRecord[] {
    return this.getGroupKeys().flatMap((groupKey) => this.getGroup(groupKey));
  }

  /** If the storage write throws, memory keeps the previous group. */
  setGroup(groupKey: string, group: RecordGroup): void {
    writeGroup(this.storage, groupKey, group);
    if (group.length === 0) {
      this.groupKeys.delete(groupKey);
      this.loadedGroups.delete(groupKey);
      this.summaries.delete(groupKey);
      return;
    }
    this.groupKeys.add(groupKey);
    this.loadedGroups.set(groupKey, group);
    this.loadSummary(groupKey);
  }

  /** Returns the summary of each group that holds a pending record or a tombstone. */
  getSummaries(): ReadonlyMap<string, GroupSummary> {
    if (!this.hasAllSummaries) {
      for (const groupKey of this.groupKeys) this.loadSummary(groupKey);
      this.hasAllSummaries = true;
    }
    return this.summaries;
  }

  private loadSummary(groupKey: string): void {
    const showId = getMarkGroupShowId(groupKey);
    const cachedSummary = showId === null ? null : readMarkSummary(this.storage, showId);
    const summary = cachedSummary ?? summarizeGroup(this.getGroup(groupKey));
    if (showId !== null && !cachedSummary) cacheMarkSummary(this.storage, showId, summary);

    if (summary.pendingCount > 0 || summary.oldestTombstoneAt !== null) {
      this.summaries.set(groupKey, summary);
    } else {
      this.summaries.delete(groupKey);
    }
  }
}
