import type { LibraryItem } from "@/core/library/library-item";
import { getTitleKey, type TitleKey } from "@/core/titles/title";

import type { ShowProgress } from "./show-progress";

export interface LibraryShow {
  item: LibraryItem;
  progress: ShowProgress;
}

export function getShowKey(tmdbId: number): TitleKey {
  return getTitleKey({ mediaType: "tv", tmdbId });
}

/** Returns the shows for Continue watching, latest activity first. */
export function getInProgressShows(shows: LibraryShow[]): LibraryShow[] {
  return shows
    .filter(({ item, progress }) => progress.status === "watching" && !item.isStopped)
    .sort(
      (first, second) =>
        (second.progress.lastActivityAt ?? 0) - (first.progress.lastActivityAt ?? 0),
    );
}
