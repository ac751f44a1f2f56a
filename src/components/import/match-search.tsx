import { useInfiniteQuery } from "@tanstack/react-query";
import { uniqBy } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { getSearchQueryOptions } from "@/catalog/search";
import { CatalogFailureState } from "@/components/catalog/catalog-failure";
import { Rating } from "@/components/titles/rating";
import { TitleRow } from "@/components/titles/title-row";
import { TitleRowsSkeleton } from "@/components/titles/title-skeletons";
import { TitleTags } from "@/components/titles/title-tags";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenList } from "@/components/ui/screen-list";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import type { MatchedGroup } from "@/core/imports/matching/row-group";
import { getTitleKey, type TitleSnapshot } from "@/core/titles/title";
import { useCatalogClient } from "@/hooks/use-catalog-client";
import { useSearchQuery } from "@/hooks/use-search-query";
import { joinMetadata } from "@/lib/format-text";
import { describeTitle } from "@/lib/format-title";

interface MatchSearchProps {
  group: MatchedGroup;
  onChoose: (title: TitleSnapshot) => void;
}

/** Lists the group's ambiguous candidates, then the results of a search that the user can edit. */
export function MatchSearch({
  group: { source, match, rows },
  onChoose,
}: MatchSearchProps): ReactNode {
  const [text, setText] = useState(source.name);
  const query = useSearchQuery(text);
  const search = useInfiniteQuery({
    ...getSearchQueryOptions(useCatalogClient(), query ?? ""),
    enabled: query !== null,
  });

  const candidates = match.status === "ambiguous" && text === source.name ? match.candidates : [];
  const results = (search.data ?? [])
    .filter((result) => result.mediaType !== "person")
    .filter(({ mediaType }) => mediaType === "tv" || source.mediaType !== "tv");

  function renderPlaceholder(): ReactNode {
    if (search.isFetching) return <TitleRowsSkeleton />;
    if (search.error) {
      return (
        <CatalogFailureState
          title="Couldn’t search"
          error={search.error}
          onRetry={() => void search.refetch()}
        />
      );
    }
    return query === null ? (
      <EmptyState
        icon="search"
        title="Find this title"
        message="Type at least two letters of its name."
      />
    ) : (
      <EmptyState
        icon="search_off"
        title="No matches"
        message="Try fewer words, or the title in its original language."
      />
    );
  }

  return (
    <ScreenList
      data={uniqBy([...candidates, ...results], getTitleKey)}
      keyExtractor={getTitleKey}
      onEndReached={() => {
        if (search.hasNextPage) void search.fetchNextPage({ cancelRefetch: false });
      }}
      ListHeaderComponent={
        <View className="gap-4 p-4 pb-3">
          <View accessible className="gap-1">
            <Text variant="label" color="accent">
              In your file
            </Text>
            <Text variant="title" numberOfLines={3}>
              {source.name || "Untitled"}
            </Text>
            <Text variant="metadata" color="muted" numberOfLines={2}>
              {joinMetadata(source.year, source.imdbId, rows[0]?.fileName)}
            </Text>
          </View>
          <TextField
            label="Search the catalog, then tap the right title"
            value={text}
            onChangeText={setText}
            autoCorrect={false}
            clearButtonMode="while-editing"
            returnKeyType="search"
          />
        </View>
      }
      ListEmptyComponent={<>{renderPlaceholder()}</>}
      renderItem={({ item }) => (
        <TitleRow
          title={item}
          accessibilityLabel={describeTitle(item)}
          onPress={() => onChoose(item)}
          detail={<Rating userRating={null} voteAverage={item.voteAverage} />}
        >
          <TitleTags title={item} />
        </TitleRow>
      )}
    />
  );
}
