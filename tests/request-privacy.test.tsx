import { uniq } from "es-toolkit";

import { createTmdbConfig } from "@/catalog/catalog-config";
import { SECOND_MS } from "@/core/dates/durations";

import { createCatalogStandIn } from "../dev/catalog/catalog-stand-in";
import { advanceTime } from "./support/clock";
import {
  chooseMenuAction,
  goBack,
  navigateTo,
  selectTab,
  typeInSearchBar,
} from "./support/interactions";
import { renderApp } from "./support/render-app";

const CATALOG_SCREEN_PATHS = [
  "/for-you",
  "/tonight",
  "/services",
  "/title/movie/329865",
  "/title/tv/95396",
  "/episodes/95396",
  "/person/9273",
  "/collection/10",
];

/** Opens every screen that uses the catalog and lets the background jobs run. */
async function recordCatalogRequests(): Promise<Request[]> {
  const { app } = createCatalogStandIn({ getCurrentTime: () => Date.now() });
  const fetch = jest.fn(async (request: Request) => app.fetch(request));
  await renderApp({
    library: [{ name: "Arrival", userRating: 9 }],
    settings: { region: "GB", providerIds: [8] },
    services: {
      catalog: { ...createTmdbConfig("test-token"), baseUrl: "http://localhost/3", fetch },
    },
  });
  await selectTab("Search");
  await typeInSearchBar("dark");
  await chooseMenuAction("Add Dark", "Watchlist");
  await chooseMenuAction("Add The Dark Knight", "Watchlist");
  await advanceTime(3 * SECOND_MS);
  for (const path of CATALOG_SCREEN_PATHS) {
    await navigateTo(path);
    await goBack();
  }
  return fetch.mock.calls.map(([request]) => request);
}

/** Replaces the id in the path and the list of season numbers with placeholders. */
function getUrlPattern(request: Request): string {
  const { pathname, search } = new URL(request.url);
  const path = pathname.slice("/3".length).replace(/\d+/, "{id}");
  return path + decodeURIComponent(search).replace(/season\/\d+(,season\/\d+)*/, "{seasons}");
}

test("request URLs carry only search terms, ids, page numbers and fixed parameters", async () => {
  const requests = await recordCatalogRequests();
  expect(uniq(requests.map(getUrlPattern)).sort()).toEqual([
    "/collection/{id}",
    "/movie/{id}/recommendations",
    "/movie/{id}?append_to_response=credits,videos,recommendations,watch/providers",
    "/movie/{id}?append_to_response=watch/providers",
    "/person/{id}?append_to_response=combined_credits",
    "/search/multi?query=dark&page=1",
    "/trending/all/week",
    "/tv/{id}/recommendations",
    "/tv/{id}?append_to_response=aggregate_credits,videos,recommendations,watch/providers",
    "/tv/{id}?append_to_response=watch/providers,{seasons}",
    "/watch/providers/movie",
    "/watch/providers/tv",
  ]);
});

test("every request is a GET whose only header is the app's token", async () => {
  const requests = await recordCatalogRequests();
  expect(
    uniq(requests.map(({ method, headers }) => [method, ...headers].flat().join(" "))),
  ).toEqual(["GET authorization Bearer test-token"]);
});
