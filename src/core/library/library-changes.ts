import { isEqual } from "es-toolkit";

import type { Timestamp } from "@/core/dates/calendar-date";
import type { RecordChange } from "@/core/records/record";
import {
  createItemChange,
  createRatingChange,
  createSettingChange,
} from "@/core/records/record-changes";
import { type TitleSnapshot, toTitleSnapshot } from "@/core/titles/title";

import type { ItemFields, LibraryItem, LibraryList } from "./library-item";
import { type Settings, settingsSchema } from "./settings";

export interface ActionTime {
  /** The device's clock. */
  now: Timestamp;
  /** Greater than that of every earlier action, even if the clock was set back. */
  monotonicNow: Timestamp;
}

/** Returns the item after adding `snapshot` to `list`. An `existingItem` moves to the top of it. */
export function getAddedItem(
  existingItem: ItemFields | undefined,
  snapshot: TitleSnapshot,
  list: LibraryList,
  { now, monotonicNow }: ActionTime,
): ItemFields {
  const isNewlyWatchedMovie =
    snapshot.mediaType === "movie" && list === "watched" && existingItem?.list !== "watched";
  return {
    ...toTitleSnapshot(snapshot),
    list,
    dateAdded: existingItem?.dateAdded ?? now,
    listChangedAt: monotonicNow,
    watchedAt: existingItem?.watchedAt ?? (isNewlyWatchedMovie ? now : null),
    isStopped: existingItem?.isStopped ?? false,
  };
}

/** Rating a title outside the library adds it to Watched. A null `userRating` clears the rating. */
export function getRatingChanges(
  existingItem: LibraryItem | undefined,
  snapshot: TitleSnapshot,
  userRating: number | null,
  time: ActionTime,
): RecordChange[] {
  if (userRating === (existingItem?.userRating ?? null)) return [];
  const ratingChange = createRatingChange(snapshot, userRating);
  if (existingItem) return [ratingChange];
  return [createItemChange(getAddedItem(undefined, snapshot, "watched", time)), ratingChange];
}

/** Omits unchanged settings, so that a default never overwrites another device's choice. */
export function getSettingChanges(settings: Settings, update: Partial<Settings>): RecordChange[] {
  return settingsSchema.keyof().options.flatMap((name) => {
    const value = update[name];
    if (value === undefined || isEqual(value, settings[name])) return [];
    return [createSettingChange(name, value)];
  });
}
