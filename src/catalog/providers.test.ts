import { createJsonCatalog, runQuery } from "#tests/support/stub-catalog";

import { getProvidersQueryOptions } from "./providers";

test("returns each provider of the region once, in that region's order", async () => {
  const { client } = createJsonCatalog({
    results: [
      { provider_id: 8, provider_name: "Netflix", display_priorities: { GB: 2, US: 0 } },
      { provider_id: 15, provider_name: "Hulu", display_priorities: { US: 1 } },
      { provider_id: 38, provider_name: "BBC iPlayer", display_priorities: { GB: 0 } },
    ],
  });
  const providers = await runQuery(getProvidersQueryOptions(client, "GB"));
  expect(providers.map(({ name }) => name)).toEqual(["BBC iPlayer", "Netflix"]);
});

test("the region is not sent", async () => {
  const { client, requests } = createJsonCatalog({ results: [] });
  await runQuery(getProvidersQueryOptions(client, "GB"));
  expect(requests.map(({ url }) => url)).toEqual([
    "https://catalog.test/3/watch/providers/movie",
    "https://catalog.test/3/watch/providers/tv",
  ]);
});
