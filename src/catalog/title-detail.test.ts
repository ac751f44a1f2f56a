import { createJsonCatalog, runQuery } from "#tests/support/stub-catalog";

import { getTitleDetailQueryOptions } from "./title-detail";

const OFFER_LINK = "https://www.themoviedb.org/movie/1/watch";

function parseMovie(fields: object) {
  const { client } = createJsonCatalog({ id: 1, title: "Arrival", ...fields });
  return runQuery(getTitleDetailQueryOptions(client, { mediaType: "movie", tmdbId: 1 }));
}

function parseShow(fields: object) {
  const { client } = createJsonCatalog({ id: 1, name: "Dark", ...fields });
  return runQuery(getTitleDetailQueryOptions(client, { mediaType: "tv", tmdbId: 1 }));
}

async function parseOffers(offers: object) {
  const detail = await parseMovie({ "watch/providers": { results: { GB: offers } } });
  return detail.offersByRegion.GB;
}

test("a show is requested with the credits of all its seasons", async () => {
  const { client, requests } = createJsonCatalog({ id: 1, name: "Dark" });
  await runQuery(getTitleDetailQueryOptions(client, { mediaType: "tv", tmdbId: 1 }));
  expect(requests.map(({ url }) => decodeURIComponent(url))).toEqual([
    "https://catalog.test/3/tv/1?append_to_response=aggregate_credits,videos,recommendations,watch/providers",
  ]);
});

test("empty text and a runtime of 0 become null", async () => {
  expect(await parseMovie({ tagline: "", overview: " ", runtime: 0 })).toMatchObject({
    tagline: null,
    overview: null,
    runtimeMinutes: null,
  });
});

test("a person's characters are joined in billing order", async () => {
  const cast = [
    { id: 5, name: "Ann Lee", character: "Narrator", order: 9 },
    { id: 5, name: "Ann Lee", character: "Self", order: 0 },
  ];
  const { credits } = await parseMovie({ credits: { cast, crew: [] } });
  expect(credits).toMatchObject([{ name: "Ann Lee", roles: ["Self", "Narrator"] }]);
});

test("a show's creator is merged with their other jobs", async () => {
  const { credits } = await parseShow({
    created_by: [{ id: 5, name: "Ann Lee" }],
    aggregate_credits: { cast: [], crew: [{ id: 5, name: "Ann Lee", jobs: [{ job: "Writer" }] }] },
  });
  expect(credits).toMatchObject([{ name: "Ann Lee", roles: ["Creator", "Writer"] }]);
});

test("the season count excludes specials and empty announced seasons", async () => {
  const seasons = [
    { season_number: 0, episode_count: 3 },
    { season_number: 1, episode_count: 8 },
    { season_number: 2, episode_count: 0 },
  ];
  expect((await parseShow({ seasons })).seasonCount).toBe(1);
});

test("subscription, free and ad-supported offers form Stream without duplicates", async () => {
  const netflix = { provider_id: 8, provider_name: "Netflix" };
  const itvx = { provider_id: 41, provider_name: "ITVX" };
  const tubi = { provider_id: 73, provider_name: "Tubi" };
  const offers = await parseOffers({
    link: OFFER_LINK,
    flatrate: [netflix],
    free: [itvx],
    ads: [itvx, tubi],
  });
  expect(offers?.stream.map(({ name }) => name)).toEqual(["Netflix", "ITVX", "Tubi"]);
});

test("offers without an HTTPS link are dropped", async () => {
  const rent = [{ provider_id: 2, provider_name: "Apple TV" }];
  expect(await parseOffers({ link: "tel:555", rent })).toBeNull();
});
