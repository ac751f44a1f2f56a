import { clamp } from "es-toolkit";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CatalogFailureState } from "@/components/catalog/catalog-failure";
import { Chip, ChipRow } from "@/components/ui/chip";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useContentLayout } from "@/hooks/use-content-layout";
import { useIsOnline } from "@/hooks/use-is-online";

import { canShowItems } from "./feed-list";
import { HeroCarousel } from "./hero-carousel";
import { getHeroSections, type HeroSection } from "./hero-sections";
import { HeroSkeleton } from "./hero-skeleton";
import type { HomeFeed } from "./use-home-feed";

const WINDOW_HEIGHT_FRACTION = 0.6;
const MIN_HEIGHT = 440;
const MAX_HEIGHT = 660;

function SavedPicksNote(): ReactNode {
  return (
    <View className="mx-4 mt-1 flex-row items-center gap-1.5 self-start rounded-full bg-background/80 px-3 py-1.5">
      <Icon name="wifi_off" size={15} color="accent" />
      <Text variant="metadata">Showing saved picks</Text>
    </View>
  );
}

interface HeroProps {
  feed: HomeFeed;
  /** The screen's vertical scroll offset. */
  scrollOffset: SharedValue<number>;
}

/** The featured carousel and the chips that choose its section. It runs under the status bar. */
export function Hero({ feed, scrollOffset }: HeroProps): ReactNode {
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const { sideInset } = useContentLayout();
  const windowHeight = useWindowDimensions().height;
  const height = clamp(Math.round(windowHeight * WINDOW_HEIGHT_FRACTION), MIN_HEIGHT, MAX_HEIGHT);

  const sections = getHeroSections(feed);
  const section =
    sections.find(({ label }) => label === selectedLabel) ??
    sections.find(canShowItems) ??
    sections[0];
  if (!section) return <View style={{ height: insets.top }} />;

  function renderSection({ label, items, isLoading, error }: HeroSection): ReactNode {
    if (items.length > 0) {
      return (
        <HeroCarousel key={label} slides={items} height={height} scrollOffset={scrollOffset} />
      );
    }
    if (isLoading) return <HeroSkeleton height={height} />;
    return (
      <View className="mt-11 grow justify-end" style={{ paddingTop: insets.top }}>
        <CatalogFailureState
          title="Couldn’t load these picks"
          error={error}
          onRetry={feed.refresh}
        />
      </View>
    );
  }

  const isShowingSavedPicks = section.items.length > 0 && (!isOnline || section.error !== null);
  return (
    <View style={{ minHeight: height }}>
      {renderSection(section)}
      <View className="absolute right-0" style={{ top: insets.top, left: sideInset }}>
        <ChipRow>
          {sections.map(({ label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === section.label}
              onPress={() => setSelectedLabel(label)}
            />
          ))}
        </ChipRow>
        {isShowingSavedPicks && <SavedPicksNote />}
      </View>
    </View>
  );
}
