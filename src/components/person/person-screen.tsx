import { useQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { getPersonQueryOptions } from "@/catalog/person";
import { FadingHeader } from "@/components/detail/fading-header";
import { FailureScreen } from "@/components/detail/failure-screen";
import { Glow } from "@/components/detail/glow";
import { TitleRowsSkeleton } from "@/components/titles/title-skeletons";
import { ChipRow, ChoiceChips, type Option } from "@/components/ui/chip";
import { Notice } from "@/components/ui/notice";
import { ScreenList } from "@/components/ui/screen-list";
import { Section } from "@/components/ui/section";
import { type FilmographyFilter, filterFilmography } from "@/core/credits/filmography";
import { countWatchedTitles } from "@/core/library/library-overlap";
import { getTitleKey } from "@/core/titles/title";
import { useCatalogClient } from "@/hooks/use-catalog-client";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { libraryItemsAtom } from "@/store/library-atoms";

import { FilmographyRow } from "./filmography-row";
import { PersonHeader, PersonHeaderSkeleton } from "./person-header";

/** The scroll offset at which the person's name passes under the navigation header. */
const NAME_SCROLL_OFFSET = 130;

const FILTER_OPTIONS: Option<FilmographyFilter>[] = [
  { value: "all", label: "All" },
  { value: "movie", label: "Movies" },
  { value: "tv", label: "Shows" },
  { value: "library", label: "In my library" },
];

const EMPTY_TITLES: Record<FilmographyFilter, string> = {
  all: "No credits yet",
  movie: "No movie credits",
  tv: "No show credits",
  library: "None in your library yet",
};

export function PersonScreen({ personId }: { personId: number }): ReactNode {
  const client = useCatalogClient();
  const { data: person, error, refetch } = useQuery(getPersonQueryOptions(client, personId));
  const libraryItems = useFocusedAtomValue(libraryItemsAtom);
  const [filter, setFilter] = useState<FilmographyFilter>("all");
  const insets = useSafeAreaInsets();
  const scrollOffset = useSharedValue(0);

  if (!person && error) {
    return (
      <FailureScreen
        title="Couldn’t load this person"
        error={error}
        onRetry={() => void refetch()}
      />
    );
  }

  const header = (
    <View className="pb-1" style={{ paddingTop: insets.top + 24 }}>
      {person ? (
        <PersonHeader
          person={person}
          watchedCount={countWatchedTitles(person.filmography, libraryItems)}
        />
      ) : (
        <PersonHeaderSkeleton />
      )}
      <Section icon="movie" title="Filmography">
        <ChipRow>
          <ChoiceChips options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        </ChipRow>
      </Section>
    </View>
  );

  const emptyNotice = (
    <Notice
      icon="search_off"
      title={EMPTY_TITLES[filter]}
      action={filter === "all" ? undefined : { label: "Show all", onPress: () => setFilter("all") }}
      className="mt-1.5"
    />
  );

  return (
    <>
      <FadingHeader
        title={person?.name ?? ""}
        scrollOffset={scrollOffset}
        opaqueOffset={NAME_SCROLL_OFFSET}
      />
      <View className="absolute inset-x-0 top-0 h-64">
        <Glow />
      </View>
      <ScreenList
        data={person && filterFilmography(person.filmography, filter, libraryItems)}
        keyExtractor={getTitleKey}
        renderItem={({ item }) => <FilmographyRow entry={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={person ? emptyNotice : <TitleRowsSkeleton />}
        contentInsetAdjustmentBehavior="never"
        onScroll={({ nativeEvent }) => scrollOffset.set(nativeEvent.contentOffset.y)}
      />
    </>
  );
}
