import { clsx } from "clsx";
import { memo, type ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Separator } from "@/components/ui/separator";
import { Text } from "@/components/ui/text";
import type { Episode } from "@/core/episodes/episode";
import type { TitleSnapshot } from "@/core/titles/title";
import { formatDate } from "@/lib/format-date";
import { formatSeasonName } from "@/lib/format-progress";
import { formatCount, formatRuntime, joinLabel, joinMetadata } from "@/lib/format-text";

import { useEpisodeActions } from "./use-episode-actions";

interface CheckboxProps {
  isAired: boolean;
  isMarked: boolean;
}

function Checkbox({ isAired, isMarked }: CheckboxProps): ReactNode {
  if (isMarked) {
    return (
      <View className="size-6 items-center justify-center rounded-full bg-accent">
        <Icon name="check" size={18} color="on-accent" />
      </View>
    );
  }
  return (
    <View
      className={clsx("size-6 rounded-full border border-muted", !isAired && "border-dashed")}
    />
  );
}

function formatAirDate({ airDate }: Episode, isAired: boolean): string {
  if (airDate === null) return isAired ? "Date unknown" : "Not yet aired";
  return isAired ? formatDate(airDate) : `Airs ${formatDate(airDate)}`;
}

interface EpisodeCheckRowProps extends CheckboxProps {
  show: TitleSnapshot;
  episode: Episode;
  /** The last row of a season closes its card. */
  isLast: boolean;
}

export const EpisodeCheckRow = memo(function EpisodeCheckRow({
  show,
  episode,
  isAired,
  isMarked,
  isLast,
}: EpisodeCheckRowProps): ReactNode {
  const { checkEpisode, uncheckEpisode } = useEpisodeActions(show);
  const { name, runtimeMinutes } = episode;
  const airDateText = formatAirDate(episode, isAired);

  return (
    <View
      className={clsx(
        "mx-4 overflow-hidden border-x border-border bg-card",
        isLast && "rounded-b-xl border-b",
      )}
    >
      <Separator />
      <Pressable
        role="checkbox"
        aria-checked={isMarked}
        aria-label={joinLabel(
          `${formatSeasonName(episode.season)} episode ${episode.episode}`,
          name,
          airDateText,
          runtimeMinutes && formatCount(runtimeMinutes, "minute"),
        )}
        onPress={() => (isMarked ? uncheckEpisode(episode) : checkEpisode(episode))}
        className="min-h-14 flex-row items-center gap-2.5 px-3.5 py-2 active:bg-separator"
      >
        <Text
          variant="metadata"
          color="muted"
          className={clsx("text-center", episode.episode < 100 ? "min-w-5" : "min-w-8.5")}
        >
          {episode.episode}
        </Text>
        <View className="flex-1">
          <Text
            variant="callout"
            color={isAired && !isMarked ? "foreground" : "muted"}
            numberOfLines={2}
          >
            {name}
          </Text>
          <Text variant="metadata" color={isAired ? "muted" : "watchlist"}>
            {joinMetadata(airDateText, runtimeMinutes && formatRuntime(runtimeMinutes))}
          </Text>
        </View>
        <Checkbox isAired={isAired} isMarked={isMarked} />
      </Pressable>
    </View>
  );
});
