import { createJsonCatalog, runQuery } from "#tests/support/stub-catalog";

import { getCollectionQueryOptions } from "./collections";

test("a collection's titles are in release order, with undated titles last", async () => {
  const parts = [
    { id: 3, title: "Announced", release_date: "" },
    { id: 2, title: "Aliens", release_date: "1986-07-18" },
    { id: 1, title: "Alien", release_date: "1979-05-25" },
  ];
  const { client } = createJsonCatalog({ id: 9, name: "Alien Collection", parts });
  const { titles } = await runQuery(getCollectionQueryOptions(client, 9));
  expect(titles.map(({ title }) => title)).toEqual(["Alien", "Aliens", "Announced"]);
});
