import type { QueryClient } from "@tanstack/react-query";

import type { CatalogClient } from "@/catalog/catalog-client";
import type { AppStore } from "@/store/app-store";

export interface ImportContext {
  store: AppStore;
  client: CatalogClient;
  queryClient: QueryClient;
}

/** The context of one step of an import. `signal` aborts when the user cancels or leaves. */
export interface StepContext extends ImportContext {
  signal: AbortSignal;
}
