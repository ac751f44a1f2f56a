import { useStore } from "jotai";

import { type Episode, formatEpisodeCode } from "@/core/episodes/episode";
import {
  getEarlierEpisodes,
  getMarkedEpisodes,
  getUnwatchedEpisodes,
  type SeasonChecklist,
} from "@/core/episodes/episode-checklist";
import type { TitleSnapshot } from "@/core/titles/title";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { formatSeasonName } from "@/lib/format-progress";
import { formatCount } from "@/lib/format-text";
import { useServices } from "@/lib/services";
import { markEpisode, markEpisodes, unmarkEpisodes } from "@/store/episodes/episode-actions";
import { checklistAtom } from "@/store/episodes/episode-tracker-atoms";
import { settingsAtom } from "@/store/library-atoms";

interface EpisodeActions {
  /** Marks `episode`, and the earlier ones as the auto-complete setting says. */
  checkEpisode: (episode: Episode) => void;
  uncheckEpisode: (episode: Episode) => void;
  /** Marks only `episode`. It offers Undo, because the button then moves on to another episode. */
  markNextEpisode: (episode: Episode) => void;
  markSeason: (season: SeasonChecklist) => void;
  unmarkSeason: (season: SeasonChecklist) => void;
}

export function useEpisodeActions(show: TitleSnapshot): EpisodeActions {
  const store = useStore();
  const { showAlert } = useServices();
  const writeLibrary = useLibraryWrite();

  function checkEpisode(episode: Episode): void {
    const { autoCompleteMode } = store.get(settingsAtom);
    const earlierEpisodes = getEarlierEpisodes(
      store.get(checklistAtom(show.tmdbId)) ?? [],
      episode,
    );

    function markSingleEpisode(): void {
      writeLibrary(() => markEpisode(store, show, episode));
    }

    function markWithEarlierEpisodes(): void {
      writeLibrary(
        () => markEpisode(store, show, episode, earlierEpisodes),
        `Marked ${formatCount(earlierEpisodes.length + 1, "episode")} watched`,
      );
    }

    if (earlierEpisodes.length === 0 || autoCompleteMode === "never") {
      markSingleEpisode();
    } else if (autoCompleteMode === "always") {
      markWithEarlierEpisodes();
    } else {
      showAlert(
        `Also mark the ${formatCount(earlierEpisodes.length, "earlier episode")}?`,
        "You can choose Always or Never in Settings.",
        [
          // Android makes the last button the confirming one. iOS moves Cancel to the end.
          { text: "Cancel", style: "cancel" },
          { text: "Mark earlier episodes", isPreferred: true, onPress: markWithEarlierEpisodes },
          { text: "Only this episode", onPress: markSingleEpisode },
        ],
      );
    }
  }

  function uncheckEpisode(episode: Episode): void {
    writeLibrary(() => unmarkEpisodes(store, show, [episode]));
  }

  function markNextEpisode(episode: Episode): void {
    writeLibrary(
      () => markEpisode(store, show, episode),
      `Marked ${formatEpisodeCode(episode)} watched`,
    );
  }

  function markSeason(season: SeasonChecklist): void {
    writeLibrary(
      () => markEpisodes(store, show, getUnwatchedEpisodes([season])),
      `Marked ${formatSeasonName(season.season)} watched`,
    );
  }

  function unmarkSeason(season: SeasonChecklist): void {
    writeLibrary(
      () => unmarkEpisodes(store, show, getMarkedEpisodes(season)),
      `Marked ${formatSeasonName(season.season)} unwatched`,
    );
  }

  return { checkEpisode, uncheckEpisode, markNextEpisode, markSeason, unmarkSeason };
}
