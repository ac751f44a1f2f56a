import { getRegionName, searchRegions, sortRegions } from "./region";

test("a region without a known name is shown as its code", () => {
  expect(getRegionName("ZZ")).toBe("ZZ");
});

test("the selected region comes first, and the others follow by name", () => {
  expect(sortRegions(["CH", "DE", "GB", "US"], "US").map(getRegionName)).toEqual([
    "United States",
    "Germany",
    "Switzerland",
    "United Kingdom",
  ]);
});

test("the selected region is listed even if the catalog lacks it", () => {
  expect(sortRegions(["DE"], "CN")).toEqual(["CN", "DE"]);
});

test.each([
  ["king", "GB"],
  ["gb", "GB"],
  ["UK", "GB"],
  ["turkiye", "TR"],
])("the query %s finds %s", (query, expectedRegion) => {
  expect(searchRegions(["DE", "GB", "TR"], query)).toEqual([expectedRegion]);
});
