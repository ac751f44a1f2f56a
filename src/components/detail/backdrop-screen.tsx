import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedScrollHandler, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Fade } from "@/components/ui/fade";
import { useContentLayout } from "@/hooks/use-content-layout";

import { type Artwork, Backdrop } from "./backdrop";
import { FadingHeader } from "./fading-header";

const BACKDROP_HEIGHT_RATIO = 0.58;
const NAVIGATION_BAR_HEIGHT = 56;

/** The height of the navigation bar plus that of a typical `heading`. */
const HEADING_CLEARANCE = 120;

interface BackdropScreenProps {
  /** Fades into the navigation header on scroll. */
  title: string;
  artwork: Artwork | undefined;
  /** Shown over the bottom of the backdrop. It grows upward, so it does not move `children`. */
  heading: ReactNode;
  children: ReactNode;
}

/** A scrolling screen that starts with a backdrop under a transparent header. */
export function BackdropScreen({
  title,
  artwork,
  heading,
  children,
}: BackdropScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { sideInset } = useContentLayout();
  const backdropHeight = Math.round(useWindowDimensions().height * BACKDROP_HEIGHT_RATIO);
  const scrollOffset = useSharedValue(0);
  const trackScrollOffset = useAnimatedScrollHandler((event) =>
    scrollOffset.set(event.contentOffset.y),
  );

  return (
    <>
      <FadingHeader
        title={title}
        scrollOffset={scrollOffset}
        opaqueOffset={backdropHeight - insets.top - HEADING_CLEARANCE}
      />
      <Animated.ScrollView onScroll={trackScrollOffset} contentInsetAdjustmentBehavior="never">
        <Backdrop artwork={artwork} height={backdropHeight} scrollOffset={scrollOffset} />
        <View
          className="justify-end"
          style={{ minHeight: backdropHeight, paddingTop: insets.top + NAVIGATION_BAR_HEIGHT }}
        >
          <View>
            <Fade edge="bottom" className="h-[200%] min-h-64" />
            <View className="px-4 pb-4" style={{ marginHorizontal: sideInset }}>
              {heading}
            </View>
          </View>
        </View>
        <View style={{ paddingHorizontal: sideInset, paddingBottom: insets.bottom + 24 }}>
          {children}
        </View>
      </Animated.ScrollView>
    </>
  );
}
