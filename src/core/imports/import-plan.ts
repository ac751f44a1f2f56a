import { sumBy, uniqBy } from "es-toolkit";

import { getSettingChanges } from "@/core/library/library-changes";
import type { LibraryItem } from "@/core/library/library-item";
import type { Settings } from "@/core/library/settings";
import type { Dismissal, MarkFields, RecordChange } from "@/core/records/record";
import { createDismissalChange } from "@/core/records/record-changes";
import { getTitleKey, type TitleKey } from "@/core/titles/title";

import { forEachInChunks, type YieldControl } from "./chunked-work";
import type { ImportedLibrary } from "./imported-library";
import { hasChanges, type ItemPlan, planItem } from "./item-plan";

export interface CurrentLibrary {
  items: ReadonlyMap<TitleKey, LibraryItem>;
  dismissals: ReadonlyMap<TitleKey, Dismissal>;
  settings: Settings;
  getMarks: (item: LibraryItem) => readonly MarkFields[];
}

/** What an import adds to the library. */
export interface ImportPlan {
  changedItems: ItemPlan[];
  /** Titles to which the files add nothing. */
  presentItems: ItemPlan[];
  dismissalChanges: RecordChange[];
  settingChanges: RecordChange[];
  importedRowCount: number;
  presentRowCount: number;
}

interface ImportTotals {
  watchedCount: number;
  watchlistCount: number;
  ratingCount: number;
  episodeCount: number;
}

export async function planImport(
  imported: ImportedLibrary,
  current: CurrentLibrary,
  yieldControl: YieldControl,
): Promise<ImportPlan> {
  const newDismissals = uniqBy(imported.dismissals, getTitleKey).filter(
    (dismissal) => !current.dismissals.has(getTitleKey(dismissal)),
  );
  const plan: ImportPlan = {
    changedItems: [],
    presentItems: [],
    dismissalChanges: newDismissals.map(createDismissalChange),
    settingChanges: getSettingChanges(current.settings, imported.settings),
    importedRowCount: newDismissals.length,
    presentRowCount: imported.dismissals.length - newDismissals.length,
  };

  await forEachInChunks(
    imported.items,
    yieldControl,
    (item) => {
      const existing = current.items.get(getTitleKey(item));
      const itemPlan = planItem(item, existing, existing ? current.getMarks(existing) : []);
      if (hasChanges(itemPlan)) {
        const presentMarkCount = item.marks.length - itemPlan.newMarks.length;
        plan.changedItems.push(itemPlan);
        plan.importedRowCount += item.rowCount - presentMarkCount;
        plan.presentRowCount += presentMarkCount;
      } else {
        plan.presentItems.push(itemPlan);
        plan.presentRowCount += item.rowCount;
      }
    },
    (item) => item.rowCount,
  );
  return plan;
}

export function isEmptyPlan({
  changedItems,
  dismissalChanges,
  settingChanges,
}: ImportPlan): boolean {
  return changedItems.length + dismissalChanges.length + settingChanges.length === 0;
}

export function getImportTotals({ changedItems }: ImportPlan): ImportTotals {
  const watchedCount = changedItems.filter(({ item }) => item.list === "watched").length;
  return {
    watchedCount,
    watchlistCount: changedItems.length - watchedCount,
    ratingCount: changedItems.filter(({ newRating }) => newRating !== null).length,
    episodeCount: sumBy(changedItems, ({ newMarks }) => newMarks.length),
  };
}
