import type { MediaType } from "@/core/titles/title";

interface Endpoint<Parameters> {
  get: {
    parameters: Parameters;
    responses: { 200: { content: { "application/json": unknown } } };
  };
}

interface DetailParameters {
  path: { id: number };
  query: { append_to_response: string };
}

/**
 * The TMDB v3 endpoints in use. TMDB's OpenAPI document omits nulls and unions, so this type is
 * written by hand, and response bodies are `unknown` until a schema has validated them.
 */
export interface TmdbPaths {
  "/search/multi": Endpoint<{ query: { query: string; page: number } }>;
  "/trending/all/week": Endpoint<{ query?: never }>;
  "/movie/{id}": Endpoint<DetailParameters>;
  "/tv/{id}": Endpoint<DetailParameters>;
  "/{mediaType}/{id}/recommendations": Endpoint<{ path: { mediaType: MediaType; id: number } }>;
  "/person/{id}": Endpoint<DetailParameters>;
  "/collection/{id}": Endpoint<{ path: { id: number } }>;
  "/find/{id}": Endpoint<{
    path: { id: string };
    query: { external_source: "imdb_id" | "tvdb_id" };
  }>;
  "/watch/providers/regions": Endpoint<{ query?: never }>;
  "/watch/providers/{mediaType}": Endpoint<{ path: { mediaType: MediaType } }>;
}
