import { createTitle } from "#tests/support/title-fixtures";

import { listGenres } from "./title-filter";

describe("listGenres", () => {
  test("orders genres by their number of titles", () => {
    const titles = [createTitle(1, { genreIds: [18, 878] }), createTitle(2, { genreIds: [878] })];
    expect(listGenres(titles).map(({ name }) => name)).toEqual(["Science Fiction", "Drama"]);
  });

  test("skips an unknown genre id", () => {
    expect(listGenres([createTitle(1, { genreIds: [123_456] })])).toEqual([]);
  });
});
