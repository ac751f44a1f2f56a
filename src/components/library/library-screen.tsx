import { router, Stack, useFocusEffect } from "expo-router";
import { useAtom, useSetAtom } from "jotai";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { getSearchBarOptions } from "@/components/navigation/search-bar-options";
import { IconButton } from "@/components/ui/icon-button";
import { SearchableList } from "@/components/ui/searchable-list";
import type { LibraryItem } from "@/core/library/library-item";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import {
  libraryQueryAtom,
  selectNonEmptyListAtom,
  visibleItemsAtom,
} from "@/store/library-view-atoms";

import { LibraryControls } from "./library-controls";
import { LibraryEmptyState } from "./library-empty-state";
import { LibraryRow } from "./library-row";

function renderRow({ item }: { item: LibraryItem }): ReactElement {
  return <LibraryRow item={item} />;
}

function renderHeaderButtons(): ReactNode {
  return (
    <View className="flex-row">
      <IconButton
        icon="history"
        fill="none"
        accessibilityLabel="History"
        onPress={() => router.navigate("/history")}
      />
      <IconButton
        icon="bar_chart"
        fill="none"
        accessibilityLabel="Statistics"
        onPress={() => router.navigate("/statistics")}
      />
    </View>
  );
}

export function LibraryScreen(): ReactNode {
  const items = useFocusedAtomValue(visibleItemsAtom);
  const [query, setQuery] = useAtom(libraryQueryAtom);
  const searchBarOptions = getSearchBarOptions("Search your library", setQuery);
  useFocusEffect(useSetAtom(selectNonEmptyListAtom));

  return (
    <>
      <Stack.Screen
        options={{
          headerRight: renderHeaderButtons,
          headerSearchBarOptions: { ...searchBarOptions, placement: "integratedButton" },
        }}
      />
      <SearchableList
        query={query}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.mediaType}
        renderItem={renderRow}
        ListHeaderComponent={LibraryControls}
        ListEmptyComponent={LibraryEmptyState}
      />
    </>
  );
}
