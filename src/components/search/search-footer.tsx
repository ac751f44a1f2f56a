import type { ReactNode } from "react";

import { CatalogFailureNotice } from "@/components/catalog/catalog-failure";
import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";

import type { SearchResults } from "./use-search-results";

/** The state of the next page. */
export function SearchFooter({ search }: { search: SearchResults }): ReactNode {
  const hasResults = search.results.length > 0;
  return (
    <>
      {search.paging === "automatic" && hasResults && <Spinner className="h-12" />}
      {search.paging === "manual" && (
        <Button
          label="Look through more results"
          variant="plain"
          isDisabled={search.isLoading}
          onPress={search.loadNextPage}
        />
      )}
      {search.paging === "failed" && hasResults && (
        <CatalogFailureNotice
          title="Couldn’t load more results"
          error={search.error}
          onRetry={search.loadNextPage}
        />
      )}
    </>
  );
}
