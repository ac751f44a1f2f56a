import { getDocumentAsync } from "expo-document-picker";

import type { FileAccess } from "@/lib/services";

/** The browser's file input and downloads, in place of the Files picker and the share sheet. */
export const browserFiles: FileAccess = {
  async pickFiles() {
    const { output } = await getDocumentAsync({ multiple: true, base64: false });
    return [...(output ?? [])].map((file) => ({
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }));
  },

  async shareJsonFile(fileName, json) {
    const link = document.createElement("a");
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([json], { type: "application/json" }));
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
