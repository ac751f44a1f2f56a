import { createRandom } from "../random";
import PALETTES from "./data/palettes.json";
import { drawGlow, drawSky } from "./drawing/atmosphere";
import { type Box, type Canvas, createSvg, type Markup } from "./drawing/canvas";
import { applyTransform, drawPath } from "./drawing/shapes";

// The head lies within the central square, which is what a circular avatar shows.
const VIEW_BOX: Box = { x: -300, y: 0, width: 600, height: 900 };

const HEAD =
  "M-10-140C50-140 88-110 94-58Q98-38 92-24L116 22Q118 32 98 38L102 56 94 63 99 71 90 84Q98 118 66 120L36 116Q24 150 44 230H-90Q-54 130-72 76C-140 20-140-140-10-140Z";
// The catalog has no gender data, so every hairstyle is unisex.
const HAIRSTYLES = [
  "M98-62C118-130 50-176-16-160C-130-160-150-50-122 20Q-116 56-130 78Q-90 90-60 62Q-20 30-6-24Q30-84 98-62Z",
  "M94-70C84-150 0-164-36-152C-140-130-144-20-110 40Q-100 74-76 82Q-30 30-14-20Q24-70 94-70Z",
  "M92-66Q128-100 98-130Q92-172 52-168Q24-198-12-180Q-56-192-78-160Q-128-156-128-112Q-164-84-140-46Q-156-4-124 18Q-120 62-78 64Q-30 30-14-20Q24-70 92-66Z",
  "M96-64C112-140 40-168-20-158C-150-146-138-20-126 40Q-122 76-138 96Q-80 116-46 70L-10-10Q20-80 96-64Z",
  "M98-76L100-112 90-116C60-200-100-204-134-70L-142-66-128-24Q-128 40-108 76Q-50 60-24-40Z",
];
const GLASSES = "M-8-36L92-42Q104-44 104-32L102-8Q96 0 90-8L88-33-8-30Z";
const CLOTHES = [
  "M-76 128L36 152 46 196C130 224 190 260 206 500H-236C-226 260-170 224-86 180Z",
  "M-82 146L34 214 42 178 76 210C160 240 196 280 210 500H-240C-230 260-190 230-108 196Z",
  "M-80 180Q-10 236 46 198C130 228 180 270 196 500H-226C-216 270-170 226-80 180Z",
];

function drawBust(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const hair = random.pickItem(HAIRSTYLES);
  const clothes = random.pickItem(CLOTHES);
  const glasses = random.getBoolean(0.2) ? drawPath(GLASSES, getColor(1)) : [];
  const pose = {
    x: 6,
    y: 425,
    scale: random.getNumber(1.05, 1.15),
    rotationDegrees: random.getNumber(-6, 3),
  };
  return [
    drawSky(canvas, 0.85, 0.66),
    drawGlow(
      canvas,
      { x: random.getNumber(60, 160), y: random.getNumber(320, 460), radius: 480 },
      0.95,
      0.05,
    ),
    // The offset copy shows as a rim light.
    applyTransform(
      { ...pose, x: pose.x + 5, y: pose.y - 2 },
      [HEAD, hair, clothes].map((pathData) => drawPath(pathData, getColor(-0.25))),
    ),
    applyTransform(pose, [
      drawPath(HEAD, getColor(0.92)),
      glasses,
      drawPath(hair, getColor(0.99)),
      drawPath(clothes, getColor(0.97)),
    ]),
  ];
}

/** Draws a backlit profile that depends only on `seed` and depicts no real person. */
export function drawPortrait(seed: string): string {
  const palette = createRandom(`palette:${seed}`).pickItem(Object.values(PALETTES));
  return createSvg({ palette, seed, viewBox: VIEW_BOX }, drawBust);
}
