import type { ReactNode } from "react";

import { PersonRow } from "@/components/catalog/person-row";
import { QuickAddRow } from "@/components/titles/quick-add-row";
import type { SearchResult } from "@/core/titles/search-result";
import { joinMetadata } from "@/lib/format-text";

export function TitleOrPersonRow({ result }: { result: SearchResult }): ReactNode {
  if (result.mediaType !== "person") return <QuickAddRow title={result} />;
  const caption = joinMetadata(result.knownForDepartment, result.knownForTitles.join(", "));
  return <PersonRow person={result} caption={caption} />;
}
