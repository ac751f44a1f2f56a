import type { Settings } from "@/core/library/settings";
import type { Dismissal } from "@/core/records/record";

import type { ExportedItem } from "./library-export";

export interface ImportedItem extends ExportedItem {
  /** How many rows of the files were merged into this item. */
  rowCount: number;
}

/** The library that the files describe, before it is compared with the user's. */
export interface ImportedLibrary {
  items: ImportedItem[];
  dismissals: Dismissal[];
  settings: Partial<Settings>;
}
