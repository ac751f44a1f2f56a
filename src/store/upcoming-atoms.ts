import { atom } from "jotai/vanilla";

import { getMovieReleases, getShowReleases, sortReleases } from "@/core/episodes/upcoming";

import { todayAtom } from "./environment";
import { libraryItemsAtom } from "./library-atoms";
import { libraryShowsAtom } from "./show-progress-atoms";
import { titleMetadataLookupAtom } from "./title-metadata-atoms";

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
