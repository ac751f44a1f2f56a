import { useQueryClient } from "@tanstack/react-query";
import { useStore } from "jotai";

import { getUnwatchedEpisodes } from "@/core/episodes/episode-checklist";
import type { TitleSnapshot } from "@/core/titles/title";
import { formatCount } from "@/lib/format-text";
import { showToast } from "@/lib/toasts";
import { markEpisodes } from "@/store/episodes/episode-actions";
import { checklistAtom, visibleProgressAtom } from "@/store/episodes/episode-tracker-atoms";

import { useCatalogClient } from "./use-catalog-client";
import { useLibraryWrite } from "./use-library-write";
import { getShowRefreshQueryOptions } from "./use-show-refresh";

/** Returns a function that marks every aired episode of a show, after loading them if necessary. */
export function useMarkAllEpisodes(): (show: TitleSnapshot) => Promise<void> {
  const store = useStore();
  const client = useCatalogClient();
  const queryClient = useQueryClient();
  const writeLibrary = useLibraryWrite();

  function hasAllSeasons(tmdbId: number): boolean {
    return store.get(visibleProgressAtom(tmdbId)).totalAired !== null;
  }

  return async (show) => {
    if (!hasAllSeasons(show.tmdbId)) {
      await queryClient.prefetchQuery(getShowRefreshQueryOptions(store, client, show.tmdbId));
    }
    const episodes = getUnwatchedEpisodes(store.get(checklistAtom(show.tmdbId)) ?? []);
    if (!hasAllSeasons(show.tmdbId)) {
      showToast("Couldn’t load the episodes", "error");
    } else if (episodes.length === 0) {
      showToast("No episodes left to mark");
    } else {
      writeLibrary(
        () => markEpisodes(store, show, episodes),
        `Marked ${formatCount(episodes.length, "episode")} watched`,
      );
    }
  };
}
