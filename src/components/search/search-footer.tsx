import type { ReactNode } from "react";
import { View } from "react-native";

import { CatalogFailureNotice } from "@/components/catalog/catalog-failure";
import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import type { SearchResults } from "@/hooks/use-search-results";

/** The state of the next page, and enough space to scroll the last row above the keyboard. */
export function SearchFooter({ search }: { search: SearchResults }): ReactNode {
  const keyboardHeight = useKeyboardHeight();
  const hasResults = search.results.length > 0;
  return (
    <View style={{ paddingBottom: keyboardHeight }}>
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
    </View>
  );
}
