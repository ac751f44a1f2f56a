import { router, Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

import { IconButton } from "@/components/ui/icon-button";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { listGenres } from "@/core/recommendations/title-filter";
import {
  findFilterToRelax,
  removeHiddenCandidates,
  selectTonightPicks,
} from "@/core/recommendations/tonight-picks";
import { useCurrentMinute } from "@/hooks/use-current-minute";
import { hiddenUntilByKeyAtom } from "@/store/recommendations/not-tonight";

import { PickList, PickListSkeleton } from "./pick-list";
import { NoCandidatesState, NothingFitsState } from "./tonight-empty-states";
import { TonightFilterChips } from "./tonight-filter-chips";
import { useTonightCandidates } from "./use-tonight-candidates";
import { useTonightFilter } from "./use-tonight-filter";

function TonightContent(): ReactNode {
  const [filter, updateFilter] = useTonightFilter();
  const now = useCurrentMinute();
  const hiddenUntilByKey = useAtomValue(hiddenUntilByKeyAtom);
  const rankedCandidates = useTonightCandidates();
  const candidates = removeHiddenCandidates(rankedCandidates ?? [], hiddenUntilByKey, now);

  if (rankedCandidates && candidates.length === 0) {
    return <NoCandidatesState hasHiddenPicks={rankedCandidates.length > 0} />;
  }

  function renderPicks(): ReactNode {
    if (!rankedCandidates) return <PickListSkeleton />;
    const picks = selectTonightPicks(candidates, filter);
    // The key returns the list to its first page when the filter changes.
    if (picks.length > 0) return <PickList key={JSON.stringify(filter)} picks={picks} now={now} />;
    const fieldToRelax = findFilterToRelax(candidates, filter);
    return <NothingFitsState fieldToRelax={fieldToRelax} onChangeFilter={updateFilter} />;
  }

  return (
    <>
      <TonightFilterChips filter={filter} genres={listGenres(candidates)} onChange={updateFilter} />
      {renderPicks()}
    </>
  );
}

function renderServicesButton(): ReactNode {
  return (
    <IconButton
      icon="tv"
      fill="none"
      accessibilityLabel="Choose my services"
      onPress={() => router.navigate("/services")}
    />
  );
}

export function TonightScreen(): ReactNode {
  return (
    <>
      <Stack.Screen options={{ title: "Tonight", headerRight: renderServicesButton }} />
      <ScreenScrollView>
        <TonightContent />
      </ScreenScrollView>
    </>
  );
}
