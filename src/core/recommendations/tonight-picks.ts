import { compact, partition, zip } from "es-toolkit";

import type { Timestamp } from "@/core/dates/calendar-date";
import { DAY_MS } from "@/core/dates/durations";

import { isOnServices, type ServiceSettings } from "./my-services";
import { matchesTitleFilter, NO_TITLE_FILTER, type TitleFilter } from "./title-filter";
import type { TonightCandidate } from "./tonight-candidates";

export const NOT_TONIGHT_DURATION_MS = DAY_MS;

/** When each title that "Not tonight" hid can be picked again. */
export type HiddenUntilByKey = Partial<Record<string, Timestamp>>;

/** A null field accepts every candidate. An unknown runtime or availability passes no other value. */
export interface TonightFilter extends TitleFilter {
  maxRuntimeMinutes: number | null;
  services: ServiceSettings | null;
}

export const NO_TONIGHT_FILTER: TonightFilter = {
  ...NO_TITLE_FILTER,
  maxRuntimeMinutes: null,
  services: null,
};

/** Preferences come before constraints: a genre is easier to give up than an hour is to find. */
const RELAXATION_ORDER = ["genreId", "mediaType", "services", "maxRuntimeMinutes"] as const;

function matchesFilter(candidate: TonightCandidate, filter: TonightFilter): boolean {
  return (
    matchesTitleFilter(candidate, filter) &&
    (candidate.runtimeMinutes ?? Infinity) <= (filter.maxRuntimeMinutes ?? Infinity) &&
    (filter.services === null || isOnServices(candidate.metadata, filter.services))
  );
}

export function removeHiddenCandidates(
  candidates: TonightCandidate[],
  hiddenUntilByKey: HiddenUntilByKey,
  now: Timestamp,
): TonightCandidate[] {
  return candidates.filter(({ item }) => (hiddenUntilByKey[item.key] ?? now) <= now);
}

/** Returns the matching candidates, alternating a title to start with a show to continue. */
export function selectTonightPicks(
  candidates: TonightCandidate[],
  filter: TonightFilter,
): TonightCandidate[] {
  const [unstarted, started] = partition(
    candidates.filter((candidate) => matchesFilter(candidate, filter)),
    (candidate) => candidate.progress === null,
  );
  return compact(zip(unstarted, started).flat());
}

/** Returns a field of `filter` whose removal alone gives a pick, or undefined if none does. */
export function findFilterToRelax(
  candidates: TonightCandidate[],
  filter: TonightFilter,
): keyof TonightFilter | undefined {
  return RELAXATION_ORDER.find((field) => {
    const relaxedFilter = { ...filter, [field]: null };
    return candidates.some((candidate) => matchesFilter(candidate, relaxedFilter));
  });
}
