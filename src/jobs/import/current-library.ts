import type { CurrentLibrary } from "@/core/imports/import-plan";
import type { AppStore } from "@/store/app-store";
import {
  dismissalsAtom,
  episodeMarksAtom,
  libraryItemsAtom,
  settingsAtom,
} from "@/store/library-atoms";

export function getCurrentLibrary(store: AppStore): CurrentLibrary {
  return {
    items: store.get(libraryItemsAtom),
    dismissals: store.get(dismissalsAtom),
    settings: store.get(settingsAtom),
    getMarks: ({ mediaType, tmdbId }) =>
      mediaType === "tv" ? store.get(episodeMarksAtom(tmdbId)) : [],
  };
}
