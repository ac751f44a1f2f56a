import sharp from "sharp";

import { createArtworkApp } from "./artwork-app";

async function fetchImage(sizeAndPath: string): Promise<Buffer> {
  const response = await createArtworkApp().request(`/t/p/${sizeAndPath}`);
  return Buffer.from(await response.arrayBuffer());
}

test.each([
  ["w342/poster-movie-329865.jpg", 342, 513],
  ["w1280/backdrop-tv-95396.jpg", 1280, 720],
  ["w300/still-tv-95396-2-4.jpg", 300, 169],
  ["h632/profile-9273.jpg", 421, 632],
  ["w154/logo-8.jpg", 154, 154],
])("serves %s at %i by %i pixels", async (sizeAndPath, width, height) => {
  const metadata = await sharp(await fetchImage(sizeAndPath)).metadata();

  expect(metadata).toMatchObject({ format: "jpeg", width, height });
});

test.each([
  ["w342", 342, 513],
  ["w1280", 1280, 720],
  ["w45", 45, 45],
])("infers the shape of an unknown path from size %s", async (size, width, height) => {
  const metadata = await sharp(await fetchImage(`${size}/x2FJsf1ElAgr63Y3.jpg`)).metadata();

  expect(metadata).toMatchObject({ width, height });
});

test("draws the same image for a path after a restart", async () => {
  const firstImage = await fetchImage("w154/x2FJsf1ElAgr63Y3.jpg");
  const secondImage = await fetchImage("w154/x2FJsf1ElAgr63Y3.jpg");

  expect(secondImage.equals(firstImage)).toBe(true);
});

test("draws a different still for the next episode", async () => {
  const firstStill = await fetchImage("w92/still-tv-95396-1-1.jpg");
  const secondStill = await fetchImage("w92/still-tv-95396-1-2.jpg");

  expect(secondStill.equals(firstStill)).toBe(false);
});

test("lets any origin load and cache an image", async () => {
  const { headers } = await createArtworkApp().request("/t/p/w45/logo-8.jpg");

  expect(headers.get("Access-Control-Allow-Origin")).toBe("*");
  expect(headers.get("Cache-Control")).toBe("public, max-age=86400");
});

test("rejects a size that TMDB does not offer", async () => {
  const response = await createArtworkApp().request("/t/p/w9999/logo-8.jpg");

  expect(response.status).toBe(400);
});
