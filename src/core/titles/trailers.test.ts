import { getVideoUrl, selectTrailers, type Video } from "./trailers";

function createVideo(name: string, type: string, isOfficial: boolean): Video {
  return { name, type, isOfficial, site: "YouTube", key: name };
}

test("official videos come first, and trailers before teasers", () => {
  const trailers = selectTrailers([
    createVideo("Fan trailer", "Trailer", false),
    createVideo("Official teaser", "Teaser", true),
    createVideo("Official trailer", "Trailer", true),
  ]);
  expect(trailers.map(({ name }) => name)).toEqual([
    "Official trailer",
    "Official teaser",
    "Fan trailer",
  ]);
});

test("a featurette is not a trailer", () => {
  expect(selectTrailers([createVideo("Making of", "Featurette", true)])).toEqual([]);
});

test.each([
  ["YouTube", "a&b", "https://www.youtube.com/watch?v=a%26b"],
  ["Vimeo", "123", "https://vimeo.com/123"],
] as const)("a %s video with key %s opens %s", (site, key, expectedUrl) => {
  expect(getVideoUrl({ ...createVideo("Trailer", "Trailer", true), site, key })).toBe(expectedUrl);
});
