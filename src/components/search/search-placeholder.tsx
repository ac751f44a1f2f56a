import { router } from "expo-router";
import type { ReactNode } from "react";

import { CatalogFailureState } from "@/components/catalog/catalog-failure";
import { TitleRowsSkeleton } from "@/components/titles/title-skeletons";
import { EmptyState } from "@/components/ui/empty-state";
import { PillButton } from "@/components/ui/pill-button";
import { useIsOnline } from "@/hooks/use-is-online";

import { SearchSuggestions } from "./search-suggestions";
import type { SearchResults } from "./use-search-results";

interface SearchPlaceholderProps {
  query: string | null;
  search: SearchResults;
  onSelectQuery: (query: string) => void;
}

/** What Search shows while it has no result rows. */
export function SearchPlaceholder({
  query,
  search,
  onSelectQuery,
}: SearchPlaceholderProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon="wifi_off"
        title="Search needs a connection"
        message="You’re offline, but you can still browse and edit your library."
      >
        <PillButton
          label="Open Library"
          icon="video_library"
          onPress={() => router.navigate("/library")}
        />
      </EmptyState>
    );
  }
  if (query === null) return <SearchSuggestions onSelectQuery={onSelectQuery} />;
  if (search.isLoading) return <TitleRowsSkeleton />;
  if (search.error) {
    return (
      <CatalogFailureState title="Couldn’t search" error={search.error} onRetry={search.retry} />
    );
  }
  return (
    <EmptyState
      icon="search_off"
      title={`No matches for '${query}'`}
      message={
        search.hasOtherResults
          ? "There are matches of another type. Choose All to see them."
          : "Check the spelling, or try fewer words."
      }
    />
  );
}
