export interface CatalogConfig {
  baseUrl: string;
  imageBaseUrl: string;
  accessToken: string;
  /** Defaults to the global `fetch`. */
  fetch?: (request: Request) => Promise<Response>;
}

export function createTmdbConfig(accessToken: string): CatalogConfig {
  return {
    baseUrl: "https://api.themoviedb.org/3",
    imageBaseUrl: "https://image.tmdb.org/t/p",
    accessToken,
  };
}
