import { formatEpisodeCode } from "@/core/episodes/episode";
import type { ChecklistEntry, SeasonChecklist } from "@/core/episodes/episode-checklist";

/** A season's card is several rows, so that a season of any length is virtualized. */
export type TrackerRow =
  | { type: "season"; key: string; season: SeasonChecklist; isExpanded: boolean }
  | { type: "episode"; key: string; entry: ChecklistEntry; isLast: boolean };

export function getTrackerRows(
  seasons: SeasonChecklist[],
  expandedSeasons: readonly number[],
): TrackerRow[] {
  return seasons.flatMap((season): TrackerRow[] => {
    const entries = expandedSeasons.includes(season.season) ? (season.entries ?? []) : [];
    return [
      { type: "season", key: `season-${season.season}`, season, isExpanded: entries.length > 0 },
      ...entries.map((entry, index): TrackerRow => ({
        type: "episode",
        key: formatEpisodeCode(entry.episode),
        entry,
        isLast: index === entries.length - 1,
      })),
    ];
  });
}
