import { createJsonCatalog } from "#tests/support/stub-catalog";

import { fetchExternalIdMatches } from "./external-ids";

const NO_MATCHES = { movie_results: [], tv_results: [], tv_episode_results: [] };

test("the request names the id and its source", async () => {
  const { client, requests } = createJsonCatalog(NO_MATCHES);
  await fetchExternalIdMatches(client, { source: "tvdb", id: "81189" });
  expect(requests[0]?.url).toBe("https://catalog.test/3/find/81189?external_source=tvdb_id");
});

test("an episode match identifies its show", async () => {
  const { client } = createJsonCatalog({
    ...NO_MATCHES,
    tv_episode_results: [{ id: 70, show_id: 7, season_number: 2, episode_number: 4 }],
  });
  const { episodes } = await fetchExternalIdMatches(client, { source: "imdb", id: "tt1" });
  expect(episodes).toMatchObject([{ showId: 7, episodeId: 70, season: 2, episode: 4 }]);
});
