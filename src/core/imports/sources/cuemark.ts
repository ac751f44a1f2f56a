import { z } from "zod";

import { forEachInChunks, type YieldControl } from "@/core/imports/chunked-work";
import { assertRowLimit, UnreadableFileError } from "@/core/imports/import-error";
import type { ImportedItem, ImportedLibrary } from "@/core/imports/imported-library";
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  exportedItemSchema,
  libraryExportSchema,
} from "@/core/imports/library-export";

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.number() });
type ExportHeader = z.infer<typeof headerSchema>;

/** Leaves the items unvalidated, so that they can be validated in chunks. */
const envelopeSchema = libraryExportSchema.extend({ items: z.array(z.unknown()) });

export function isCuemarkExport(json: unknown): json is ExportHeader {
  return headerSchema.safeParse(json).success;
}

/** Rejects the whole file if one value is invalid: a partial restore would look complete. */
export async function parseCuemarkExport(
  json: ExportHeader,
  fileName: string,
  yieldControl: YieldControl,
): Promise<ImportedLibrary> {
  if (json.version > EXPORT_VERSION) {
    throw new UnreadableFileError({ code: "newerExport", fileName });
  }

  function validateValue<Value>(schema: z.ZodType<Value>, value: unknown, prefix = ""): Value {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const path = prefix + (result.error.issues[0]?.path.join(".") ?? "");
    throw new UnreadableFileError({ code: "invalidExport", fileName, path });
  }

  const { items: itemValues, dismissals, settings } = validateValue(envelopeSchema, json);
  const items: ImportedItem[] = [];
  let totalRowCount = dismissals.length;
  await forEachInChunks(
    itemValues,
    yieldControl,
    (value, index) => {
      const item = validateValue(exportedItemSchema, value, `items.${index}.`);
      const rowCount = 1 + item.marks.length;
      items.push({ ...item, rowCount });
      totalRowCount += rowCount;
      assertRowLimit(totalRowCount);
    },
    (_, index) => items[index]?.rowCount ?? 1,
  );
  return { items, dismissals, settings };
}
