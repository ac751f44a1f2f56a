import { atom } from "jotai/vanilla";

import { getMovieReleases, getShowReleases, sortReleases } from "@/core/episodes/upcoming";
import { todayAtom } from "@/store/environment";
import { libraryItemsAtom } from "@/store/library-atoms";
import { titleMetadataLookupAtom } from "@/store/metadata/title-metadata-atoms";

import { libraryShowsAtom } from "./show-progress-atoms";

// A separate atom, so that marking an episode does not scan the movies.
const movieReleasesAtom = atom((get) =>
  getMovieReleases(
    [...get(libraryItemsAtom).values()],
    get(titleMetadataLookupAtom),
    get(todayAtom),
  ),
);

export const upcomingReleasesAtom = atom((get) =>
  sortReleases([
    ...getShowReleases(get(libraryShowsAtom), get(todayAtom)),
    ...get(movieReleasesAtom),
  ]),
);
