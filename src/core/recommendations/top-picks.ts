import type { TitleSummary } from "@/core/titles/title";

import { addContribution, type Affinity, getAffinities } from "./affinity";
import type { Recommendation, RecommendationCache } from "./recommendation";
import { takeHighest } from "./take-highest";
import { canRecommend, type TasteProfile } from "./taste-profile";

const CANDIDATE_COUNT = 100;

/** Favours well-known titles slightly: 32 times the votes doubles a score. */
const VOTE_COUNT_EXPONENT = 0.2;

/** A title released this many years from the profile's typical year scores half. */
const HALF_WEIGHT_YEAR_DISTANCE = 50;

function getBestCandidates(profile: TasteProfile, cache: RecommendationCache): Affinity[] {
  const affinities = [...getAffinities(profile.seeds, cache.lists).values()].filter(
    ({ key, score }) => score > 0 && canRecommend(profile, key),
  );
  return takeHighest(affinities, CANDIDATE_COUNT, ({ score }) => score);
}

function getTitleWeight(title: TitleSummary, { typicalReleaseYear }: TasteProfile): number {
  const yearDistance =
    title.releaseYear === null || typicalReleaseYear === null
      ? 0
      : Math.abs(title.releaseYear - typicalReleaseYear);
  const voteWeight = (1 + title.voteCount) ** VOTE_COUNT_EXPONENT;
  return voteWeight / (1 + yearDistance / HALF_WEIGHT_YEAR_DISTANCE);
}

/**
 * Selects candidates from the seeds' lists, then also counts the library titles in each
 * candidate's own list: a link in both directions is stronger evidence than a link in one.
 */
export function rankTopPicks(profile: TasteProfile, cache: RecommendationCache): Recommendation[] {
  const candidates = getBestCandidates(profile, cache);
  for (const candidate of candidates) {
    cache.lists.get(candidate.key)?.titleKeys.forEach((key, listIndex) => {
      const seed = profile.seedsByKey.get(key);
      if (seed) addContribution(candidate, seed, listIndex);
    });
  }

  return candidates
    .flatMap(({ key, score, seedItem }) => {
      const title = cache.findTitle(key);
      if (!title || score <= 0) return [];
      return { key, title, seedItem, score: score * getTitleWeight(title, profile) };
    })
    .sort((a, b) => b.score - a.score || b.title.popularity - a.title.popularity);
}
