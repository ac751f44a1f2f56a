import type { LibraryItem } from "@/core/library/library-item";
import type { TitleKey } from "@/core/titles/title";

import type { RecommendationCache } from "./recommendation";
import type { Seed } from "./taste-profile";

/** Lists of weaker seeds do not change the best picks, so they are neither loaded nor read. */
export const MAX_SEED_LIST_COUNT = 500;

/** The title at this index of a list counts half as much as the first. */
const HALF_WEIGHT_LIST_INDEX = 10;

/** How strongly the seeds point to one title. */
export interface Affinity {
  key: TitleKey;
  score: number;
  /** The seed with the highest contribution, which is positive whenever `score` is. */
  seedItem: LibraryItem;
  highestContribution: number;
}

/** Adds to `affinity` a link with `seed` that occurs at `listIndex` of a recommendation list. */
export function addContribution(affinity: Affinity, seed: Seed, listIndex: number): void {
  const contribution = seed.weight / (1 + listIndex / HALF_WEIGHT_LIST_INDEX);
  affinity.score += contribution;
  if (contribution > affinity.highestContribution) {
    affinity.highestContribution = contribution;
    affinity.seedItem = seed.item;
  }
}

/** Scores every title in the lists of `seeds`, which must be ordered strongest first. */
export function getAffinities(
  seeds: Seed[],
  lists: RecommendationCache["lists"],
): Map<TitleKey, Affinity> {
  const affinities = new Map<TitleKey, Affinity>();
  for (const seed of seeds.slice(0, MAX_SEED_LIST_COUNT)) {
    lists.get(seed.item.key)?.titleKeys.forEach((key, listIndex) => {
      let affinity = affinities.get(key);
      if (!affinity) {
        affinity = { key, score: 0, seedItem: seed.item, highestContribution: 0 };
        affinities.set(key, affinity);
      }
      addContribution(affinity, seed, listIndex);
    });
  }
  return affinities;
}
