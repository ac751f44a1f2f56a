import { atom } from "jotai/vanilla";

import type { ImportProblem } from "@/core/imports/import-error";
import type { ImportPlan } from "@/core/imports/import-plan";
import type { PickedFile } from "@/core/imports/picked-file";
import type { ParsedImport } from "@/core/imports/read-import";
import type { TitleSnapshot } from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";

import { discardFetchedMetadata } from "./fetched-metadata";
import type { ImportContext, StepContext } from "./import-context";
import type { ImportPreview } from "./import-preview";
import type { ImportResult } from "./write-import";

export interface WorkingState {
  step: "working";
  activity: "reading" | "syncing" | "matching" | "saving" | "undoing";
  progress?: { completedCount: number; totalCount: number };
  /** A few of the titles, for their posters. */
  titles?: TitleSnapshot[];
  /** The state to which Cancel returns. A write has none, because it cannot be cancelled. */
  cancelledState?: ImportState;
}

export interface RejectedState {
  step: "rejected";
  problem: ImportProblem;
  files: PickedFile[];
}

export interface BlockedState {
  step: "blocked";
  cause: "offline" | "pullFailed";
  parsed: ParsedImport;
}

export interface PreviewState {
  step: "preview";
  preview: ImportPreview;
  /** True while a choice of the user's is being applied. */
  isUpdating: boolean;
}

export interface SummaryState {
  step: "summary";
  result: ImportResult;
  omittedRowCount: number;
}

export type ImportState =
  | { step: "choosing" | "undone" | "unexpectedError" }
  | WorkingState
  | RejectedState
  | BlockedState
  | PreviewState
  | { step: "saveFailed"; preview: ImportPreview }
  | SummaryState
  | { step: "undoFailed"; result: ImportResult };

export const INITIAL_IMPORT_STATE: ImportState = { step: "choosing" };
export const POSTER_TITLE_COUNT = 5;

export const importStateAtom = atom<ImportState>(INITIAL_IMPORT_STATE);
const controllerAtom = atom<AbortController | null>(null);

export function getPosterTitles({ changedItems, presentItems }: ImportPlan): TitleSnapshot[] {
  const itemPlans = changedItems.length > 0 ? changedItems : presentItems;
  return itemPlans.slice(0, POSTER_TITLE_COUNT).map(({ item }) => item);
}

export function isWriting(state: ImportState): boolean {
  return state.step === "working" && !state.cancelledState;
}

export function setStepState({ store, signal }: StepContext, state: ImportState): void {
  if (!signal.aborted) store.set(importStateAtom, state);
}

/** Aborts the running step, runs `step` and shows the state that it returns. Never rejects. */
export async function runStep(
  context: ImportContext,
  step: (context: StepContext) => Promise<ImportState>,
  failedState: ImportState = { step: "unexpectedError" },
): Promise<void> {
  // A double tap must not start a second write, whose Undo would miss the changes of the first.
  if (isWriting(context.store.get(importStateAtom))) return;
  const controller = new AbortController();
  context.store.get(controllerAtom)?.abort();
  context.store.set(controllerAtom, controller);
  const stepContext = { ...context, signal: controller.signal };
  setStepState(stepContext, await step(stepContext).catch(() => failedState));
}

export function cancelStep(store: AppStore, nextState: ImportState): void {
  store.get(controllerAtom)?.abort();
  store.set(importStateAtom, nextState);
}

/** Returns to the first step. A write that has started still completes. */
export function resetImport(store: AppStore): void {
  cancelStep(store, INITIAL_IMPORT_STATE);
  discardFetchedMetadata(store);
}

/** Resets an import that has started to write, so that its Undo cannot reach another library. */
export function discardImportUndo(store: AppStore): void {
  const state = store.get(importStateAtom);
  if (isWriting(state) || state.step === "summary" || state.step === "undoFailed") {
    resetImport(store);
  }
}
