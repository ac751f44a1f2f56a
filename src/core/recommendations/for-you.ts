import type { LibraryItem } from "@/core/library/library-item";
import type { TitleKey } from "@/core/titles/title";

import type { Recommendation, RecommendationCache } from "./recommendation";
import { takeHighest } from "./take-highest";
import { canRecommend, type TasteProfile } from "./taste-profile";

const FOR_YOU_SEED_COUNT = 5;

/** Returns the most recently added or moved titles, except those that the user disliked. */
export function getForYouSeedItems(profile: TasteProfile): LibraryItem[] {
  const likedItems = profile.seeds.filter((seed) => seed.weight > 0).map((seed) => seed.item);
  return takeHighest(likedItems, FOR_YOU_SEED_COUNT, (item) => item.listChangedAt);
}

/** Merges the lists of `seedItems`, and ranks their titles by frequency and then popularity. */
export function rankForYou(
  seedItems: LibraryItem[],
  profile: TasteProfile,
  cache: RecommendationCache,
): Recommendation[] {
  const candidates = new Map<TitleKey, Recommendation & { frequency: number }>();
  for (const seedItem of seedItems) {
    for (const key of cache.lists.get(seedItem.key)?.titleKeys ?? []) {
      const title = cache.findTitle(key);
      if (!title || !canRecommend(profile, key)) continue;
      const candidate = candidates.get(key) ?? { key, title, seedItem, frequency: 0 };
      candidate.frequency += 1;
      candidates.set(key, candidate);
    }
  }
  return [...candidates.values()].sort(
    (a, b) => b.frequency - a.frequency || b.title.popularity - a.title.popularity,
  );
}
