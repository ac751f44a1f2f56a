import { useRef } from "react";

import { startImport } from "@/jobs/import/prepare-import";
import { useServices } from "@/lib/services";

import { useImportContext } from "./use-import-context";

/** Returns a function that opens the file picker and starts to import what the user picks. */
export function useChooseFiles(): () => void {
  const context = useImportContext();
  const { files, showAlert } = useServices();
  const isPickingRef = useRef(false);

  async function chooseFiles(): Promise<void> {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    const pickedFiles = await files.pickFiles().catch(() => null);
    isPickingRef.current = false;

    if (pickedFiles === null) {
      showAlert("Couldn’t open your files", "Save the export in Files, then try again.");
    } else if (pickedFiles.length > 0) {
      await startImport(context, pickedFiles);
    }
  }
  return () => void chooseFiles();
}
