import { maxBy, pick } from "es-toolkit";

import type { CalendarDate, Timestamp } from "@/core/dates/calendar-date";
import { getWatchTimestamp } from "@/core/dates/watch-time";
import type { EpisodeMark } from "@/core/records/record";

import { compareEpisodes, type Episode, type EpisodeRef, isSpecial } from "./episode";
import {
  type EpisodeList,
  getAiredEpisodes,
  getRegularSeasons,
  getUpcomingEpisodes,
} from "./episode-list";
import { createMarkedPredicate, renumberMark, resolveMarks } from "./marked-episodes";
import type { ShowProgress, ShowStatus } from "./show-progress";

const EMPTY_EPISODE_LIST: EpisodeList = { hasEnded: false, seasons: [] };
const BEFORE_FIRST_EPISODE: EpisodeRef = { season: 0, episode: 0 };

function getActivityTime(mark: EpisodeMark): Timestamp {
  return mark.watchedAt === null ? mark.modifiedAt : getWatchTimestamp(mark.watchedAt);
}

function findHighestMark(marks: EpisodeMark[]): EpisodeMark | null {
  return marks.reduce<EpisodeMark | null>(
    (highest, mark) => (highest && compareEpisodes(highest, mark) > 0 ? highest : mark),
    null,
  );
}

/**
 * Returns the first unmarked episode after the highest mark, or else the earliest gap. Returns null
 * if the answer could lie in one of `missingSeasons`.
 */
function findNextEpisode(
  unmarkedEpisodes: Episode[],
  highestMark: EpisodeRef,
  missingSeasons: number[],
): Episode | null {
  const following = unmarkedEpisodes.find((episode) => compareEpisodes(episode, highestMark) > 0);
  if (!following) return missingSeasons.length > 0 ? null : (unmarkedEpisodes[0] ?? null);

  const hasSkippedSeason = missingSeasons.some(
    (season) => season >= highestMark.season && season < following.season,
  );
  return hasSkippedSeason ? null : following;
}

function getShowStatus(hasMarks: boolean, isCaughtUp: boolean): ShowStatus {
  if (!hasMarks) return "none";
  return isCaughtUp ? "caughtUp" : "watching";
}

/** Derives a show's progress on `today`. `episodeList` is null until it has loaded. */
export function computeShowProgress(
  episodeList: EpisodeList | null,
  marks: readonly EpisodeMark[],
  today: CalendarDate,
): ShowProgress {
  const list = episodeList ?? EMPTY_EPISODE_LIST;
  const seasons = getRegularSeasons(list);
  const missingSeasons = seasons.filter(({ episodes }) => !episodes).map(({ season }) => season);
  const isTotalKnown = episodeList !== null && missingSeasons.length === 0;

  const resolvedMarks = resolveMarks(list, marks);
  const isMarked = createMarkedPredicate(resolvedMarks);
  const regularMarks = resolvedMarks.map(renumberMark).filter((mark) => !isSpecial(mark));
  const highestMark = findHighestMark(regularMarks);
  const latestMark = maxBy(regularMarks, getActivityTime);

  const airedEpisodes = getAiredEpisodes(list, today);
  const unmarkedEpisodes = airedEpisodes.filter((episode) => !isMarked(episode));
  const upcomingEpisodes = getUpcomingEpisodes(list, today);
  const lastAiredSeason = airedEpisodes.at(-1)?.season ?? 0;

  return {
    status: getShowStatus(regularMarks.length > 0, isTotalKnown && unmarkedEpisodes.length === 0),
    watchedCount: isTotalKnown
      ? airedEpisodes.length - unmarkedEpisodes.length
      : regularMarks.length,
    totalAired: isTotalKnown ? airedEpisodes.length : null,
    nextEpisode: findNextEpisode(
      unmarkedEpisodes,
      highestMark ?? BEFORE_FIRST_EPISODE,
      missingSeasons,
    ),
    nextAirDate: upcomingEpisodes.find(({ airDate }) => airDate > today)?.airDate ?? null,
    upcomingEpisodes: upcomingEpisodes.filter((episode) => !isMarked(episode)),
    announcedSeason: seasons.find(({ season }) => season > lastAiredSeason)?.season ?? null,
    hasEnded: list.hasEnded,
    knownSeasonCount: seasons.length,
    lastActivityAt: latestMark ? getActivityTime(latestMark) : null,
    lastWatchedEpisode: highestMark && pick(highestMark, ["season", "episode", "watchedAt"]),
  };
}
