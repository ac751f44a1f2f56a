import type { CalendarDate } from "@/core/dates/calendar-date";
import { formatEpisodeCode } from "@/core/episodes/episode";
import type { ShowProgress } from "@/core/episodes/show-progress";
import { formatRelativeDate } from "@/lib/format-date";
import { joinMetadata } from "@/lib/format-text";

interface ProgressHeadline {
  label: string;
  title: string;
  /** `label` and `title` condensed to one line. */
  summary: string;
}

/** Describes what comes next: an episode to watch, an air date, an announced season or nothing. */
export function getProgressHeadline(progress: ShowProgress, today: CalendarDate): ProgressHeadline {
  const { nextEpisode, announcedSeason, hasEnded, totalAired } = progress;
  if (nextEpisode) {
    const code = formatEpisodeCode(nextEpisode);
    return {
      label: joinMetadata("Next up", code),
      title: nextEpisode.name,
      summary: joinMetadata(`Next: ${code}`, nextEpisode.name),
    };
  }
  if (totalAired === null) {
    return { label: "Next up", title: "Not known yet", summary: "Some episodes haven’t loaded" };
  }
  const [upcomingEpisode] = progress.upcomingEpisodes;
  if (upcomingEpisode) {
    const code = formatEpisodeCode(upcomingEpisode);
    return {
      label: joinMetadata("Coming up", code),
      title: upcomingEpisode.name,
      summary: `Next episode: ${formatRelativeDate(upcomingEpisode.airDate, today)}`,
    };
  }
  if (hasEnded) {
    return { label: "The end", title: "That’s every episode", summary: "This show has ended" };
  }
  if (announcedSeason !== null) {
    const title = `Season ${announcedSeason}`;
    return { label: "Announced", title, summary: `${title} has no air date yet` };
  }
  return { label: "Up to date", title: "That’s all for now", summary: "No new episodes announced" };
}
