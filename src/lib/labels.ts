import type { LibraryList } from "@/core/library/library-item";
import type { SortField } from "@/core/library/settings";
import type { MediaType } from "@/core/titles/title";

export const LIST_LABELS: Record<LibraryList, string> = {
  watched: "Watched",
  watchlist: "Watchlist",
};

export const MEDIA_TYPE_LABELS: Record<MediaType, string> = { movie: "Movie", tv: "TV" };

export const SHOW_STATUS_LABELS = {
  watching: "Watching",
  caughtUp: "Caught up",
  stopped: "Stopped",
};

export const SORT_FIELD_LABELS: Record<SortField, string> = {
  dateAdded: "Date added",
  title: "Title",
  releaseYear: "Release year",
  rating: "Rating",
};

export const LIST_ICONS = { watched: "check_circle", watchlist: "bookmark" } as const;

export const SORT_DIRECTION_OPTIONS = [
  { isDescending: false, label: "Ascending" },
  { isDescending: true, label: "Descending" },
];

export const MEDIA_TYPE_OPTIONS = [
  { value: null, label: "All" },
  { value: "movie", label: "Movies" },
  { value: "tv", label: "Shows" },
] as const;
