import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { OffersAttribution } from "@/components/catalog/offers-attribution";
import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";
import type { Timestamp } from "@/core/dates/calendar-date";
import type { TonightCandidate } from "@/core/recommendations/tonight-candidates";

import { FirstPickCard } from "./first-pick-card";
import { PickRow } from "./pick-row";

const PAGE_SIZE = 3;

/** Indexed by the number of picks after the current page. */
const NEXT_PAGE_LABELS = ["Start over", "Show one more", "Show two more"];

export function PickListSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4">
      <SkeletonBlock className="h-84 rounded-2xl" />
      <SkeletonBlock className="h-26 rounded-xl" />
      <SkeletonBlock className="h-26 rounded-xl" />
    </Skeleton>
  );
}

interface PickListProps {
  picks: TonightCandidate[];
  now: Timestamp;
}

/** Shows `picks` three at a time. */
export function PickList({ picks, now }: PickListProps): ReactNode {
  const [skippedCount, setSkippedCount] = useState(0);
  const startIndex = skippedCount < picks.length ? skippedCount : 0;
  const endIndex = Math.min(startIndex + PAGE_SIZE, picks.length);
  const [firstPick, ...otherPicks] = picks.slice(startIndex, endIndex);

  return (
    <View className="gap-3 px-4">
      <DoubleTapGuard actionKey={firstPick?.item.key}>
        {firstPick && <FirstPickCard key={firstPick.item.key} pick={firstPick} now={now} />}
      </DoubleTapGuard>
      {otherPicks.map((pick) => (
        <PickRow key={pick.item.key} pick={pick} now={now} />
      ))}
      {picks.length > PAGE_SIZE && (
        <Button
          label={NEXT_PAGE_LABELS[picks.length - endIndex] ?? "Show three more"}
          icon="shuffle"
          variant="secondary"
          onPress={() => setSkippedCount(endIndex % picks.length)}
        />
      )}
      <OffersAttribution className="text-center" />
    </View>
  );
}
