const PAGE_SIZE = 20;

/** JSON in TMDB's format. It shares no type with the app, which must validate what it receives. */
export type ResponseBody = Record<string, unknown>;

interface Subresource {
  /** Relative to the parent, such as `watch/providers` or `season/2`. */
  path: string;
  /** Defaults to the parent's id. TMDB omits it when the subresource is appended. */
  id?: number;
  buildBody: (pageNumber: number) => ResponseBody;
}

export interface Resource {
  details: ResponseBody;
  subresources: Subresource[];
}

export function buildPage(rows: ResponseBody[], pageNumber: number): ResponseBody {
  return {
    page: pageNumber,
    results: rows.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE),
    total_pages: Math.max(1, Math.ceil(rows.length / PAGE_SIZE)),
    total_results: rows.length,
  };
}
