import { useMutation } from "@tanstack/react-query";
import { useStore } from "jotai";

import { getExportFileName } from "@/core/imports/library-export";
import { createLibraryExport } from "@/jobs/import/export-library";
import { useServices } from "@/lib/services";

interface LibraryExporter {
  /** Opens the share sheet with the library as one JSON file, or shows an alert if that fails. */
  exportLibrary: () => void;
  isExporting: boolean;
}

export function useExportLibrary(): LibraryExporter {
  const store = useStore();
  const { files, showAlert } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const libraryExport = await createLibraryExport(store);
      const fileName = getExportFileName(libraryExport.exportedAt);
      await files.shareJsonFile(fileName, JSON.stringify(libraryExport));
    },
    onError: () =>
      showAlert(
        "Couldn’t export your library",
        "Check that this device has free storage, then try again.",
      ),
    // By default, a mutation waits for a connection.
    networkMode: "always",
    gcTime: 0,
  });

  function exportLibrary(): void {
    if (!isPending) mutate();
  }
  return { exportLibrary, isExporting: isPending };
}
