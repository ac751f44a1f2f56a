import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Text } from "@/components/ui/text";

const FADE_DISTANCE = 50;

/** The width of the back button and the menu button, with their margins. */
const HEADER_BUTTONS_WIDTH = 152;

interface FadeTiming {
  scrollOffset: SharedValue<number>;
  /** The scroll offset at which the fade is complete. */
  opaqueOffset: number;
}

interface ScrollFadeProps extends FadeTiming {
  style: ViewStyle;
  children: ReactNode;
}

function ScrollFade({ scrollOffset, opaqueOffset, style, children }: ScrollFadeProps): ReactNode {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(
      scrollOffset.get(),
      [opaqueOffset - FADE_DISTANCE, opaqueOffset],
      [0, 1],
      "clamp",
    ),
  }));
  // VoiceOver reads the heading in the content instead.
  return (
    <Animated.View aria-hidden style={[style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}

interface FadingHeaderProps extends FadeTiming {
  title: string;
}

/** Makes the navigation header transparent. On scroll, its background fades in, then its title. */
export function FadingHeader({ title, scrollOffset, opaqueOffset }: FadingHeaderProps): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <Stack.Screen
      options={{
        title,
        headerTransparent: true,
        scrollEdgeEffects: { top: "hidden" },
        headerBackground: () => (
          <ScrollFade
            scrollOffset={scrollOffset}
            opaqueOffset={opaqueOffset - FADE_DISTANCE}
            style={StyleSheet.absoluteFill}
          >
            <View className="flex-1 border-b border-border bg-background" />
          </ScrollFade>
        ),
        headerTitle: () => (
          <ScrollFade
            scrollOffset={scrollOffset}
            opaqueOffset={opaqueOffset}
            style={{ maxWidth: width - HEADER_BUTTONS_WIDTH }}
          >
            <Text variant="section" numberOfLines={1} allowFontScaling={false}>
              {title}
            </Text>
          </ScrollFade>
        ),
      }}
    />
  );
}
