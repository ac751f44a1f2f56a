import { forEachInChunks } from "@/core/imports/chunked-work";
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  type ExportedItem,
  type LibraryExport,
  toExportedItem,
} from "@/core/imports/library-export";
import type { AppStore } from "@/store/app-store";
import { environmentAtom } from "@/store/environment";

import { getCurrentLibrary } from "./current-library";
import { createYieldControl } from "./yield-control";

/** The rating and marks that a removed title keeps are not exported. */
export async function createLibraryExport(store: AppStore): Promise<LibraryExport> {
  const { items, dismissals, settings, getMarks } = getCurrentLibrary(store);
  const exportedItems: ExportedItem[] = [];
  await forEachInChunks(
    items.values(),
    createYieldControl(),
    (item) => exportedItems.push(toExportedItem(item, getMarks(item))),
    (item) => 1 + getMarks(item).length,
  );
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: store.get(environmentAtom).getCurrentTime(),
    settings,
    items: exportedItems,
    dismissals: [...dismissals.values()],
  };
}
