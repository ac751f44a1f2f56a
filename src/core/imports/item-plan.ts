import { getWatchDate } from "@/core/dates/watch-time";
import { formatEpisodeCode } from "@/core/episodes/episode";
import type { ItemFields, LibraryItem } from "@/core/library/library-item";
import type { MarkFields, RecordChange } from "@/core/records/record";
import {
  createItemChange,
  createMarkChange,
  createRatingChange,
} from "@/core/records/record-changes";

import type { ExportedItem, ExportedMark } from "./library-export";

/** What importing one title adds to the library. */
export interface ItemPlan {
  /** The item as it is after the import. */
  item: ItemFields;
  itemChange: "added" | "movedToWatched" | "dated" | null;
  newRating: number | null;
  newMarks: ExportedMark[];
}

/** Compares ids as well as numbers, because TMDB renumbers episodes. */
function getNewMarks(marks: ExportedMark[], existingMarks: readonly MarkFields[]): ExportedMark[] {
  if (existingMarks.length === 0) return marks;
  const codes = new Set(existingMarks.map(formatEpisodeCode));
  const ids = new Set(existingMarks.map((mark) => mark.episodeId));
  ids.delete(null);
  return marks.filter((mark) => !ids.has(mark.episodeId) && !codes.has(formatEpisodeCode(mark)));
}

function hasLaterViewing(imported: ItemFields, existing: ItemFields): boolean {
  if (imported.watchedAt === null || existing.watchedAt === null) return false;
  return getWatchDate(imported.watchedAt) > getWatchDate(existing.watchedAt);
}

/** An import only adds: it replaces no rating, date or mark, and moves nothing to the Watchlist. */
export function planItem(
  imported: ExportedItem,
  existing: LibraryItem | undefined,
  existingMarks: readonly MarkFields[],
): ItemPlan {
  if (!existing) {
    return {
      item: imported,
      itemChange: "added",
      newRating: imported.userRating,
      newMarks: imported.marks,
    };
  }

  const newRating = existing.userRating === null ? imported.userRating : null;
  const newMarks = getNewMarks(imported.marks, existingMarks);
  const watchedAt = existing.watchedAt ?? imported.watchedAt;

  // A title that the user has seen and put back on the Watchlist stays until it is seen again.
  const isKnownAsSeen = existing.watchedAt !== null || existingMarks.length > 0;
  const hasNewViewing =
    !isKnownAsSeen || newMarks.length > 0 || hasLaterViewing(imported, existing);
  if (existing.list === "watchlist" && imported.list === "watched" && hasNewViewing) {
    const { list, listChangedAt, isStopped } = imported;
    const item = { ...existing, list, listChangedAt, isStopped, watchedAt };
    return { item, itemChange: "movedToWatched", newRating, newMarks };
  }
  const itemChange = watchedAt === existing.watchedAt ? null : "dated";
  return { item: { ...existing, watchedAt }, itemChange, newRating, newMarks };
}

export function hasChanges({ itemChange, newRating, newMarks }: ItemPlan): boolean {
  return itemChange !== null || newRating !== null || newMarks.length > 0;
}

export function getItemChanges({
  item,
  itemChange,
  newRating,
  newMarks,
}: ItemPlan): RecordChange[] {
  const changes = newMarks.map((mark) => createMarkChange({ ...mark, tmdbId: item.tmdbId }));
  if (newRating !== null) changes.push(createRatingChange(item, newRating));
  // The item is last, so that an interrupted write shows no title without its rating and marks.
  if (itemChange !== null) changes.push(createItemChange(item));
  return changes;
}
