import { getDefaultSettings } from "./default-settings";

test.each([
  ["GB", "GB"],
  ["419", "US"],
  [null, "US"],
])("device region %s gives the default region %s", (deviceRegion, expectedRegion) => {
  expect(getDefaultSettings(deviceRegion).region).toBe(expectedRegion);
});
