import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { CARD_POSTER_WIDTH } from "@/components/titles/quick-add-card";
import { Fade } from "@/components/ui/fade";
import { useOverscrollStretch } from "@/hooks/use-overscroll-stretch";

import type { HeroSlide } from "./hero-sections";

/** How far, in points, a backdrop moves while its page moves by the screen's width. */
const PARALLAX_DISTANCE = 64;
const POSTER_BLUR_RADIUS = 24;

interface SlideBackdropProps {
  slide: HeroSlide;
  index: number;
  /** The carousel's scroll offset in pages. */
  pageOffset: SharedValue<number>;
}

/** Fades in over the previous slide's backdrop. */
function SlideBackdrop({ slide, index, pageOffset }: SlideBackdropProps): ReactNode {
  const { backdropPath, posterPath } = slide.subject;
  const { width } = useWindowDimensions();
  const parallaxDistance = useReducedMotion() ? 0 : PARALLAX_DISTANCE;
  const parallaxStyle = useAnimatedStyle(() => {
    const distanceInPages = clamp(index - pageOffset.get(), -1, 1);
    return {
      opacity: Math.min(1, 1 - distanceInPages),
      transform: [{ translateX: distanceInPages * parallaxDistance }],
    };
  });

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { marginHorizontal: -parallaxDistance }, parallaxStyle]}
    >
      <View className="flex-1 bg-raised">
        <CatalogImage
          kind="backdrop"
          path={backdropPath}
          width={width + 2 * parallaxDistance}
          fallback={
            <CatalogImage
              kind="poster"
              path={posterPath}
              width={CARD_POSTER_WIDTH}
              blurRadius={POSTER_BLUR_RADIUS}
            />
          }
        />
      </View>
    </Animated.View>
  );
}

interface HeroArtworkProps {
  slides: HeroSlide[];
  height: number;
  pageOffset: SharedValue<number>;
  scrollOffset: SharedValue<number>;
}

/** Lies behind the carousel's scroll view, which would clip it when it stretches on a pull. */
export function HeroArtwork({
  slides,
  height,
  pageOffset,
  scrollOffset,
}: HeroArtworkProps): ReactNode {
  const stretchStyle = useOverscrollStretch(scrollOffset, height);

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { overflow: "hidden" }, stretchStyle]}
    >
      {slides.map((slide, index) => (
        <SlideBackdrop key={slide.key} slide={slide} index={index} pageOffset={pageOffset} />
      ))}
      <Fade edge="top" className="h-52 opacity-85" />
    </Animated.View>
  );
}
