import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { TitleSnapshot } from "@/core/titles/title";
import { useLibraryItem } from "@/hooks/use-library-item";
import { useShowRefresh } from "@/hooks/use-show-refresh";
import { describeProgress, formatProgressCount } from "@/lib/format-progress";
import { joinLabel } from "@/lib/format-text";
import { pressedTitleAtom } from "@/lib/title-preview";
import { todayAtom } from "@/store/environment";
import { visibleProgressAtom } from "@/store/episodes/episode-tracker-atoms";

import { getProgressHeadline } from "./progress-headline";
import { ShowStatusBadge } from "./show-status-badge";

interface EpisodesButtonProps {
  show: TitleSnapshot;
}

/** Opens the Episode Tracker. Mounting it refreshes the seasons of a library show. */
export function EpisodesButton({ show }: EpisodesButtonProps): ReactNode {
  const item = useLibraryItem(show);
  const progress = useAtomValue(visibleProgressAtom(show.tmdbId));
  const today = useAtomValue(todayAtom);
  const setPressedTitle = useSetAtom(pressedTitleAtom);
  useShowRefresh(show.tmdbId, { isEnabled: item !== undefined });
  const hasStarted = progress.status !== "none";

  function openTracker(): void {
    setPressedTitle(show);
    router.navigate(`/episodes/${show.tmdbId}`);
  }

  return (
    <Pressable
      role="button"
      aria-label={joinLabel("Episodes", describeProgress(progress, item?.isStopped ?? false))}
      onPress={openTracker}
      className="active:opacity-70"
    >
      <Card className="flex-row items-center gap-3 p-3">
        <IconCircle icon="checklist" color="accent" fill="accent" />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="row">Episodes</Text>
            <ShowStatusBadge tmdbId={show.tmdbId} />
          </View>
          <Text variant="metadata" color="muted" numberOfLines={1}>
            {hasStarted
              ? getProgressHeadline(progress, today).summary
              : "Check off what you’ve seen"}
          </Text>
        </View>
        <View className="flex-row items-center gap-1">
          {hasStarted && (
            <Text variant="metadata" color="muted">
              {formatProgressCount(progress)}
            </Text>
          )}
          <Icon name="chevron_right" color="muted" />
        </View>
        {hasStarted && (
          <ProgressBar
            value={progress.watchedCount}
            total={progress.totalAired ?? 0}
            className="absolute inset-x-0 bottom-0 h-0.75 rounded-none"
          />
        )}
      </Card>
    </Pressable>
  );
}
