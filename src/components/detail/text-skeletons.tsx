import type { ReactNode } from "react";
import { View } from "react-native";

import { SkeletonBlock } from "@/components/ui/skeleton";

export function HeadingSkeleton(): ReactNode {
  return (
    <View className="gap-2.5">
      <SkeletonBlock className="h-9 w-3/5 rounded-lg" />
      <SkeletonBlock className="w-2/5" />
      <SkeletonBlock className="w-1/3" />
    </View>
  );
}

export function ParagraphSkeleton(): ReactNode {
  return (
    <View className="gap-2.25 py-1">
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock />
      <SkeletonBlock className="w-3/5" />
    </View>
  );
}
