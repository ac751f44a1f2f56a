import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Fade } from "@/components/ui/fade";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { formatEpisodeCode } from "@/core/episodes/episode";
import type { TitleSnapshot } from "@/core/titles/title";
import { useContentLayout } from "@/hooks/use-content-layout";
import { describeWatchedCount, formatProgressCount } from "@/lib/format-progress";
import { todayAtom } from "@/store/environment";
import { visibleProgressAtom } from "@/store/episodes/episode-tracker-atoms";

import { EpisodeArtwork } from "./episode-artwork";
import { getProgressHeadline } from "./progress-headline";
import { ShowStatusBadge } from "./show-status-badge";
import { useEpisodeActions } from "./use-episode-actions";

interface NextUpCardProps {
  show: TitleSnapshot;
}

export function NextUpCard({ show }: NextUpCardProps): ReactNode {
  const { contentWidth } = useContentLayout();
  const progress = useAtomValue(visibleProgressAtom(show.tmdbId));
  const headline = getProgressHeadline(progress, useAtomValue(todayAtom));
  const { markNextEpisode } = useEpisodeActions(show);
  const { nextEpisode, watchedCount, totalAired } = progress;

  return (
    <Card className="mx-4 mt-2 rounded-2xl">
      <View className="min-h-40 justify-end sm:min-h-72">
        <EpisodeArtwork tmdbId={show.tmdbId} episode={nextEpisode} width={contentWidth} />
        <View accessible className="px-3.5 pt-14">
          <Fade edge="bottom" color="card" className="top-0 h-auto" />
          <Text variant="label" color="accent">
            {headline.label}
          </Text>
          <Text variant="title" numberOfLines={2}>
            {headline.title}
          </Text>
        </View>
      </View>
      <View className="gap-2.5 px-3.5 pt-1.5 pb-3.5">
        <View className="min-h-5 flex-row items-center gap-3">
          <ShowStatusBadge tmdbId={show.tmdbId} />
          <ProgressBar value={watchedCount} total={totalAired ?? 0} className="flex-1" />
          <Text
            variant="metadata"
            color="muted"
            aria-label={describeWatchedCount(watchedCount, totalAired)}
          >
            {formatProgressCount(progress)}
          </Text>
        </View>
        {nextEpisode ? (
          <DoubleTapGuard actionKey={watchedCount}>
            <Button
              icon="check"
              label={`Mark ${formatEpisodeCode(nextEpisode)} watched`}
              onPress={() => markNextEpisode(nextEpisode)}
            />
          </DoubleTapGuard>
        ) : (
          <View className="min-h-12 flex-row items-center justify-center gap-2 rounded-xl bg-raised px-3">
            <Icon name={progress.hasEnded ? "done_all" : "calendar_month"} color="muted" />
            <Text variant="callout" color="secondary" className="shrink">
              {headline.summary}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
