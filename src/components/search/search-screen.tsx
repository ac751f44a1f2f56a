import { Stack } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import type { SearchBarCommands } from "react-native-screens";

import { getSearchBarOptions } from "@/components/navigation/search-bar-options";
import { SearchableList } from "@/components/ui/searchable-list";
import { getSearchResultKey } from "@/core/titles/search-result";
import { useSearchQuery } from "@/hooks/use-search-query";

import { SearchFilters } from "./search-filters";
import { SearchFooter } from "./search-footer";
import { SearchPlaceholder } from "./search-placeholder";
import { TitleOrPersonRow } from "./title-or-person-row";
import { type SearchResultType, useSearchResults } from "./use-search-results";

export function SearchScreen(): ReactNode {
  const [text, setText] = useState("");
  const [resultType, setResultType] = useState<SearchResultType | null>(null);
  const query = useSearchQuery(text);
  const search = useSearchResults(query, resultType);
  const searchBarRef = useRef<SearchBarCommands>(null);
  const searchBarOptions = getSearchBarOptions("Movies, shows, people", changeText);

  function changeText(nextText: string): void {
    setText(nextText);
    if (nextText === "") setResultType(null);
  }

  function repeatSearch(recentQuery: string): void {
    // On Android the search bar is an icon, which hides its text, until it is focused.
    if (process.env.EXPO_OS === "android") searchBarRef.current?.focus();
    searchBarRef.current?.setText(recentQuery);
    setText(recentQuery);
  }

  // Every state renders inside the one list, because iOS ties the large title to that scroll view.
  return (
    <>
      <Stack.Screen
        options={{ headerSearchBarOptions: { ...searchBarOptions, ref: searchBarRef } }}
      />
      <SearchableList
        query={query}
        data={search.results}
        keyExtractor={getSearchResultKey}
        getItemType={(result) => result.mediaType}
        renderItem={({ item }) => <TitleOrPersonRow result={item} />}
        onEndReached={search.paging === "automatic" ? search.loadNextPage : undefined}
        ListHeaderComponent={
          query === null ? null : (
            <SearchFilters
              resultType={resultType}
              onChange={setResultType}
              hasResults={search.results.length > 0}
            />
          )
        }
        ListEmptyComponent={
          <SearchPlaceholder query={query} search={search} onSelectQuery={repeatSearch} />
        }
        ListFooterComponent={<SearchFooter search={search} />}
      />
    </>
  );
}
