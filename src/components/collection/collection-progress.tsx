import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { countWatchedTitles, getTitlesOutsideLibrary } from "@/core/library/library-overlap";
import type { TitleSummary } from "@/core/titles/title";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { formatCount } from "@/lib/format-text";
import { addTitles } from "@/store/library-actions";
import { libraryItemsAtom } from "@/store/library-atoms";

export function CollectionProgress({ titles }: { titles: readonly TitleSummary[] }): ReactNode {
  const libraryItems = useAtomValue(libraryItemsAtom);
  const writeLibrary = useLibraryWrite();
  const watchedCount = countWatchedTitles(titles, libraryItems);
  const missingTitles = getTitlesOutsideLibrary(titles, libraryItems);

  function addMissingTitles(): void {
    writeLibrary(
      (store) => addTitles(store, missingTitles, "watchlist"),
      `Added ${formatCount(missingTitles.length, "movie")} to Watchlist`,
    );
  }

  if (titles.length === 0) return <Notice icon="info" title="This collection has no movies yet" />;
  return (
    <View className="gap-3 px-4">
      <View className="flex-row items-center gap-3">
        <Text variant="callout">{`Seen ${watchedCount} of ${titles.length}`}</Text>
        <ProgressBar value={watchedCount} total={titles.length} className="flex-1" />
      </View>
      {missingTitles.length === 0 ? (
        <Notice icon="done_all" title="Every movie is in your library" className="mx-0" />
      ) : (
        <Button
          label={`Add ${missingTitles.length === titles.length ? "all" : "the rest"} to Watchlist`}
          icon="bookmark_add"
          onPress={addMissingTitles}
        />
      )}
    </View>
  );
}
