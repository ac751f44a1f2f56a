import { QueryClient } from "@tanstack/react-query";

import { createJsonCatalog } from "#tests/support/stub-catalog";
import { TestDevice } from "#tests/support/test-device";

import { lookUpShow } from "./catalog-lookups";

/** The show lists one special and one regular episode, and its response holds `season` only. */
function lookUpShowWithSeason(season: number) {
  const { client } = createJsonCatalog({
    id: 1,
    name: "Dark",
    seasons: [0, 1].map((number) => ({ season_number: number, episode_count: 1 })),
    [`season/${season}`]: { episodes: [{ id: 7, season_number: season, episode_number: 1 }] },
  });
  const { store } = new TestDevice();
  const { signal } = new AbortController();
  return lookUpShow({ store, client, queryClient: new QueryClient(), signal }, 1);
}

test("a show whose specials are missing keeps its regular episodes", async () => {
  const show = await lookUpShowWithSeason(1);
  expect(show?.episodes).toEqual([{ season: 1, episode: 1, episodeId: 7 }]);
});

test("a show whose regular season is missing fails, so that it can be retried", async () => {
  await expect(lookUpShowWithSeason(0)).rejects.toMatchObject({ kind: "invalidResponse" });
});
