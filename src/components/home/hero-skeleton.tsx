import type { ReactNode } from "react";

import { Fade } from "@/components/ui/fade";
import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

export function HeroSkeleton({ height }: { height: number }): ReactNode {
  return (
    <Skeleton className="items-center justify-end gap-3 bg-raised pb-7" style={{ height }}>
      <Fade edge="bottom" />
      <SkeletonBlock className="h-3 w-44" />
      <SkeletonBlock className="h-9 w-56 rounded-lg" />
      <SkeletonBlock className="w-40" />
      <SkeletonBlock className="mt-1 h-12 w-48 rounded-full" />
    </Skeleton>
  );
}
