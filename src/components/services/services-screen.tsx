import { useQuery } from "@tanstack/react-query";
import { xor } from "es-toolkit";
import { router, Stack } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useState } from "react";

import { getProvidersQueryOptions } from "@/catalog/providers";
import { CatalogFailureState } from "@/components/catalog/catalog-failure";
import { getSearchBarOptions } from "@/components/navigation/search-bar-options";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { SearchableList } from "@/components/ui/searchable-list";
import { createSearchMatcher, toSearchText } from "@/core/text/search-text";
import { useCatalogClient } from "@/hooks/use-catalog-client";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { useRegionName } from "@/hooks/use-region-name";
import { updateSettings } from "@/store/library-actions";
import { settingsAtom } from "@/store/library-atoms";

import { ServiceRow, ServiceRowsSkeleton } from "./service-row";

function RegionNotice(): ReactNode {
  return (
    <Notice
      icon="public"
      title={useRegionName()}
      message="Choose the services you have."
      action={{
        label: "Change",
        accessibilityLabel: "Change region",
        onPress: () => router.navigate("/region"),
      }}
      className="my-2"
    />
  );
}

export function ServicesScreen(): ReactNode {
  const [query, setQuery] = useState("");
  const { region, providerIds } = useAtomValue(settingsAtom);
  const writeLibrary = useLibraryWrite();
  const headerSearchBarOptions = getSearchBarOptions("Search services", setQuery);
  const {
    data: providers,
    isLoading,
    error,
    refetch,
  } = useQuery(getProvidersQueryOptions(useCatalogClient(), region));
  const matchesQuery = createSearchMatcher(query);

  function toggleProvider(providerId: number): void {
    writeLibrary((store) => updateSettings(store, { providerIds: xor(providerIds, [providerId]) }));
  }

  function renderEmptyList(): ReactElement {
    if (isLoading) return <ServiceRowsSkeleton />;
    if (!providers) {
      return (
        <CatalogFailureState
          title="Couldn’t load the services"
          error={error}
          onRetry={() => void refetch()}
        />
      );
    }
    return (
      <EmptyState
        icon="search_off"
        title="No services found"
        message="Try another name or another region."
      />
    );
  }

  return (
    <>
      <Stack.Screen options={{ title: "My services", headerSearchBarOptions }} />
      <SearchableList
        query={query}
        data={providers?.filter(({ name }) => matchesQuery(toSearchText(name)))}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <ServiceRow
            provider={item}
            isChecked={providerIds.includes(item.id)}
            onPress={() => toggleProvider(item.id)}
          />
        )}
        ListHeaderComponent={RegionNotice}
        ListEmptyComponent={renderEmptyList()}
      />
    </>
  );
}
