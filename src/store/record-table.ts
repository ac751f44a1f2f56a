import type { KeyValueStorage } from "@/core/key-value-storage";
import type { RecordRef, SyncRecord } from "@/core/records/record";

import { type RecordGroup, readGroup, writeGroup } from "./record-group";
import { getGroupKey, isGroupKey } from "./storage-keys";

type SingleRecordRef = Exclude<RecordRef, { recordType: "episodeMark" }>;

/** One library's records: a write-through cache that reads each group on first use. */
export class RecordTable {
  readonly storage: KeyValueStorage;
  private readonly groupKeys: Set<string>;
  private readonly loadedGroups = new Map<string, RecordGroup>();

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
    }
    return group ?? [];
  }

  getRecord(ref: SingleRecordRef): SyncRecord | undefined {
    return this.getGroup(getGroupKey(ref))[0]?.record;
  }

  /** If the storage write throws, memory keeps the previous group. */
  setGroup(groupKey: string, group: RecordGroup): void {
    writeGroup(this.storage, groupKey, group);
    this.groupKeys.add(groupKey);
    this.loadedGroups.set(groupKey, group);
  }
}
