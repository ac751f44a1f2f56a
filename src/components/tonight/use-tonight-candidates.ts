import { debounce } from "es-toolkit";
import { useFocusEffect } from "expo-router";
import { useStore } from "jotai";
import { useCallback, useState } from "react";

import type { TonightCandidate } from "@/core/recommendations/tonight-candidates";
import {
  tonightCandidatesAtom,
  tonightSourcesAtom,
} from "@/store/recommendations/recommendation-atoms";

/** Ranks in a task of its own, and only while the screen has focus. Returns null until then. */
export function useTonightCandidates(): TonightCandidate[] | null {
  const store = useStore();
  const [candidates, setCandidates] = useState<TonightCandidate[] | null>(null);

  useFocusEffect(
    useCallback(() => {
      const scheduleRanking = debounce(() => setCandidates(store.get(tonightCandidatesAtom)), 0);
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
