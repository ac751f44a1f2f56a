import type { ItemFields } from "@/core/library/library-item";
import type { Settings } from "@/core/library/settings";
import { type TitleRef, toTitleSnapshot } from "@/core/titles/title";

import type { DeletableRecordRef, Dismissal, MarkFields, MarkRef, RecordChange } from "./record";

export const LIBRARY_RESET_CHANGE: RecordChange = { recordType: "libraryReset", deleted: false };

export function createTombstone(ref: DeletableRecordRef): RecordChange {
  switch (ref.recordType) {
    case "episodeMark":
      return createMarkTombstone(ref);
    case "setting":
      return { recordType: "setting", name: ref.name, deleted: true };
    default:
      return createTitleTombstone(ref.recordType, ref);
  }
}

export function createTitleTombstone(
  recordType: "item" | "rating" | "dismissal",
  { mediaType, tmdbId }: TitleRef,
): RecordChange {
  return { recordType, mediaType, tmdbId, deleted: true };
}

export function createMarkTombstone({ tmdbId, season, episode }: MarkRef): RecordChange {
  return { recordType: "episodeMark", tmdbId, season, episode, deleted: true };
}

export function createItemChange(fields: ItemFields): RecordChange {
  const { list, dateAdded, listChangedAt, watchedAt, isStopped } = fields;
  return {
    ...toTitleSnapshot(fields),
    recordType: "item",
    deleted: false,
    list,
    dateAdded,
    listChangedAt,
    watchedAt,
    isStopped,
  };
}

/** A null `userRating` clears the rating. */
export function createRatingChange(ref: TitleRef, userRating: number | null): RecordChange {
  if (userRating === null) return createTitleTombstone("rating", ref);
  const { mediaType, tmdbId } = ref;
  return { recordType: "rating", deleted: false, mediaType, tmdbId, userRating };
}

export function createMarkChange(fields: MarkFields): RecordChange {
  const { tmdbId, season, episode, episodeId, watchedAt } = fields;
  return {
    recordType: "episodeMark",
    deleted: false,
    tmdbId,
    season,
    episode,
    episodeId,
    watchedAt,
  };
}

export function createDismissalChange(dismissal: Dismissal): RecordChange {
  const { dismissedAt } = dismissal;
  return { ...toTitleSnapshot(dismissal), recordType: "dismissal", deleted: false, dismissedAt };
}

export function createSettingChange<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): RecordChange {
  return { recordType: "setting", deleted: false, name, value };
}
