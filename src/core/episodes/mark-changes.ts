import { type ActionTime, getAddedItem } from "@/core/library/library-changes";
import type { LibraryItem } from "@/core/library/library-item";
import type { EpisodeMark, RecordChange } from "@/core/records/record";
import {
  createItemChange,
  createMarkChange,
  createMarkTombstone,
} from "@/core/records/record-changes";
import type { TitleSnapshot } from "@/core/titles/title";

import { type Episode, formatEpisodeCode } from "./episode";
import type { EpisodeList } from "./episode-list";
import { isRenumbered, renumberMark, type ResolvedMark, resolveMarks } from "./marked-episodes";

/** A show's state before an action. */
export interface ShowState {
  show: TitleSnapshot;
  item: LibraryItem | undefined;
  episodeList: EpisodeList | null;
  marks: readonly EpisodeMark[];
}

export interface EpisodeSelection {
  /** The episode that the user checked, which is recorded as watched now. */
  checkedEpisode: Episode | null;
  /** Episodes marked in bulk, whose watch time is unknown. */
  bulkEpisodes: readonly Episode[];
}

/** Marking an episode puts the show in Watched, and resumes it if it was stopped. */
function getItemChanges({ show, item }: ShowState, time: ActionTime): RecordChange[] {
  if (item?.list === "watched" && !item.isStopped) return [];
  const fields = item?.list === "watched" ? item : getAddedItem(item, show, "watched", time);
  return [createItemChange({ ...fields, isStopped: false })];
}

/**
 * A mark's record id contains its episode's numbers. Marks of renumbered episodes therefore move to
 * their new numbers first, or a new mark could overwrite one of them.
 */
function getRenumberingChanges(resolvedMarks: ResolvedMark[]): RecordChange[] {
  const outdatedMarks = resolvedMarks.filter(isRenumbered);
  return [
    ...outdatedMarks.map(({ mark }) => createMarkTombstone(mark)),
    ...outdatedMarks.map(renumberMark).map(createMarkChange),
  ];
}

/** Returns the changes that mark `selection`, in write order. Marked episodes keep their marks. */
export function getMarkChanges(
  state: ShowState,
  { checkedEpisode, bulkEpisodes }: EpisodeSelection,
  time: ActionTime,
): RecordChange[] {
  const resolvedMarks = resolveMarks(state.episodeList, state.marks);
  const markedCodes = new Set(resolvedMarks.map(renumberMark).map(formatEpisodeCode));
  const episodes = checkedEpisode ? [...bulkEpisodes, checkedEpisode] : bulkEpisodes;
  const markChanges = episodes
    .filter((episode) => !markedCodes.has(formatEpisodeCode(episode)))
    .map((selected) => {
      const { season, episode, episodeId } = selected;
      const watchedAt = selected === checkedEpisode ? time.now : null;
      return createMarkChange({ tmdbId: state.show.tmdbId, season, episode, episodeId, watchedAt });
    });
  return [...getItemChanges(state, time), ...getRenumberingChanges(resolvedMarks), ...markChanges];
}

/** Returns the changes that unmark `episodes` and no others. */
export function getUnmarkChanges(state: ShowState, episodes: readonly Episode[]): RecordChange[] {
  const codes = new Set(episodes.map(formatEpisodeCode));
  return resolveMarks(state.episodeList, state.marks)
    .filter((resolvedMark) => codes.has(formatEpisodeCode(renumberMark(resolvedMark))))
    .map(({ mark }) => createMarkTombstone(mark));
}
