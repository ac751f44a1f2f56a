import { sumBy } from "es-toolkit";

import { type ImportPlan, planImport } from "@/core/imports/import-plan";
import type { MatchedGroup } from "@/core/imports/matching/row-group";
import { type MergedGroups, mergeGroups } from "@/core/imports/merge-groups";
import type { ParsedImport } from "@/core/imports/read-import";
import { environmentAtom } from "@/store/environment";

import { getCurrentLibrary } from "./current-library";
import type { StepContext } from "./import-context";
import { createYieldControl } from "./yield-control";

/** The matched files and the user's choices, from which the preview is derived. */
export interface ImportDraft {
  parsed: ParsedImport;
  groups: MatchedGroup[];
  isIncludingLists: boolean;
}

export interface ImportPreview extends MergedGroups {
  draft: ImportDraft;
  plan: ImportPlan;
}

export async function createPreview(
  { store, signal }: StepContext,
  draft: ImportDraft,
): Promise<ImportPreview> {
  const { parsed, groups, isIncludingLists } = draft;
  const yieldControl = createYieldControl(signal);
  const now = store.get(environmentAtom).getCurrentTime();
  const merged = await mergeGroups(groups, { now, isIncludingLists, yieldControl });
  const library = parsed.exportedLibrary ?? merged.library;
  return {
    draft,
    library,
    plan: await planImport(library, getCurrentLibrary(store), yieldControl),
    unresolvedGroups: merged.unresolvedGroups,
    skippedRows: [...parsed.skippedRows, ...merged.skippedRows],
  };
}

/** Counts the rows that are neither imported nor already present. */
export function countOmittedRows({ unresolvedGroups, skippedRows }: ImportPreview): number {
  return sumBy(unresolvedGroups, ({ rows }) => rows.length) + skippedRows.length;
}
