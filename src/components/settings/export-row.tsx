import type { ReactNode } from "react";

import { Row } from "@/components/ui/row";

import { useExportLibrary } from "./use-export-library";

interface ExportRowProps {
  label: string;
}

export function ExportRow({ label }: ExportRowProps): ReactNode {
  const { exportLibrary, isExporting } = useExportLibrary();
  return (
    <Row
      icon="ios_share"
      label={label}
      value={isExporting ? "Preparing…" : undefined}
      onPress={exportLibrary}
    />
  );
}
