import { createContext, use } from "react";

import type { CatalogClient } from "@/catalog/catalog-client";

export const CatalogClientContext = createContext<CatalogClient | null>(null);

export function useCatalogClient(): CatalogClient {
  const client = use(CatalogClientContext);
  if (!client) throw new Error("useCatalogClient requires a CatalogClientContext provider");
  return client;
}
