import { getCatalogOverrides } from "./catalog-overrides";

test("empty variables select the stand-in", () => {
  expect(getCatalogOverrides({ TMDB_API_BASE_URL: "", TMDB_READ_ACCESS_TOKEN: "" })).toEqual({});
});

test("TMDB_API_BASE_URL replaces the catalog but not the images", () => {
  expect(getCatalogOverrides({ TMDB_API_BASE_URL: "http://localhost:8790/3" })).toEqual({
    baseUrl: "http://localhost:8790/3",
  });
});

test("TMDB_READ_ACCESS_TOKEN alone selects TMDB", () => {
  expect(getCatalogOverrides({ TMDB_READ_ACCESS_TOKEN: "token" })).toEqual({
    baseUrl: "https://api.themoviedb.org/3",
    imageBaseUrl: "https://image.tmdb.org/t/p",
    accessToken: "token",
  });
});

test("the token is not sent to another catalog", () => {
  const environment = {
    TMDB_API_BASE_URL: "http://localhost:8790/3",
    TMDB_READ_ACCESS_TOKEN: "token",
  };

  expect(getCatalogOverrides(environment)).toEqual({ baseUrl: "http://localhost:8790/3" });
});
