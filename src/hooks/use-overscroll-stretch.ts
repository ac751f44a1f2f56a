import type { ViewStyle } from "react-native";
import { type AnimatedStyle, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

/** Returns a style that stretches a scroll view's first child, of `height`, over a top overscroll. */
export function useOverscrollStretch(
  scrollOffset: SharedValue<number>,
  height: number,
): AnimatedStyle<ViewStyle> {
  return useAnimatedStyle(() => {
    const overscroll = Math.max(0, -scrollOffset.get());
    return { transform: [{ translateY: -overscroll / 2 }, { scale: 1 + overscroll / height }] };
  });
}
