import type { Page } from "@playwright/test";

import type { Conditions } from "../../dev/server/stand-in-app";
import { removeFromLibrary } from "../app-actions";

/** One screen in one state. */
interface Scenario {
  name: string;
  path: string;
  conditions?: Partial<Conditions>;
  isOffline?: boolean;
  searchText?: string;
  prepare?: (page: Page) => Promise<void>;
}

/** Screens that request the catalog, and so have loading, offline and error states. */
const CATALOG_SCREENS = {
  home: "/",
  movie: "/title/movie/329865",
  show: "/title/tv/95396",
  credits: "/credits/movie/329865",
  episodes: "/episodes/95396",
  person: "/person/9273",
  collection: "/collection/263",
  services: "/services",
};

/** Screens that show the library, and so have an empty state. */
const LIBRARY_SCREENS = {
  home: "/",
  library: "/library",
  upcoming: "/upcoming",
  "for-you": "/for-you",
  tonight: "/tonight",
  history: "/history",
  statistics: "/statistics",
};

const OTHER_SCREENS = {
  search: "/search",
  settings: "/settings",
  region: "/region",
  "default-sort": "/default-sort",
  "auto-complete": "/auto-complete",
  "not-interested": "/not-interested",
  import: "/import",
  privacy: "/privacy",
  "delete-library": "/delete-library",
  "not-found": "/unknown",
};

const CATALOG_STATES: Record<string, Partial<Scenario>> = {
  loading: { conditions: { catalogFault: "never" } },
  offline: { isOffline: true },
  error: {
    conditions: { catalogFault: "server-error" },
    prepare: (page) =>
      page
        .getByRole("button", { name: /Try again|Retry/ })
        .first()
        .waitFor(),
  },
};

function createScenarios(
  stateName: string,
  pathsByScreen: Record<string, string>,
  { query = "", ...state }: Partial<Scenario> & { query?: string } = {},
): Scenario[] {
  return Object.entries(pathsByScreen).map(([screenName, path]) => ({
    name: `${screenName}-${stateName}`,
    path: path + query,
    ...state,
  }));
}

export const SCENARIOS: Scenario[] = [
  ...createScenarios(
    "content",
    { ...CATALOG_SCREENS, ...LIBRARY_SCREENS, ...OTHER_SCREENS },
    { query: "?library=sample" },
  ),
  ...createScenarios("empty", LIBRARY_SCREENS),
  ...Object.entries(CATALOG_STATES).flatMap(([stateName, state]) => [
    ...createScenarios(stateName, CATALOG_SCREENS, state),
    { name: `search-${stateName}`, path: "/search", searchText: "arrival", ...state },
  ]),
  { name: "search-results", path: "/search?library=sample", searchText: "the" },
  { name: "search-no-matches", path: "/search", searchText: "unknown title ".repeat(30) },
  {
    name: "library-undo",
    path: "/library?library=sample",
    prepare: (page) => removeFromLibrary(page, "Arrival"),
  },
  { name: "library-large", path: "/library?library=large" },
  { name: "library-signed-out", path: "/library", conditions: { cloudCondition: "signedOut" } },
  { name: "settings-signed-out", path: "/settings", conditions: { cloudCondition: "signedOut" } },
  {
    name: "settings-quota-full",
    path: "/settings?library=sample",
    conditions: { cloudCondition: "quotaFull" },
  },
  { name: "movie-long-text", path: "/title/movie/935" },
  { name: "movie-no-backdrop", path: "/title/movie/14337" },
  { name: "collection-long-text", path: "/collection/10" },
];
