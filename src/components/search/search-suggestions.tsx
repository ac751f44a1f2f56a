import { useQuery } from "@tanstack/react-query";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { getTrendingQueryOptions } from "@/catalog/trending";
import { QuickAddRow } from "@/components/titles/quick-add-row";
import { TitleRowsSkeleton } from "@/components/titles/title-skeletons";
import { Chip, ChipRow } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { Section } from "@/components/ui/section";
import { getTitleKey } from "@/core/titles/title";
import { useCatalogClient } from "@/hooks/use-catalog-client";
import { recentSearchesAtom } from "@/store/recent-searches";

const TRENDING_ROW_COUNT = 8;

interface SearchSuggestionsProps {
  onSelectQuery: (query: string) => void;
}

function RecentSearches({ onSelectQuery }: SearchSuggestionsProps): ReactNode {
  const [queries, updateQueries] = useAtom(recentSearchesAtom);
  if (queries.length === 0) return null;
  return (
    <Section
      icon="history"
      title="Recent searches"
      action={{
        label: "Clear",
        accessibilityLabel: "Clear recent searches",
        onPress: () => updateQueries(() => []),
      }}
    >
      <ChipRow>
        {queries.map((query) => (
          <Chip key={query} label={query} isSelected={false} onPress={() => onSelectQuery(query)} />
        ))}
      </ChipRow>
    </Section>
  );
}

function TrendingTitles(): ReactNode {
  const { data: titles, isPending } = useQuery(getTrendingQueryOptions(useCatalogClient()));
  if (!isPending && !titles?.length) {
    return (
      <EmptyState
        icon="search"
        title="Find something to watch"
        message="Search for any movie, show or person by name."
      />
    );
  }
  return (
    <Section icon="trending_up" title="Popular this week">
      {isPending && <TitleRowsSkeleton rowCount={TRENDING_ROW_COUNT} />}
      {titles?.slice(0, TRENDING_ROW_COUNT).map((title) => (
        <QuickAddRow key={getTitleKey(title)} title={title} />
      ))}
    </Section>
  );
}

/** What Search offers before anything is typed. */
export function SearchSuggestions({ onSelectQuery }: SearchSuggestionsProps): ReactNode {
  return (
    <View className="-mt-3">
      <RecentSearches onSelectQuery={onSelectQuery} />
      <TrendingTitles />
    </View>
  );
}
