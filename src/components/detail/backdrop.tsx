import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";

import { CatalogImage } from "@/components/catalog/catalog-image";
import { ROW_POSTER_WIDTH } from "@/components/titles/title-row";
import { Fade } from "@/components/ui/fade";
import { Icon } from "@/components/ui/icon";
import { useOverscrollStretch } from "@/hooks/use-overscroll-stretch";
import type { TitlePreview } from "@/lib/title-preview";

import { Glow } from "./glow";

const PARALLAX_RATIO = 0.45;
const BLUR_RADIUS = 16;
const BACKDROP_ASPECT_RATIO = 16 / 9;

export type Artwork = Pick<TitlePreview, "backdropPath" | "posterPath" | "posterWidth">;

function MissingArtwork(): ReactNode {
  return (
    <View className="flex-1 items-center justify-center pb-12">
      <Glow />
      <View className="rounded-full border border-accent/10 p-6">
        <View className="rounded-full border border-accent/25 bg-accent/10 p-6">
          <Icon name="theaters" size={48} color="accent" />
        </View>
      </View>
    </View>
  );
}

interface ArtworkLayersProps {
  artwork: Artwork;
  height: number;
}

/** The poster is usually in the image cache, so it also shows while the backdrop loads. */
function ArtworkLayers({ artwork, height }: ArtworkLayersProps): ReactNode {
  const backdropWidth = Math.max(useWindowDimensions().width, height * BACKDROP_ASPECT_RATIO);
  const { backdropPath = null, posterPath, posterWidth = ROW_POSTER_WIDTH } = artwork;
  if (backdropPath === null && posterPath === null) return <MissingArtwork />;
  return (
    <>
      <CatalogImage
        kind="poster"
        path={posterPath}
        width={posterWidth}
        blurRadius={BLUR_RADIUS}
        fallback={<Glow />}
      />
      <CatalogImage kind="backdrop" path={backdropPath} width={backdropWidth} />
    </>
  );
}

interface BackdropProps {
  /** Undefined while loading. */
  artwork: Artwork | undefined;
  height: number;
  scrollOffset: SharedValue<number>;
}

/** Full-width artwork at the top of a scroll view, with parallax and a stretch on overscroll. */
export function Backdrop({ artwork, height, scrollOffset }: BackdropProps): ReactNode {
  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, scrollOffset.get()) * parallaxRatio }],
  }));
  const stretchStyle = useOverscrollStretch(scrollOffset, height);

  return (
    <View className="absolute inset-x-0 top-0">
      <Animated.View style={stretchStyle}>
        <View className="overflow-hidden bg-card" style={{ height }}>
          <Animated.View style={[StyleSheet.absoluteFill, parallaxStyle]}>
            {artwork && <ArtworkLayers artwork={artwork} height={height} />}
          </Animated.View>
        </View>
        <Fade edge="top" className="h-40 opacity-70" />
      </Animated.View>
    </View>
  );
}
