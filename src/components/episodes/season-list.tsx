import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useState } from "react";

import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { ScreenList } from "@/components/ui/screen-list";
import type { SeasonChecklist } from "@/core/episodes/episode-checklist";
import { getCurrentSeason } from "@/core/episodes/show-progress";
import type { TitleSnapshot } from "@/core/titles/title";
import { formatSeasonName } from "@/lib/format-progress";
import { visibleProgressAtom } from "@/store/episodes/episode-tracker-atoms";

import { EpisodeCheckRow } from "./episode-check-row";
import { NextUpCard } from "./next-up-card";
import { SeasonRow } from "./season-row";
import { getTrackerRows, type TrackerRow } from "./tracker-rows";
import { useExpandedSeasons } from "./use-expanded-seasons";

/** More seasons before the current one would push it off the screen, so they start hidden. */
const MAX_VISIBLE_EARLIER_SEASONS = 3;

interface SeasonListProps {
  show: TitleSnapshot;
  seasons: SeasonChecklist[];
  isRefreshing: boolean;
  onRetry: () => void;
}

export function SeasonList({ show, seasons, isRefreshing, onRetry }: SeasonListProps): ReactNode {
  const currentSeason = getCurrentSeason(useAtomValue(visibleProgressAtom(show.tmdbId)));
  const { expandedSeasons, toggleSeason } = useExpandedSeasons(currentSeason);
  const earlierSeasonCount = seasons.findIndex(({ season }) => season === currentSeason);
  const [hiddenSeasonCount, setHiddenSeasonCount] = useState(
    earlierSeasonCount > MAX_VISIBLE_EARLIER_SEASONS ? earlierSeasonCount : 0,
  );

  function renderRow(row: TrackerRow): ReactElement {
    if (row.type === "episode") {
      return <EpisodeCheckRow show={show} isLast={row.isLast} {...row.entry} />;
    }
    const { season, isExpanded } = row;
    if (season.entries === null) {
      const name = formatSeasonName(season.season);
      const retryAction = {
        label: "Try again",
        accessibilityLabel: `Try ${name} again`,
        onPress: onRetry,
      };
      return (
        <Notice
          icon="error"
          title={name}
          message={isRefreshing ? "Loading…" : "Couldn’t be loaded"}
          action={isRefreshing ? undefined : retryAction}
          className="mt-3"
        />
      );
    }
    return (
      <SeasonRow
        show={show}
        season={season}
        isExpanded={isExpanded}
        onToggle={() => toggleSeason(season.season)}
      />
    );
  }

  return (
    <ScreenList
      data={getTrackerRows(seasons.slice(hiddenSeasonCount), expandedSeasons)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <>
          <NextUpCard show={show} />
          {hiddenSeasonCount > 0 && (
            <Button
              variant="plain"
              icon="unfold_more"
              label={`Show ${hiddenSeasonCount} earlier seasons`}
              onPress={() => setHiddenSeasonCount(0)}
              className="mt-2 -mb-1"
            />
          )}
        </>
      }
    />
  );
}
