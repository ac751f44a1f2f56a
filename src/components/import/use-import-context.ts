import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";

import { useCatalogClient } from "@/hooks/use-catalog-client";
import type { ImportContext } from "@/jobs/import/import-context";

export function useImportContext(): ImportContext {
  return { store: useStore(), client: useCatalogClient(), queryClient: useQueryClient() };
}
