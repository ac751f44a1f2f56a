import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { IconButton } from "@/components/ui/icon-button";
import { ProgressBar } from "@/components/ui/progress-bar";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { formatEpisodeCode } from "@/core/episodes/episode";
import type { LibraryShow } from "@/core/episodes/library-show";
import { useOpenTitle } from "@/hooks/use-open-title";
import { describeEpisode, describeProgress, describeWatchedCount } from "@/lib/format-progress";
import { joinLabel, joinMetadata } from "@/lib/format-text";

import { EpisodeArtwork } from "./episode-artwork";
import { useEpisodeActions } from "./use-episode-actions";

const CARD_WIDTH = 240;

export const InProgressShowCard = memo(function InProgressShowCard({
  item,
  progress,
}: LibraryShow): ReactNode {
  const openTitle = useOpenTitle();
  const { markNextEpisode } = useEpisodeActions(item);
  const { nextEpisode, watchedCount, totalAired } = progress;

  return (
    <View style={{ width: CARD_WIDTH }}>
      <ScalePressable
        aria-label={joinLabel(item.title, describeProgress(progress, item.isStopped))}
        onPress={() => openTitle(item)}
      >
        <Card>
          <View className="h-31">
            <EpisodeArtwork tmdbId={item.tmdbId} episode={nextEpisode} width={CARD_WIDTH} />
          </View>
          <ProgressBar
            value={watchedCount}
            total={totalAired ?? 0}
            className="h-0.75 rounded-none"
          />
          <View className="py-2.5 pr-16 pl-3">
            <Text variant="row" numberOfLines={1}>
              {item.title}
            </Text>
            <Text variant="metadata" color="muted" numberOfLines={1}>
              {nextEpisode
                ? joinMetadata(formatEpisodeCode(nextEpisode), nextEpisode.name)
                : describeWatchedCount(watchedCount, totalAired)}
            </Text>
          </View>
        </Card>
      </ScalePressable>
      {/* A sibling of the card, because VoiceOver cannot reach a button inside another. */}
      {nextEpisode && (
        <DoubleTapGuard actionKey={watchedCount} className="absolute right-2 bottom-2">
          <IconButton
            icon="check"
            color="accent"
            fill="accent"
            accessibilityLabel={`Mark ${item.title} ${describeEpisode(nextEpisode)} watched`}
            onPress={() => markNextEpisode(nextEpisode)}
          />
        </DoubleTapGuard>
      )}
    </View>
  );
});
