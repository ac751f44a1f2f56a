import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

import { POSTER_ASPECT_RATIO } from "./poster";
import { CARD_POSTER_WIDTH } from "./quick-add-card";
import { ROW_POSTER_WIDTH } from "./title-row";

/** The loading state of a list of `TitleRow`s. */
export function TitleRowsSkeleton({ rowCount = 7 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      {range(rowCount).map((index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-1.5">
          <SkeletonBlock
            className="rounded-lg"
            style={{ width: ROW_POSTER_WIDTH, height: ROW_POSTER_WIDTH / POSTER_ASPECT_RATIO }}
          />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className={index % 2 === 0 ? "w-3/5" : "w-2/5"} />
            <SkeletonBlock className="h-3 w-1/4" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

/** The loading state of a `HorizontalList` of `QuickAddCard`s. */
export function QuickAddCardsSkeleton(): ReactNode {
  return (
    <Skeleton className="flex-row gap-3 overflow-hidden px-4">
      {range(6).map((index) => (
        <View key={index} style={{ width: CARD_POSTER_WIDTH }}>
          <SkeletonBlock
            className="rounded-xl"
            style={{ height: CARD_POSTER_WIDTH / POSTER_ASPECT_RATIO }}
          />
          <SkeletonBlock className="mt-3 w-4/5" />
          <SkeletonBlock className="mt-2 h-3 w-1/2" />
        </View>
      ))}
    </Skeleton>
  );
}
