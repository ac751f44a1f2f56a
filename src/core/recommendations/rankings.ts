import type { LibraryItem } from "@/core/library/library-item";
import type { Dismissal } from "@/core/records/record";
import type { TitleKey } from "@/core/titles/title";

import { type BecauseRow, getBecauseRows } from "./because-rows";
import { getForYouSeedItems, rankForYou } from "./for-you";
import type { Recommendation, RecommendationCache } from "./recommendation";
import type { TasteProfile } from "./taste-profile";
import { rankTopPicks } from "./top-picks";

/** Everything that Home and the For you screen derive from one taste profile. */
export interface Rankings {
  forYouSeedItems: LibraryItem[];
  forYou: Recommendation[];
  topPicks: Recommendation[];
  becauseRows: BecauseRow[];
  /** Strongest seed first. */
  watchlistItems: LibraryItem[];
}

export const EMPTY_RANKINGS: Rankings = {
  forYouSeedItems: [],
  forYou: [],
  topPicks: [],
  becauseRows: [],
  watchlistItems: [],
};

export function getRankings(profile: TasteProfile, cache: RecommendationCache): Rankings {
  const forYouSeedItems = getForYouSeedItems(profile);
  return {
    forYouSeedItems,
    forYou: rankForYou(forYouSeedItems, profile, cache),
    topPicks: rankTopPicks(profile, cache),
    becauseRows: getBecauseRows(profile, cache),
    watchlistItems: profile.seeds
      .map(({ item }) => item)
      .filter(({ list }) => list === "watchlist"),
  };
}

/** Applies the dismissals made since `rankings` was computed, without changing its order. */
export function removeDismissedTitles(
  rankings: Rankings,
  dismissals: ReadonlyMap<TitleKey, Dismissal>,
): Rankings {
  const isRetained = ({ key }: Recommendation): boolean => !dismissals.has(key);
  return {
    ...rankings,
    forYou: rankings.forYou.filter(isRetained),
    topPicks: rankings.topPicks.filter(isRetained),
    becauseRows: rankings.becauseRows.map((row) => ({
      ...row,
      recommendations: row.recommendations.filter(isRetained),
    })),
  };
}
