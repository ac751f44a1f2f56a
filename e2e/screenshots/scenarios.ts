import { pressButton, removeFromLibrary } from "../app-actions";
import { IMPORT_SCENARIOS } from "./import-scenarios";
import type { Scenario } from "./scenario";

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
    prepare: (page) => page.getByRole("button", { name: "Try again" }).first().waitFor(),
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
  { name: "movie-no-artwork", path: "/title/movie/8900001" },
  { name: "movie-saved-offline", path: "/title/movie/329865?library=sample", isOffline: true },
  { name: "home-library-offline", path: "/?library=sample", isOffline: true },
  { name: "for-you-offline", path: "/for-you?library=sample", isOffline: true },
  {
    name: "for-you-loading",
    path: "/for-you?library=sample",
    conditions: { catalogFault: "never" },
  },
  { name: "episodes-caught-up", path: "/episodes/95480?library=sample" },
  { name: "episodes-long-show", path: "/episodes/37854?library=sample" },
  {
    name: "episodes-prompt",
    path: "/episodes/95396",
    prepare: (page) => page.getByRole("checkbox").nth(2).click(),
  },
  {
    name: "library-sort",
    path: "/library?library=sample",
    prepare: (page) => pressButton(page, /^Sort by/),
  },
  {
    name: "watch-date-content",
    path: "/history?library=sample",
    prepare: (page) => pressButton(page, /^Change date/),
  },
  ...IMPORT_SCENARIOS,
];
