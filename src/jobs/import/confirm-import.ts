import type { ImportPlan } from "@/core/imports/import-plan";

import { saveFetchedMetadata } from "./fetched-metadata";
import type { ImportContext, StepContext } from "./import-context";
import { countOmittedRows, type ImportPreview } from "./import-preview";
import { getPosterTitles, type ImportState, runStep, setStepState } from "./import-state";
import {
  type ImportResult,
  type ReportProgress,
  writeImport,
  writeRecordsInBatches,
} from "./write-import";

/** Shows the progress screen of a write, and returns the function that advances it. */
function startWriteProgress(
  context: StepContext,
  activity: "saving" | "undoing",
  plan: ImportPlan,
): ReportProgress {
  const titles = getPosterTitles(plan);
  const reportProgress: ReportProgress = (completedCount, totalCount) =>
    setStepState(context, {
      step: "working",
      activity,
      titles,
      progress: { completedCount, totalCount },
    });
  reportProgress(0, 1);
  return reportProgress;
}

export function confirmImport(importContext: ImportContext, preview: ImportPreview): Promise<void> {
  async function savePreview(context: StepContext): Promise<ImportState> {
    const reportProgress = startWriteProgress(context, "saving", preview.plan);
    await saveFetchedMetadata(context.store);
    const result = await writeImport(context.store, preview.library, reportProgress);
    return { step: "summary", result, omittedRowCount: countOmittedRows(preview) };
  }
  return runStep(importContext, savePreview, { step: "saveFailed", preview });
}

export function undoImport(importContext: ImportContext, result: ImportResult): Promise<void> {
  async function writeInverseChanges(context: StepContext): Promise<ImportState> {
    const reportProgress = startWriteProgress(context, "undoing", result.plan);
    await writeRecordsInBatches(context.store, result.inverseChanges, reportProgress);
    return { step: "undone" };
  }
  return runStep(importContext, writeInverseChanges, { step: "undoFailed", result });
}
