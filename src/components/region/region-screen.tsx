import { useQuery } from "@tanstack/react-query";
import { range } from "es-toolkit";
import { Stack, useNavigation } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { getRegionsQueryOptions } from "@/catalog/regions";
import { getSearchBarOptions } from "@/components/navigation/search-bar-options";
import { EmptyState } from "@/components/ui/empty-state";
import { CheckRow } from "@/components/ui/row";
import { SearchableList } from "@/components/ui/searchable-list";
import { Separator } from "@/components/ui/separator";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import {
  ALL_REGIONS,
  getRegionFlag,
  getRegionName,
  searchRegions,
  sortRegions,
} from "@/core/offers/region";
import { useCatalogClient } from "@/hooks/use-catalog-client";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { updateSettings } from "@/store/library-actions";
import { settingsAtom } from "@/store/library-atoms";

function RegionSeparator(): ReactNode {
  return <Separator className="mx-4" />;
}

function RegionsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {range(12).map((index) => (
        <View key={index} className="h-13 flex-row items-center gap-3 px-4">
          <SkeletonBlock className="h-5 w-7" />
          <SkeletonBlock className="w-2/5" />
        </View>
      ))}
    </Skeleton>
  );
}

export function RegionScreen(): ReactNode {
  const { region: selectedRegion } = useAtomValue(settingsAtom);
  // The order is fixed on opening, so a row does not move when it is selected.
  const [firstRegion] = useState(selectedRegion);
  const [query, setQuery] = useState("");
  const headerSearchBarOptions = getSearchBarOptions("Country or region", setQuery);
  const navigation = useNavigation();
  const writeLibrary = useLibraryWrite();
  // If the catalog's list fails to load, every region is offered, so the setting works offline.
  const { data: regions = ALL_REGIONS, isPending } = useQuery(
    getRegionsQueryOptions(useCatalogClient()),
  );

  function selectRegion(region: string): void {
    // A second tap during the closing transition must not close the screen below.
    if (!navigation.isFocused()) return;
    const isSaved = writeLibrary((store) => updateSettings(store, { region }));
    if (isSaved) navigation.goBack();
  }

  return (
    <>
      <Stack.Screen options={{ title: "Region", headerSearchBarOptions }} />
      <SearchableList
        query={query}
        data={isPending ? [] : searchRegions(sortRegions(regions, firstRegion), query)}
        keyExtractor={(region) => region}
        renderItem={({ item: region }) => (
          <CheckRow
            label={getRegionName(region)}
            isChecked={region === selectedRegion}
            onPress={() => selectRegion(region)}
            leading={
              <Text aria-hidden variant="section">
                {getRegionFlag(region)}
              </Text>
            }
          />
        )}
        ItemSeparatorComponent={RegionSeparator}
        ListEmptyComponent={
          isPending ? (
            <RegionsSkeleton />
          ) : (
            <EmptyState
              icon="public"
              title={`No matches for '${query.trim()}'`}
              message="Try the region’s English name. Offers aren’t available everywhere."
            />
          )
        }
      />
    </>
  );
}
