import { toLocalNoon } from "@/core/dates/calendar-date";
import type { Season } from "@/core/episodes/episode-list";
import type { TitleRef } from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";
import { saveTitleMetadata } from "@/store/metadata/save-title-metadata";

import { createEpisodeList, TODAY } from "./episode-fixtures";
import { TestDevice } from "./test-device";
import { createMetadata } from "./title-fixtures";

export function saveSeasons(store: AppStore, show: TitleRef, ...seasons: Season[]): void {
  saveTitleMetadata(store, [
    { title: show, metadata: createMetadata(), episodeList: createEpisodeList(...seasons) },
  ]);
}

/** Returns a device with an empty library whose date is `TODAY` and which has stored `seasons`. */
export function createShowDevice(show: TitleRef, ...seasons: Season[]): TestDevice {
  const device = new TestDevice();
  device.now = toLocalNoon(TODAY);
  saveSeasons(device.store, show, ...seasons);
  device.restart();
  return device;
}
