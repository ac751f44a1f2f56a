import type { Timestamp } from "@/core/dates/calendar-date";
import { DAY_MS, getAgeMs } from "@/core/dates/durations";
import { getTitleKey, type TitleKey, type TitleRef } from "@/core/titles/title";

import { MAX_SEED_LIST_COUNT } from "./affinity";
import { getForYouSeedItems } from "./for-you";
import type { RecommendationCache } from "./recommendation";
import type { TasteProfile } from "./taste-profile";
import { rankTopPicks } from "./top-picks";

const DAILY_REQUEST_LIMIT = 60;

const SEED_LISTS_PER_BATCH = 12;
const CANDIDATE_LISTS_PER_BATCH = 12;

const FOR_YOU_LIST_TTL_MS = DAY_MS;
const TOP_PICKS_LIST_TTL_MS = 30 * DAY_MS;

/** TMDB's terms allow its data to be cached for six months. */
const MAX_LIST_AGE_MS = 180 * DAY_MS;

/** Returns Infinity if the list of `title` is not cached. */
function getListAgeMs(title: TitleRef, cache: RecommendationCache, now: Timestamp): number {
  const list = cache.lists.get(getTitleKey(title));
  return list ? getAgeMs(list.fetchedAt, now) : Infinity;
}

function getSeedTitles(profile: TasteProfile): TitleRef[] {
  return profile.seeds.slice(0, MAX_SEED_LIST_COUNT).map((seed) => seed.item);
}

function getCandidateTitles(profile: TasteProfile, cache: RecommendationCache): TitleRef[] {
  return rankTopPicks(profile, cache).map((pick) => pick.title);
}

/** Returns the For you seeds whose list is missing or stale. */
export function selectForYouListsToLoad(
  seedTitles: TitleRef[],
  cache: RecommendationCache,
  now: Timestamp,
): TitleRef[] {
  return seedTitles.filter((title) => getListAgeMs(title, cache, now) >= FOR_YOU_LIST_TTL_MS);
}

/**
 * Returns the next batch of titles whose lists Top picks needs: the strongest seeds, then the best
 * candidates. Each batch changes the candidates, so load one batch before selecting the next.
 */
export function selectTopPicksListsToLoad(
  profile: TasteProfile,
  cache: RecommendationCache,
  now: Timestamp,
  todayRequestCount: number,
): TitleRef[] {
  if (todayRequestCount >= DAILY_REQUEST_LIMIT) return [];
  const isDue = (title: TitleRef): boolean =>
    getListAgeMs(title, cache, now) >= TOP_PICKS_LIST_TTL_MS;
  return [
    ...getSeedTitles(profile).filter(isDue).slice(0, SEED_LISTS_PER_BATCH),
    ...getCandidateTitles(profile, cache).filter(isDue).slice(0, CANDIDATE_LISTS_PER_BATCH),
  ].slice(0, DAILY_REQUEST_LIMIT - todayRequestCount);
}

/** Returns the keys of the cached lists that no ranking reads or that are too old to keep. */
export function selectListsToEvict(
  profile: TasteProfile,
  cache: RecommendationCache,
  now: Timestamp,
): TitleKey[] {
  const retainedKeys = new Set(
    [
      ...getForYouSeedItems(profile),
      ...getSeedTitles(profile),
      ...getCandidateTitles(profile, cache),
    ]
      .filter((title) => getListAgeMs(title, cache, now) < MAX_LIST_AGE_MS)
      .map(getTitleKey),
  );
  return [...cache.lists.keys()].filter((key) => !retainedKeys.has(key));
}
