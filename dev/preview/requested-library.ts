import { getLocales } from "expo-localization";

import type { Services } from "@/lib/services";
import { createAppStore } from "@/store/app-store";

import { createPreparedLibrary, libraryNameSchema } from "../libraries/prepared-libraries";
import { writeLibrary } from "../libraries/write-library";

/** Adds the library that `?library=` names, and removes the parameter so that a reload does not. */
export function writeRequestedLibrary({ openStorage, getCurrentTime }: Services): void {
  const url = new URL(location.href);
  const libraryName = libraryNameSchema.nullable().parse(url.searchParams.get("library"));
  if (libraryName === null) return;

  const store = createAppStore({
    openStorage,
    getCurrentTime,
    deviceRegion: getLocales()[0].regionCode,
  });
  writeLibrary(store, createPreparedLibrary(libraryName, getCurrentTime));
  url.searchParams.delete("library");
  history.replaceState(null, "", url);
}
