import { getLocales } from "expo-localization";

import type { Services } from "@/lib/services";
import { createAppStore } from "@/store/app-store";

import { createPreparedLibrary, libraryNameSchema } from "../libraries/prepared-libraries";
import { writeLibrary } from "../libraries/write-library";

/** False for a reload and for a history traversal. */
function isNewNavigation(): boolean {
  const [entry] = performance.getEntriesByType("navigation");
  return entry instanceof PerformanceNavigationTiming && entry.type === "navigate";
}

/** Adds the library that `?library=` names. A reload adds nothing, so that changes to it persist. */
export function writeRequestedLibrary({ openStorage, getCurrentTime }: Services): void {
  const searchParams = new URLSearchParams(location.search);
  const libraryName = libraryNameSchema.nullable().parse(searchParams.get("library"));
  if (libraryName === null || !isNewNavigation()) return;

  const store = createAppStore({
    openStorage,
    getCurrentTime,
    deviceRegion: getLocales()[0].regionCode,
  });
  writeLibrary(store, createPreparedLibrary(libraryName, getCurrentTime));
}
