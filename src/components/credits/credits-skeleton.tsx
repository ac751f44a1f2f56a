import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

export function CreditsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {range(9).map((index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-2">
          <SkeletonBlock className="size-12 rounded-full" />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="w-1/2" />
            <SkeletonBlock className="h-3 w-1/3" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
