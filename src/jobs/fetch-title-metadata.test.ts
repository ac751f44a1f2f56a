import { createCatalogStandIn } from "#dev/catalog/catalog-stand-in";
import { createStubCatalog } from "#tests/support/stub-catalog";
import { TestDevice } from "#tests/support/test-device";
import { ARRIVAL, createItem, DARK } from "#tests/support/title-fixtures";
import { DAY_MS } from "@/core/dates/durations";
import { listEpisodes } from "@/core/episodes/episode-list";
import { saveTitleMetadata } from "@/store/metadata/save-title-metadata";

import { fetchItemMetadata, fetchShowMetadata } from "./fetch-title-metadata";

const ONE_PIECE_ID = 37854;

function getAppendedResources(request: Request | undefined): string[] {
  return new URL(request?.url ?? "").searchParams.get("append_to_response")?.split(",") ?? [];
}

/** `failingResource` makes every request that appends it fail with HTTP 500. */
function createFixture(failingResource = "") {
  const device = new TestDevice();
  const standIn = createCatalogStandIn({ getCurrentTime: () => device.now });
  const { client, requests } = createStubCatalog((request) =>
    failingResource && getAppendedResources(request).includes(failingResource)
      ? new Response(null, { status: 500 })
      : standIn.app.fetch(request),
  );
  return { device, store: device.store, standIn, client, requests };
}

describe("fetchShowMetadata", () => {
  test("loads a show and all of its episodes in one request", async () => {
    const { store, client, requests } = createFixture();
    const { episodeList } = await fetchShowMetadata(store, client, DARK.tmdbId);
    expect(episodeList.seasons.map(({ episodes }) => episodes?.length)).toEqual([10, 8, 8]);
    expect(requests).toHaveLength(1);
  });

  test("loads the seasons that exceed TMDB's append limit in a second request", async () => {
    const { store, client, requests } = createFixture();
    const { episodeList } = await fetchShowMetadata(store, client, ONE_PIECE_ID);
    expect(listEpisodes(episodeList)).toHaveLength(1155);
    expect(requests).toHaveLength(2);
  });

  test("reports the seasons of a failed second request as missing", async () => {
    const { store, client } = createFixture("season/22");
    const { episodeList } = await fetchShowMetadata(store, client, ONE_PIECE_ID);
    const missingSeasons = episodeList.seasons.filter(({ episodes }) => episodes === null);
    expect(missingSeasons.map(({ season }) => season)).toEqual([19, 20, 21, 22]);
  });

  test("does not request finished seasons again", async () => {
    const { store, client, requests } = createFixture();
    saveTitleMetadata(store, [await fetchShowMetadata(store, client, DARK.tmdbId)]);
    await fetchShowMetadata(store, client, DARK.tmdbId);
    expect(getAppendedResources(requests[1]).slice(0, 3)).toEqual([
      "watch/providers",
      "season/3",
      "season/4",
    ]);
  });

  test("requests every season again in the next quarter", async () => {
    const { device, store, client, requests } = createFixture();
    saveTitleMetadata(store, [await fetchShowMetadata(store, client, ONE_PIECE_ID)]);
    device.now += 92 * DAY_MS;
    await fetchShowMetadata(store, client, ONE_PIECE_ID);
    expect(requests.slice(2).flatMap(getAppendedResources)).toEqual(
      expect.arrayContaining(["season/1", "season/18", "season/19", "season/22"]),
    );
  });

  test("adds a new season to the stored ones with one request", async () => {
    const { store, standIn, client, requests } = createFixture();
    saveTitleMetadata(store, [await fetchShowMetadata(store, client, DARK.tmdbId)]);
    standIn.addAiredSeason(DARK.tmdbId);
    const { episodeList } = await fetchShowMetadata(store, client, DARK.tmdbId);
    expect(episodeList.seasons.map(({ episodes }) => episodes?.length)).toEqual([10, 8, 8, 8]);
    expect(requests).toHaveLength(2);
  });
});

describe("fetchItemMetadata", () => {
  test("includes the offers of a Watchlist movie", async () => {
    const { store, client } = createFixture();
    const { metadata } = await fetchItemMetadata(
      store,
      client,
      createItem(ARRIVAL.tmdbId, { list: "watchlist" }),
    );
    expect(metadata).toMatchObject({ runtimeMinutes: 116, streaming: { region: "US" } });
  });

  test("omits the offers of a Watched movie", async () => {
    const { store, client } = createFixture();
    const { metadata } = await fetchItemMetadata(store, client, createItem(ARRIVAL.tmdbId));
    expect(metadata).toMatchObject({ runtimeMinutes: 116, streaming: null });
  });

  test("returns empty metadata for a title that TMDB has deleted", async () => {
    const { store, client } = createFixture();
    const { metadata } = await fetchItemMetadata(store, client, createItem(404_404_404));
    expect(metadata).toMatchObject({ runtimeMinutes: null, genreIds: [] });
  });
});
