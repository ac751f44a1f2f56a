import type { LibraryItem } from "@/core/library/library-item";

import type { Recommendation, RecommendationCache } from "./recommendation";
import { canRecommend, type TasteProfile } from "./taste-profile";

/** More rows than are shown, because filtering and de-duplication empty some. */
const CANDIDATE_ROW_COUNT = 12;

/** The recommendations of one library title. */
export interface BecauseRow {
  seedItem: LibraryItem;
  recommendations: Recommendation[];
}

/** Returns a row for each of the strongest positive seeds. The rows can share titles. */
export function getBecauseRows(profile: TasteProfile, cache: RecommendationCache): BecauseRow[] {
  const rows: BecauseRow[] = [];
  for (const { item: seedItem, weight } of profile.seeds) {
    const list = cache.lists.get(seedItem.key);
    if (!list || weight < 0) continue;
    const recommendations = list.titleKeys.flatMap((key) => {
      const title = cache.findTitle(key);
      return title && canRecommend(profile, key) ? { key, title, seedItem } : [];
    });
    rows.push({ seedItem, recommendations });
    if (rows.length === CANDIDATE_ROW_COUNT) break;
  }
  return rows;
}
