import { chunk } from "es-toolkit";

import { forEachInChunks } from "@/core/imports/chunked-work";
import { type ImportPlan, planImport } from "@/core/imports/import-plan";
import type { ImportedLibrary } from "@/core/imports/imported-library";
import { getItemChanges } from "@/core/imports/item-plan";
import type { RecordChange } from "@/core/records/record";
import type { AppStore } from "@/store/app-store";
import { libraryGenerationAtom } from "@/store/library-generation";
import { deferItemUpdates } from "@/store/records/deferred-items";
import { writeRecords } from "@/store/records/write-records";

import { getCurrentLibrary } from "./current-library";
import { createYieldControl } from "./yield-control";

const CHANGES_PER_WRITE = 500;

export type ReportProgress = (completedCount: number, totalCount: number) => void;

export interface ImportResult {
  plan: ImportPlan;
  /** Writing these undoes the import. */
  inverseChanges: RecordChange[];
}

/** Like `writeRecords`, but yields between batches. If one throws, the earlier ones stay written. */
export async function writeRecordsInBatches(
  store: AppStore,
  changes: RecordChange[],
  onProgress?: ReportProgress,
): Promise<RecordChange[]> {
  const yieldControl = createYieldControl();
  const batches = chunk(changes, CHANGES_PER_WRITE);
  const inverseBatches: RecordChange[][] = [];
  const libraryGeneration = store.get(libraryGenerationAtom);
  await deferItemUpdates(store, async () => {
    for (const batch of batches) {
      if (store.get(libraryGenerationAtom) !== libraryGeneration) {
        throw new Error("The library was erased or replaced between two batches");
      }
      inverseBatches.push(writeRecords(store, batch));
      onProgress?.(inverseBatches.length, batches.length);
      await yieldControl();
    }
  });
  return inverseBatches.reverse().flat();
}

/** Plans again before it writes, because sync can have changed the library since the preview. */
export async function writeImport(
  store: AppStore,
  library: ImportedLibrary,
  onProgress?: ReportProgress,
): Promise<ImportResult> {
  const yieldControl = createYieldControl();
  const plan = await planImport(library, getCurrentLibrary(store), yieldControl);
  const changeLists = [plan.settingChanges, plan.dismissalChanges];
  await forEachInChunks(
    plan.changedItems,
    yieldControl,
    (itemPlan) => changeLists.push(getItemChanges(itemPlan)),
    (itemPlan) => 1 + itemPlan.newMarks.length,
  );
  return {
    plan,
    inverseChanges: await writeRecordsInBatches(store, changeLists.flat(), onProgress),
  };
}
