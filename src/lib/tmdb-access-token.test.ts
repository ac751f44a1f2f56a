import { getTmdbAccessToken } from "./tmdb-access-token";

test("returns the token without surrounding whitespace", () => {
  expect(getTmdbAccessToken({ tmdbReadAccessToken: " abc.def\n" })).toBe("abc.def");
});

test.each([
  ["the configuration is absent", undefined],
  ["the token is missing", {}],
  ["the token is empty", { tmdbReadAccessToken: "" }],
  ["the token is only whitespace", { tmdbReadAccessToken: "  " }],
])("names the variable and the fix when %s", (_description, extra) => {
  expect(() => getTmdbAccessToken(extra)).toThrow(
    /TMDB_READ_ACCESS_TOKEN.*Copy \.env\.example to \.env/,
  );
});
