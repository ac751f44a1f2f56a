import { useQuery } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { type ReactNode, useDeferredValue, useState } from "react";
import { View } from "react-native";

import { getTitleDetailQueryOptions } from "@/catalog/title-detail";
import { PersonRow } from "@/components/catalog/person-row";
import { FailureScreen } from "@/components/detail/failure-screen";
import { getSearchBarOptions } from "@/components/navigation/search-bar-options";
import { ChipRow, ChoiceChips, type Option } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { SearchableList } from "@/components/ui/searchable-list";
import { type CreditGroup, filterCredits } from "@/core/credits/filter-credits";
import { formatRoles } from "@/core/credits/roles";
import type { TitleRef } from "@/core/titles/title";
import { useCatalogClient } from "@/hooks/use-catalog-client";

import { CreditsSkeleton } from "./credits-skeleton";

const GROUP_OPTIONS: Option<CreditGroup>[] = [
  { value: "all", label: "All" },
  { value: "cast", label: "Cast" },
  { value: "crew", label: "Crew" },
];

function NoCredits({ query }: { query: string }): ReactNode {
  return query === "" ? (
    <EmptyState icon="group" title="Nobody listed" message="The catalog has no names here yet." />
  ) : (
    <EmptyState
      icon="search_off"
      title={`No matches for '${query}'`}
      message="Try a name, a character or a job."
    />
  );
}

export function CreditsScreen({ titleRef }: { titleRef: TitleRef }): ReactNode {
  const client = useCatalogClient();
  const { data: detail, error, refetch } = useQuery(getTitleDetailQueryOptions(client, titleRef));
  const [group, setGroup] = useState<CreditGroup>("all");
  const [searchText, setSearchText] = useState("");
  const query = useDeferredValue(searchText.trim());
  const headerSearchBarOptions = getSearchBarOptions("Name, character or job", setSearchText);

  if (!detail && error) {
    return (
      <FailureScreen title="Couldn’t load the cast" error={error} onRetry={() => void refetch()} />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: "Cast and crew", headerSearchBarOptions }} />
      <SearchableList
        query={searchText}
        data={detail && filterCredits(detail.credits, group, query)}
        keyExtractor={(person) => String(person.personId)}
        renderItem={({ item }) => <PersonRow person={item} caption={formatRoles(item.roles)} />}
        ListHeaderComponent={
          <View className="pb-1">
            <ChipRow>
              <ChoiceChips options={GROUP_OPTIONS} value={group} onChange={setGroup} />
            </ChipRow>
          </View>
        }
        ListEmptyComponent={detail ? <NoCredits query={query} /> : <CreditsSkeleton />}
      />
    </>
  );
}
