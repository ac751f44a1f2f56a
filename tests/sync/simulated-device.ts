import { isEqual } from "es-toolkit";

import type { RecordChange, SyncRecord } from "@/core/records/record";
import { createMarkChange, createMarkTombstone } from "@/core/records/record-changes";
import { getRecordKey } from "@/core/records/record-id";
import { libraryAccountIdAtom } from "@/store/accounts";
import {
  addTitle,
  deleteAllLibraryData,
  dismissTitle,
  rateTitle,
  removeTitle,
  restoreDismissedTitle,
  updateSettings,
} from "@/store/library-actions";
import { libraryStorageAtom, libraryStorageIdAtom } from "@/store/library-atoms";
import { recordTableAtom } from "@/store/library-state";
import { readSyncState } from "@/store/records/sync-state";
import { writeRecords } from "@/store/records/write-records";

import { TestDevice } from "../support/test-device";
import { DARK } from "../support/title-fixtures";
import type { UserAction } from "./schedule";

/** One record version that a user action stored. */
export interface Write {
  record: SyncRecord;
  /** The version that the device held before the action. */
  replacedRecord: SyncRecord | undefined;
  /** Null if the device had never signed in. */
  accountId: string | null;
  isBeforeFirstPull: boolean;
}

const MARK_FIELDS = { tmdbId: DARK.tmdbId, season: 1, episodeId: null };

/** A device that logs what each user action stores. */
export class SimulatedDevice extends TestDevice {
  private writes: Write[] = [];
  private readonly undoChangesByLibrary = new Map<string, RecordChange[]>();

  performAction(action: UserAction): void {
    const libraryId = this.store.get(libraryStorageIdAtom);
    const previousRecords = this.getRecordsByKey();
    try {
      const undoChanges = this.undoChangesByLibrary.get(libraryId) ?? [];
      this.undoChangesByLibrary.set(libraryId, this.dispatchAction(action, undoChanges));
    } finally {
      this.logWrites(previousRecords);
    }
  }

  /** The first account also owns what was written before any sign-in. */
  getWrites(accountId: string): Write[] {
    const firstAccountId = this.openStorage("device").getString("firstAccountId");
    return this.writes.filter((write) => (write.accountId ?? firstAccountId) === accountId);
  }

  private getRecordsByKey(): Map<string, SyncRecord> {
    const storedRecords = this.store.get(recordTableAtom).getAllRecords();
    return new Map(storedRecords.map(({ record }) => [getRecordKey(record), record]));
  }

  private logWrites(previousRecords: Map<string, SyncRecord>): void {
    const accountId = this.store.get(libraryAccountIdAtom);
    const isBeforeFirstPull = !readSyncState(this.store.get(libraryStorageAtom)).hasCompletedPull;
    const records = this.getRecordsByKey();
    if (accountId === null) {
      // Before any sign-in, "Delete all" drops records without a tombstone.
      this.writes = this.writes.filter(({ record }) => records.has(getRecordKey(record)));
    }
    for (const [recordKey, record] of records) {
      const replacedRecord = previousRecords.get(recordKey);
      if (!isEqual(record, replacedRecord)) {
        this.writes.push({ record, replacedRecord, accountId, isBeforeFirstPull });
      }
    }
  }

  private dispatchAction(action: UserAction, undoChanges: RecordChange[]): RecordChange[] {
    const { store, now } = this;
    switch (action.type) {
      case "add":
        return addTitle(store, action.title, action.list);
      case "remove":
        return removeTitle(store, action.title);
      case "rate":
        return rateTitle(store, action.title, action.userRating);
      case "mark":
        return writeRecords(
          store,
          action.episodes.map((episode) =>
            createMarkChange({ ...MARK_FIELDS, episode, watchedAt: now }),
          ),
        );
      case "unmark":
        return writeRecords(
          store,
          action.episodes.map((episode) => createMarkTombstone({ ...MARK_FIELDS, episode })),
        );
      case "dismiss":
        return dismissTitle(store, action.title);
      case "restoreDismissed":
        return restoreDismissedTitle(store, action.title);
      case "setRegion":
        return updateSettings(store, { region: action.region });
      case "undo":
        return writeRecords(store, undoChanges);
      case "deleteAll":
        deleteAllLibraryData(store);
        return [];
    }
  }
}
