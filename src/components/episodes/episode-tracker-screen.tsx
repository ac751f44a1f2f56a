import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { CatalogFailureState } from "@/components/catalog/catalog-failure";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { useLibraryItem } from "@/hooks/use-library-item";
import { useShowRefresh } from "@/hooks/use-show-refresh";
import { useTitlePreview } from "@/hooks/use-title-preview";
import { checklistAtom } from "@/store/episodes/episode-tracker-atoms";

import { SeasonList } from "./season-list";
import { TrackerMenu } from "./tracker-menu";
import { TrackerSkeleton } from "./tracker-skeleton";

interface EpisodeTrackerScreenProps {
  tmdbId: number;
}

/** Shows the stored episodes at once, offline too, while their seasons are refreshed. */
export function EpisodeTrackerScreen({ tmdbId }: EpisodeTrackerScreenProps): ReactNode {
  const refresh = useShowRefresh(tmdbId);
  const seasons = useAtomValue(checklistAtom(tmdbId));
  const item = useLibraryItem({ mediaType: "tv", tmdbId });
  const preview = useTitlePreview({ mediaType: "tv", tmdbId });
  const show = item ?? refresh.data ?? preview;

  function retryRefresh(): void {
    void refresh.refetch();
  }

  function renderPlaceholder(): ReactNode {
    if (refresh.isFetching) return <TrackerSkeleton />;
    if (refresh.error) {
      return (
        <CatalogFailureState
          title="Couldn’t load the episodes"
          error={refresh.error}
          onRetry={retryRefresh}
        />
      );
    }
    return (
      <EmptyState
        icon="calendar_month"
        title="No episodes yet"
        message="They’ll appear here once the first season is announced."
      />
    );
  }

  return (
    <>
      <Stack.Screen
        options={{
          title: show?.title ?? "Episodes",
          headerRight: show && (() => <TrackerMenu show={show} />),
        }}
      />
      {show && seasons?.length ? (
        <SeasonList
          show={show}
          seasons={seasons}
          isRefreshing={refresh.isFetching}
          onRetry={retryRefresh}
        />
      ) : (
        <ScreenScrollView>{renderPlaceholder()}</ScreenScrollView>
      )}
    </>
  );
}
