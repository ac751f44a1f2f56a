import type { ReactNode } from "react";
import { View } from "react-native";

import { ParagraphSkeleton } from "@/components/detail/text-skeletons";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

interface TitleDetailSkeletonProps {
  /** Adds blocks for the list buttons and the rating card. */
  hasActions: boolean;
}

export function TitleDetailSkeleton({ hasActions }: TitleDetailSkeletonProps): ReactNode {
  return (
    <Skeleton className="px-4">
      {hasActions && (
        <View className="gap-2.5 pb-2">
          <View className="flex-row gap-2.5">
            <SkeletonBlock className="h-12 flex-1 rounded-xl" />
            <SkeletonBlock className="h-12 flex-1 rounded-xl" />
          </View>
          <SkeletonBlock className="h-13.5 rounded-xl" />
        </View>
      )}
      <View className="pt-2">
        <ParagraphSkeleton />
      </View>
      <SkeletonBlock className="mt-7 h-5 w-2/5" />
      <SkeletonBlock className="mt-4 h-48 rounded-xl" />
    </Skeleton>
  );
}
