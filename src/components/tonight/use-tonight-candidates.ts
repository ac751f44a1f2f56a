import { debounce, sortBy } from "es-toolkit";
import { useFocusEffect } from "expo-router";
import { useStore } from "jotai";
import { useCallback, useState } from "react";

import type { TonightCandidate } from "@/core/recommendations/tonight-candidates";
import {
  tonightCandidatesAtom,
  tonightSourcesAtom,
} from "@/store/recommendations/recommendation-atoms";

/** Puts new candidates last, so that data arriving in the background replaces no visible pick. */
function keepShownOrder(
  rankedCandidates: TonightCandidate[],
  shownCandidates: TonightCandidate[],
): TonightCandidate[] {
  const indexByKey = new Map(shownCandidates.map(({ item }, index) => [item.key, index]));
  return sortBy(rankedCandidates, [({ item }) => indexByKey.get(item.key) ?? indexByKey.size]);
}

/** Ranks in a task of its own, and only while the screen has focus. Returns null until then. */
export function useTonightCandidates(): TonightCandidate[] | null {
  const store = useStore();
  const [candidates, setCandidates] = useState<TonightCandidate[] | null>(null);

  useFocusEffect(
    useCallback(() => {
      const scheduleRanking = debounce(() => {
        const rankedCandidates = store.get(tonightCandidatesAtom);
        setCandidates((shownCandidates) => keepShownOrder(rankedCandidates, shownCandidates ?? []));
      }, 0);
      scheduleRanking();
      const unsubscribe = store.sub(tonightSourcesAtom, scheduleRanking);
      return () => {
        scheduleRanking.cancel();
        unsubscribe();
      };
    }, [store]),
  );

  return candidates;
}
