import { Stack } from "expo-router";
import { type ReactNode, useState } from "react";

import { CatalogFailureState } from "@/components/catalog/catalog-failure";
import { OpenSearchButton } from "@/components/search/open-search-button";
import { TitleRowsSkeleton } from "@/components/titles/title-skeletons";
import { EmptyState } from "@/components/ui/empty-state";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { Section } from "@/components/ui/section";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { selectForYouPage } from "@/core/recommendations/for-you-page";
import {
  listGenres,
  matchesTitleFilter,
  NO_TITLE_FILTER,
} from "@/core/recommendations/title-filter";

import { ForYouFilterChips } from "./for-you-filter-chips";
import { ForYouSections } from "./for-you-sections";
import { useRecommendations } from "./use-recommendations";

function NoPicksState(): ReactNode {
  return (
    <EmptyState
      icon="thumb_up"
      title="No picks yet"
      message="Add a few titles you love, and picks will appear here."
    >
      <OpenSearchButton />
    </EmptyState>
  );
}

function NoMatchesState({ onClearFilter }: { onClearFilter: () => void }): ReactNode {
  return (
    <EmptyState icon="filter_alt_off" title="No picks match" message="Try another type or genre.">
      <PillButton label="Show all picks" onPress={onClearFilter} />
    </EmptyState>
  );
}

function ForYouContent(): ReactNode {
  const [filter, setFilter] = useState(NO_TITLE_FILTER);
  const { topPicks, becauseRows, isLoading, error, refresh } = useRecommendations();

  if (topPicks.length === 0 && error) {
    return <CatalogFailureState title="Couldn’t load your picks" error={error} onRetry={refresh} />;
  }
  if (topPicks.length === 0 && !isLoading) return <NoPicksState />;

  function renderPage(): ReactNode {
    if (topPicks.length === 0) {
      return (
        <Section icon="thumb_up" title="Top picks">
          <Skeleton className="mx-4 mb-1.5">
            <SkeletonBlock className="h-68 rounded-2xl" />
          </Skeleton>
          <TitleRowsSkeleton />
        </Section>
      );
    }
    const page = selectForYouPage({ topPicks, becauseRows }, ({ title }) =>
      matchesTitleFilter(title, filter),
    );
    if (page.topPicks.length > 0) return <ForYouSections {...page} />;
    return <NoMatchesState onClearFilter={() => setFilter(NO_TITLE_FILTER)} />;
  }

  const genres = listGenres(topPicks.map(({ title }) => title));
  return (
    <>
      <ForYouFilterChips filter={filter} genres={genres} onChange={setFilter} />
      {renderPage()}
    </>
  );
}

export function ForYouScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "For you" }} />
      <ScreenScrollView>
        <ForYouContent />
      </ScreenScrollView>
    </>
  );
}
