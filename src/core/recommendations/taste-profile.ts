import { sumBy } from "es-toolkit";

import type { Timestamp } from "@/core/dates/calendar-date";
import type { LibraryItem } from "@/core/library/library-item";
import type { TitleKey } from "@/core/titles/title";

const WEIGHT_BY_RATING: Record<number, number> = {
  1: -0.5,
  2: -0.5,
  3: -0.5,
  4: -0.25,
  5: 0.25,
  6: 0.5,
  7: 1,
  8: 1.5,
  9: 2,
  10: 2.5,
};
const UNRATED_WEIGHT = 1;
const STOPPED_SHOW_WEIGHT = -0.5;

/** A title with this many more recent titles counts half as much as the most recent one. */
const HALF_WEIGHT_RECENCY_INDEX = 10;

/** How many of the most recent titles determine `typicalReleaseYear`. */
const RELEASE_YEAR_SAMPLE_SIZE = 20;

/** A library title as evidence. A negative `weight` counts against the titles related to it. */
export interface Seed {
  item: LibraryItem;
  weight: number;
}

export interface TasteProfile {
  /** One seed for each library title, ordered by descending absolute weight. */
  seeds: Seed[];
  seedsByKey: ReadonlyMap<TitleKey, Seed>;
  dismissedKeys: ReadonlySet<TitleKey>;
  typicalReleaseYear: number | null;
}

interface TasteSignals {
  items: Iterable<LibraryItem>;
  dismissedKeys?: Iterable<TitleKey>;
  /** When the user last marked an episode of each show. */
  episodeActivityTimes?: ReadonlyMap<TitleKey, Timestamp>;
}

function getOpinionWeight({ isStopped, userRating }: LibraryItem): number {
  if (isStopped) return STOPPED_SHOW_WEIGHT;
  if (userRating === null) return UNRATED_WEIGHT;
  return WEIGHT_BY_RATING[userRating] ?? UNRATED_WEIGHT;
}

function getRecencyWeight(recencyIndex: number): number {
  return 1 / (1 + recencyIndex / HALF_WEIGHT_RECENCY_INDEX);
}

/** Returns the mean release year of the first `itemsByRecency`, weighted by recency. */
function getTypicalReleaseYear(itemsByRecency: LibraryItem[]): number | null {
  const samples = itemsByRecency
    .slice(0, RELEASE_YEAR_SAMPLE_SIZE)
    .flatMap((item) => item.releaseYear ?? [])
    .map((year, index) => ({ year, weight: getRecencyWeight(index) }));
  if (samples.length === 0) return null;
  const totalWeight = sumBy(samples, ({ weight }) => weight);
  return sumBy(samples, ({ year, weight }) => year * weight) / totalWeight;
}

/** Recency is an index and not an age, so a library left alone for a year keeps its profile. */
export function createTasteProfile(signals: TasteSignals): TasteProfile {
  const itemsByRecency = [...signals.items]
    .map((item) => ({
      item,
      activeAt: Math.max(item.listChangedAt, signals.episodeActivityTimes?.get(item.key) ?? 0),
    }))
    .sort((a, b) => b.activeAt - a.activeAt)
    .map(({ item }) => item);

  const seeds = itemsByRecency
    .map((item, index) => ({ item, weight: getOpinionWeight(item) * getRecencyWeight(index) }))
    .sort((a, b) => Math.abs(b.weight) - Math.abs(a.weight));

  const seedsByKey = new Map<TitleKey, Seed>();
  for (const seed of seeds) seedsByKey.set(seed.item.key, seed);

  return {
    seeds,
    seedsByKey,
    dismissedKeys: new Set(signals.dismissedKeys),
    typicalReleaseYear: getTypicalReleaseYear(itemsByRecency),
  };
}

/** True if the title is neither in the library nor dismissed. */
export function canRecommend(profile: TasteProfile, titleKey: TitleKey): boolean {
  return !profile.seedsByKey.has(titleKey) && !profile.dismissedKeys.has(titleKey);
}
