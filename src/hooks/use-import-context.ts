import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";

import type { ImportContext } from "@/jobs/import/import-context";

import { useCatalogClient } from "./use-catalog-client";

export function useImportContext(): ImportContext {
  return { store: useStore(), client: useCatalogClient(), queryClient: useQueryClient() };
}
