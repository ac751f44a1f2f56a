import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Icon } from "@/components/ui/icon";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { isSpecial } from "@/core/episodes/episode";
import type { SeasonChecklist } from "@/core/episodes/episode-checklist";
import type { TitleSnapshot } from "@/core/titles/title";
import { describeWatchedCount, formatSeasonName } from "@/lib/format-progress";
import { joinLabel } from "@/lib/format-text";

import { useEpisodeActions } from "./use-episode-actions";

interface SeasonActionProps {
  show: TitleSnapshot;
  season: SeasonChecklist;
}

function SeasonAction({ show, season }: SeasonActionProps): ReactNode {
  const { markSeason, unmarkSeason } = useEpisodeActions(show);
  const isWatched = season.watchedCount === season.airedCount;
  return (
    <DoubleTapGuard actionKey={isWatched}>
      <Pressable
        role="button"
        onPress={() => (isWatched ? unmarkSeason(season) : markSeason(season))}
        className="min-h-11 flex-row items-center gap-2 self-start px-3.5 active:opacity-60"
      >
        <Icon name={isWatched ? "remove_done" : "done_all"} size={18} color="accent" />
        <Text variant="callout" color="accent" className="shrink">
          {isWatched ? "Mark season unwatched" : "Mark season watched"}
        </Text>
      </Pressable>
    </DoubleTapGuard>
  );
}

/** Returns the text that replaces the progress of a season that adds nothing to the total. */
function getSeasonNote(season: SeasonChecklist): string | null {
  if (isSpecial(season)) return "Not counted";
  return season.airedCount === 0 ? "Announced" : null;
}

interface SeasonRowProps extends SeasonActionProps {
  isExpanded: boolean;
  onToggle: () => void;
}

/** The top of a season's card. While the season is expanded, its `EpisodeCheckRow`s continue the card. */
export function SeasonRow({ show, season, isExpanded, onToggle }: SeasonRowProps): ReactNode {
  const { watchedCount, airedCount } = season;
  const name = formatSeasonName(season.season);
  const note = getSeasonNote(season);
  const hasEpisodes = Boolean(season.entries?.length);

  return (
    <Card className={clsx("mx-4 mt-3", isExpanded && "rounded-b-none border-b-0")}>
      <Pressable
        role="button"
        aria-label={joinLabel(name, note ?? describeWatchedCount(watchedCount, airedCount))}
        aria-expanded={isExpanded}
        disabled={!hasEpisodes}
        onPress={onToggle}
        className="min-h-14 flex-row items-center gap-2 px-3.5 py-2 active:opacity-60"
      >
        <Text variant="row" className="flex-1">
          {name}
        </Text>
        {note === null ? (
          <>
            <ProgressBar value={watchedCount} total={airedCount} className="w-16" />
            <Text variant="metadata" color="muted" className="min-w-10 text-right">
              {watchedCount}/{airedCount}
            </Text>
          </>
        ) : (
          <Badge label={note} color={isSpecial(season) ? "muted" : "watchlist"} />
        )}
        {hasEpisodes && (
          <View className={clsx(isExpanded && "rotate-180")}>
            <Icon name="keyboard_arrow_down" color="muted" />
          </View>
        )}
      </Pressable>
      {isExpanded && note === null && <SeasonAction show={show} season={season} />}
    </Card>
  );
}
