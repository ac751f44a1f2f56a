import { range, sumBy } from "es-toolkit";

import { findGeneratedTitle, generateMovie, generateShow } from "./generated-titles";
import { listRegularEpisodes } from "./titles";

test("finds a generated title again by its id", () => {
  expect(findGeneratedTitle("tv", 9_000_042)).toEqual(generateShow(42));
});

test("gives 4,700 movies distinct names", () => {
  const names = new Set(range(4700).map((index) => generateMovie(index).name));

  expect(names.size).toBe(4700);
});

test("gives the first show 1,000 episodes", () => {
  expect(listRegularEpisodes(generateShow(0))).toHaveLength(1000);
});

test("gives the first 300 shows enough episodes for 50,000 marks", () => {
  const episodeCount = sumBy(
    range(300),
    (index) => listRegularEpisodes(generateShow(index)).length,
  );

  expect(episodeCount).toBeGreaterThan(50_000);
});
