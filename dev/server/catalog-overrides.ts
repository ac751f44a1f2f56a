import { type CatalogConfig, createTmdbConfig } from "@/catalog/catalog-config";

/** Returns the values with which `environment` replaces the catalog stand-in's configuration. */
export function getCatalogOverrides(
  environment: Record<string, string | undefined>,
): Partial<Omit<CatalogConfig, "fetch">> {
  const { TMDB_API_BASE_URL: baseUrl, TMDB_READ_ACCESS_TOKEN: accessToken } = environment;
  if (baseUrl) return { baseUrl };
  return accessToken ? createTmdbConfig(accessToken) : {};
}
