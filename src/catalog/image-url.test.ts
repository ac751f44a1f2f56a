import { getImageUrl } from "./image-url";

test.each([
  ["poster", 132, "https://images.test/w154/a.jpg"],
  ["poster", 372, "https://images.test/w342/a.jpg"],
  ["backdrop", 660, "https://images.test/w780/a.jpg"],
  ["backdrop", 4000, "https://images.test/w1280/a.jpg"],
  ["profile", 360, "https://images.test/h632/a.jpg"],
] as const)("a %s shown %d pixels wide uses %s", (kind, widthPixels, expectedUrl) => {
  expect(getImageUrl("https://images.test", { kind, path: "/a.jpg", widthPixels })).toBe(
    expectedUrl,
  );
});
