import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

interface PageDotProps {
  index: number;
  pageOffset: SharedValue<number>;
}

function PageDot({ index, pageOffset }: PageDotProps): ReactNode {
  const dotStyle = useAnimatedStyle(() => {
    const distanceInPages = Math.min(1, Math.abs(index - pageOffset.get()));
    return {
      width: interpolate(distanceInPages, [0, 1], [18, 6]),
      opacity: interpolate(distanceInPages, [0, 1], [1, 0.3]),
    };
  });

  return (
    <Animated.View style={dotStyle}>
      <View className="h-1.5 rounded-full bg-foreground" />
    </Animated.View>
  );
}

interface PageIndicatorProps {
  pageCount: number;
  /** The scroll offset in pages. */
  pageOffset: SharedValue<number>;
}

export function PageIndicator({ pageCount, pageOffset }: PageIndicatorProps): ReactNode {
  if (pageCount < 2) return null;
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-1.5 flex-row justify-center gap-1.5">
      {range(pageCount).map((index) => (
        <PageDot key={index} index={index} pageOffset={pageOffset} />
      ))}
    </View>
  );
}
