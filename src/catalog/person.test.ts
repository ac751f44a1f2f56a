import { createJsonCatalog, runQuery } from "#tests/support/stub-catalog";

import { getPersonQueryOptions } from "./person";

test("a filmography joins the character and the job of one title", async () => {
  const movieRow = { media_type: "movie", id: 1, title: "Arrival" };
  const { client } = createJsonCatalog({
    id: 5,
    name: "Ann Lee",
    combined_credits: {
      cast: [{ ...movieRow, character: "Self" }],
      crew: [{ ...movieRow, job: "Writer" }],
    },
  });
  const { filmography } = await runQuery(getPersonQueryOptions(client, 5));
  expect(filmography).toMatchObject([{ title: "Arrival", roles: ["Self", "Writer"] }]);
});
