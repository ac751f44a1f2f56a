import { onlineManager } from "@tanstack/react-query";
import { partition, sumBy } from "es-toolkit";

import type { DateOrder } from "@/core/imports/files/dates";
import { assertSizeLimit, ImportError } from "@/core/imports/import-error";
import { groupRows, type MatchedGroup, type RowGroup } from "@/core/imports/matching/row-group";
import type { PickedFile } from "@/core/imports/picked-file";
import { type ParsedImport, readImport } from "@/core/imports/read-import";
import type { TitleSnapshot } from "@/core/titles/title";
import { waitForCompletePull } from "@/sync/sync-actions";

import type { ImportContext, StepContext } from "./import-context";
import { createPreview, type ImportDraft, type ImportPreview } from "./import-preview";
import {
  type ImportState,
  INITIAL_IMPORT_STATE,
  POSTER_TITLE_COUNT,
  runStep,
  setStepState,
} from "./import-state";
import { matchGroup } from "./match-group";
import { matchGroups } from "./match-groups";
import { createYieldControl } from "./yield-control";

async function getPreviewState(context: StepContext, draft: ImportDraft): Promise<ImportState> {
  return { step: "preview", preview: await createPreview(context, draft), isUpdating: false };
}

function matchWithProgress(
  context: StepContext,
  groups: RowGroup[],
  cancelledState: ImportState,
): Promise<MatchedGroup[]> {
  let completedCount = 0;
  let titles: TitleSnapshot[] = [];
  function reportProgress(): void {
    const progress = { completedCount, totalCount: groups.length };
    setStepState(context, {
      step: "working",
      activity: "matching",
      progress,
      titles,
      cancelledState,
    });
  }

  if (groups.length > 0) reportProgress();
  return matchGroups(context, groups, ({ match }) => {
    completedCount += 1;
    if (match.status === "matched" && titles.length < POSTER_TITLE_COUNT) {
      titles = [...titles, match.title];
    }
    reportProgress();
  });
}

async function matchRows(context: StepContext, parsed: ParsedImport): Promise<ImportState> {
  const rowGroups = await groupRows(parsed.rows, createYieldControl(context.signal));
  const groups = await matchWithProgress(context, rowGroups, INITIAL_IMPORT_STATE);
  return getPreviewState(context, {
    parsed,
    groups,
    isIncludingLists: true,
  });
}

/** Pulls first, so that the import sees the ratings and lists that it must not overwrite. */
async function pullAndMatchRows(context: StepContext, parsed: ParsedImport): Promise<ImportState> {
  if (parsed.rows.length > 0 && !onlineManager.isOnline()) {
    return { step: "blocked", cause: "offline", parsed };
  }
  setStepState(context, {
    step: "working",
    activity: "syncing",
    cancelledState: INITIAL_IMPORT_STATE,
  });
  const isPulled = await waitForCompletePull(context.store);
  return isPulled ? matchRows(context, parsed) : { step: "blocked", cause: "pullFailed", parsed };
}

/** Reads and matches `files`, and ends at the preview. It writes nothing to the library. */
export function startImport(
  importContext: ImportContext,
  files: PickedFile[],
  dateOrder?: DateOrder,
): Promise<void> {
  return runStep(importContext, async (context) => {
    setStepState(context, {
      step: "working",
      activity: "reading",
      cancelledState: INITIAL_IMPORT_STATE,
    });
    try {
      assertSizeLimit(sumBy(files, (file) => file.sizeBytes));
      const binaryFiles = await Promise.all(
        files.map(async (file) => ({ name: file.name, bytes: await file.readBytes() })),
      );
      const yieldControl = createYieldControl(context.signal);
      const parsed = await readImport(binaryFiles, { yieldControl, dateOrder });
      return await pullAndMatchRows(context, parsed);
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      return { step: "rejected", problem: error.problem, files };
    }
  });
}

export function resumeImport(importContext: ImportContext, parsed: ParsedImport): Promise<void> {
  return runStep(importContext, (context) => pullAndMatchRows(context, parsed));
}

export function resumeImportWithoutPull(
  importContext: ImportContext,
  parsed: ParsedImport,
): Promise<void> {
  return runStep(importContext, (context) => matchRows(context, parsed));
}

export function retryFailedLookups(
  importContext: ImportContext,
  preview: ImportPreview,
): Promise<void> {
  return runStep(importContext, async (context) => {
    const [failedGroups, otherGroups] = partition(
      preview.draft.groups,
      ({ match }) => match.status === "failed",
    );
    const retriedGroups = await matchWithProgress(context, failedGroups, {
      step: "preview",
      preview,
      isUpdating: false,
    });
    return getPreviewState(context, {
      ...preview.draft,
      groups: [...otherGroups, ...retriedGroups],
    });
  });
}

/** Applies a choice of the user's, and any earlier one whose look-up this step interrupts. */
function updateDraft(
  importContext: ImportContext,
  preview: ImportPreview,
  draft: ImportDraft,
): Promise<void> {
  return runStep(importContext, async (context) => {
    setStepState(context, { step: "preview", preview: { ...preview, draft }, isUpdating: true });
    const groups: MatchedGroup[] = [];
    for (const group of draft.groups) {
      const isChoicePending = group.chosenTitle && group.match.status !== "matched";
      groups.push(isChoicePending ? await matchGroup(context, group) : group);
    }
    return getPreviewState(context, { ...draft, groups });
  });
}

export function chooseMatch(
  context: ImportContext,
  preview: ImportPreview,
  groupId: number,
  chosenTitle: TitleSnapshot,
): Promise<void> {
  const groups = preview.draft.groups.map((group) =>
    group.groupId === groupId ? { ...group, chosenTitle } : group,
  );
  return updateDraft(context, preview, { ...preview.draft, groups });
}

export function setIncludingLists(
  context: ImportContext,
  preview: ImportPreview,
  isIncludingLists: boolean,
): Promise<void> {
  return updateDraft(context, preview, { ...preview.draft, isIncludingLists });
}
