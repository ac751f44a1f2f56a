import type { Timestamp } from "@/core/dates/calendar-date";
import type { LibraryItem } from "@/core/library/library-item";
import type { TitleKey, TitleSummary } from "@/core/titles/title";

/** The titles that TMDB recommends for one title, best first. */
export interface RecommendationList {
  titleKeys: TitleKey[];
  fetchedAt: Timestamp;
}

/** The cached catalog data that rankings read. */
export interface RecommendationCache {
  lists: ReadonlyMap<TitleKey, RecommendationList>;
  findTitle: (titleKey: TitleKey) => TitleSummary | null;
}

export interface Recommendation {
  key: TitleKey;
  title: TitleSummary;
  /** The library title that contributed most. The reason names it. */
  seedItem: LibraryItem;
}
