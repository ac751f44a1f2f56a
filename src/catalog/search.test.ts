import { InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";

import { createJsonCatalog } from "#tests/support/stub-catalog";
import { getSearchResultKey } from "@/core/titles/search-result";

import { fetchSearchPage, getSearchQueryOptions } from "./search";

const MOVIE_ROW = { media_type: "movie", id: 1, title: "Arrival" };

async function parseRows(...results: unknown[]) {
  const { client } = createJsonCatalog({ page: 1, total_pages: 1, results });
  return (await fetchSearchPage(client, "query", 1)).results;
}

test("maps a show row to a title", async () => {
  const results = await parseRows({
    media_type: "tv",
    id: 2,
    name: "Money Heist",
    original_name: "La casa de papel",
    first_air_date: "2017-05-02",
    poster_path: "/poster.jpg",
    backdrop_path: "/backdrop.jpg",
    genre_ids: [80],
    popularity: 40,
    vote_average: 8.2,
    vote_count: 900,
  });
  expect(results).toEqual([
    {
      mediaType: "tv",
      tmdbId: 2,
      title: "Money Heist",
      originalTitle: "La casa de papel",
      releaseDate: "2017-05-02",
      releaseYear: 2017,
      posterPath: "/poster.jpg",
      backdropPath: "/backdrop.jpg",
      genreIds: [80],
      popularity: 40,
      voteAverage: 8.2,
      voteCount: 900,
    },
  ]);
});

test("an empty release date gives no year", async () => {
  expect(await parseRows({ ...MOVIE_ROW, release_date: "" })).toMatchObject([
    { releaseDate: null, releaseYear: null },
  ]);
});

test("a title without votes has no rating", async () => {
  expect(await parseRows({ ...MOVIE_ROW, vote_average: 0, vote_count: 0 })).toMatchObject([
    { voteAverage: null },
  ]);
});

test.each([
  ["a row without an id", { media_type: "movie", title: "Deleted" }],
  ["a null row", null],
  ["an unknown media type", { media_type: "collection", id: 2, name: "Alien" }],
  ["an adult title", { ...MOVIE_ROW, id: 2, adult: true }],
])("drops %s and keeps the other rows", async (_description, row) => {
  expect((await parseRows(row, MOVIE_ROW)).map(getSearchResultKey)).toEqual(["movie-1"]);
});

test("keeps a person who is flagged adult", async () => {
  const results = await parseRows({ media_type: "person", id: 3, name: "Ann Lee", adult: true });
  expect(results).toMatchObject([{ personId: 3, name: "Ann Lee" }]);
});

test("sends only the encoded search term and the page", async () => {
  const { client, requests } = createJsonCatalog({ page: 2, total_pages: 2, results: [] });
  await fetchSearchPage(client, "law & order #1", 2);
  expect(requests[0]?.url).toBe(
    "https://catalog.test/3/search/multi?query=law%20%26%20order%20%231&page=2",
  );
});

test.each([
  [1, 2, 2],
  [2, 2, null],
  [500, 900, null],
])("page %d of %d has next page %s", async (page, pageCount, expectedPage) => {
  const { client } = createJsonCatalog({ page, total_pages: pageCount, results: [] });
  expect((await fetchSearchPage(client, "query", page)).nextPage).toBe(expectedPage);
});

test("a result on two pages appears once", async () => {
  const { client, requests } = createJsonCatalog({ page: 1, total_pages: 2, results: [MOVIE_ROW] });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const observer = new InfiniteQueryObserver(queryClient, getSearchQueryOptions(client, "query"));

  await observer.refetch();
  const { data } = await observer.fetchNextPage();

  expect(requests).toHaveLength(2);
  expect(data?.map(getSearchResultKey)).toEqual(["movie-1"]);
});
