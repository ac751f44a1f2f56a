import type { PersonSummary } from "@/core/credits/person";

import { getTitleKey, type TitleSummary } from "./title";

export interface TitleSearchResult extends TitleSummary {
  originalTitle: string | null;
}

interface PersonSearchResult extends PersonSummary {
  mediaType: "person";
  knownForDepartment: string | null;
  knownForTitles: string[];
}

export type SearchResult = TitleSearchResult | PersonSearchResult;

export function getSearchResultKey(result: SearchResult): string {
  return result.mediaType === "person" ? `person-${result.personId}` : getTitleKey(result);
}
