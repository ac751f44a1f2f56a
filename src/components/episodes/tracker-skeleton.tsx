import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Separator } from "@/components/ui/separator";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

export function TrackerSkeleton(): ReactNode {
  return (
    <Skeleton className="gap-3 px-4 pt-2">
      <Card className="rounded-2xl">
        <View className="h-40 justify-end gap-2.5 px-3.5 pb-1 sm:h-72">
          <SkeletonBlock className="h-2.5 w-24" />
          <SkeletonBlock className="h-6 w-1/2" />
        </View>
        <View className="gap-4.5 p-3.5">
          <SkeletonBlock className="h-1" />
          <SkeletonBlock className="h-12 rounded-xl" />
        </View>
      </Card>
      <Card>
        <View className="h-25 justify-around px-3.5">
          <SkeletonBlock className="h-4 w-20" />
          <SkeletonBlock className="w-40" />
        </View>
        {range(6).map((index) => (
          <View key={index}>
            <Separator />
            <View className="h-14 flex-row items-center pr-3.5 pl-11">
              <View className="flex-1 gap-2">
                <SkeletonBlock className={index % 2 === 0 ? "w-1/2" : "w-2/3"} />
                <SkeletonBlock className="h-2.5 w-1/3" />
              </View>
              <SkeletonBlock className="size-6 rounded-full" />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
