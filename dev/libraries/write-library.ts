import { type Timestamp, toCalendarDate, toLocalNoon } from "@/core/dates/calendar-date";
import { DAY_MS } from "@/core/dates/durations";
import type { LibraryList } from "@/core/library/library-item";
import type { Settings } from "@/core/library/settings";
import type { RecordChange } from "@/core/records/record";
import {
  createItemChange,
  createMarkChange,
  createRatingChange,
} from "@/core/records/record-changes";
import type { AppStore } from "@/store/app-store";
import { environmentAtom } from "@/store/environment";
import { updateSettings } from "@/store/library-actions";
import { settingsAtom } from "@/store/library-atoms";
import { saveTitleMetadata } from "@/store/metadata/save-title-metadata";
import { writeRecords } from "@/store/records/write-records";

import { hasAired, listRegularEpisodes, type Show, type Title } from "../catalog/titles";
import { toMetadataUpdate, toTitleSummary } from "./title-metadata";

/** Describes one title of a prepared library. */
export interface LibraryEntry {
  title: Title;
  /** Defaults to "watched". */
  list?: LibraryList;
  /** When the title was added, and when the movie or the last marked episode was watched. */
  daysAgo?: number;
  userRating?: number;
  /** Marks up to this many aired episodes, from the first, one per day. */
  markCount?: number;
  isStopped?: boolean;
}

export interface Library {
  entries: LibraryEntry[];
  settings?: Partial<Settings>;
}

function createMarkChanges(
  show: Show,
  markCount: number,
  lastWatchedAt: Timestamp,
): RecordChange[] {
  const lastWatchDate = toCalendarDate(lastWatchedAt);
  const episodes = listRegularEpisodes(show)
    .filter((episode) => hasAired(episode, lastWatchDate))
    .slice(0, markCount);

  return episodes.map((episode, index) => {
    const dailyWatchTime = lastWatchedAt - (episodes.length - 1 - index) * DAY_MS;
    const airTime = Math.min(toLocalNoon(episode.airDate ?? lastWatchDate), lastWatchedAt);
    return createMarkChange({
      tmdbId: show.id,
      season: episode.seasonNumber,
      episode: episode.number,
      episodeId: episode.id,
      watchedAt: Math.max(dailyWatchTime, airTime),
    });
  });
}

function createEntryChanges(entry: LibraryEntry, now: Timestamp): RecordChange[] {
  const {
    title,
    list = "watched",
    daysAgo = 0,
    userRating,
    markCount = 0,
    isStopped = false,
  } = entry;
  const summary = toTitleSummary(title);
  const changedAt = now - Math.round(daysAgo * DAY_MS);
  const isWatchedMovie = title.mediaType === "movie" && list === "watched";
  return [
    createItemChange({
      ...summary,
      list,
      dateAdded: changedAt,
      listChangedAt: changedAt,
      watchedAt: isWatchedMovie ? changedAt : null,
      isStopped,
    }),
    ...(userRating === undefined ? [] : [createRatingChange(summary, userRating)]),
    ...(title.mediaType === "tv" ? createMarkChanges(title, markCount, changedAt) : []),
  ];
}

/** Adds `library` through the app's write path, with each title's metadata already fetched. */
export function writeLibrary(store: AppStore, { entries, settings = {} }: Library): void {
  const now = store.get(environmentAtom).getCurrentTime();
  updateSettings(store, settings);
  writeRecords(
    store,
    entries.flatMap((entry) => createEntryChanges(entry, now)),
  );
  const { region } = store.get(settingsAtom);
  saveTitleMetadata(
    store,
    entries.map(({ title }) => toMetadataUpdate(title, region, now)),
  );
}
