import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { mergeClassNames } from "@/lib/merge-class-names";

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: "800ms",
  animationDirection: "alternate",
  animationIterationCount: "infinite",
} as const;

/** Pulses the `SkeletonBlock`s inside it. VoiceOver reads all of them as one "Loading". */
export function Skeleton(props: ViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View accessible aria-label="Loading" style={!isMotionReduced && PULSE_ANIMATION}>
      <View {...props} />
    </Animated.View>
  );
}

/** By default, one line of text. */
export function SkeletonBlock({ className, ...props }: ViewProps): ReactNode {
  return <View className={mergeClassNames("h-3.5 rounded bg-separator", className)} {...props} />;
}
