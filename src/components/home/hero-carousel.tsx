import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedScrollHandler,
  useSharedValue,
} from "react-native-reanimated";

import { Fade } from "@/components/ui/fade";

import { HeroArtwork } from "./hero-artwork";
import { HeroCollectionPage } from "./hero-collection-page";
import type { HeroSlide } from "./hero-sections";
import { HeroTitlePage } from "./hero-title-page";
import { PageIndicator } from "./page-indicator";

interface HeroCarouselProps {
  slides: HeroSlide[];
  height: number;
  scrollOffset: SharedValue<number>;
}

export function HeroCarousel({ slides, height, scrollOffset }: HeroCarouselProps): ReactNode {
  const { width } = useWindowDimensions();
  const pageOffset = useSharedValue(0);
  const trackPageOffset = useAnimatedScrollHandler(({ contentOffset }) => {
    pageOffset.set(contentOffset.x / width);
  });

  return (
    <View style={{ height }}>
      <HeroArtwork
        slides={slides}
        height={height}
        pageOffset={pageOffset}
        scrollOffset={scrollOffset}
      />
      <Fade edge="bottom" className="h-80" />
      <Animated.ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onScroll={trackPageOffset}
      >
        {slides.map((slide, index) => (
          // The scroll offset belongs to an index, and stays there when the slides are reordered.
          <View key={index} style={{ width, height }}>
            {slide.kind === "collection" ? (
              <HeroCollectionPage collection={slide.subject} />
            ) : (
              <HeroTitlePage slide={slide} />
            )}
          </View>
        ))}
      </Animated.ScrollView>
      <PageIndicator pageCount={slides.length} pageOffset={pageOffset} />
    </View>
  );
}
