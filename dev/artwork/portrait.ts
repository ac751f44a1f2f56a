import PALETTES from "./data/palettes.json";
import { drawGlow, drawSky } from "./drawing/atmosphere";
import { type Box, type Canvas, createSvg, type Markup } from "./drawing/canvas";
import { createRandom } from "./drawing/random";
import { applyTransform, drawPath } from "./drawing/shapes";

// The head lies within the central square, which is what a circular avatar shows.
const VIEW_BOX: Box = { x: -300, y: 0, width: 600, height: 900 };

const HEAD =
  "M-10-140C50-140 88-110 94-58Q98-38 92-24L116 22Q118 32 98 38L102 56 94 63 99 71 90 84Q98 118 66 120L36 116Q24 150 44 210H-84Q-54 130-72 76C-140 20-140-140-10-140Z";
const HAIRSTYLES = [
  "M88-84C120-130 70-172 0-160C-120-166-156-50-82 62L-30-20 0 0 20-70Z",
  "M86-86C70-150 0-154-30-148C-136-130-140-20-80 54L-30-24 0-8 24-76Z",
  "M92-76Q124-104 96-130Q92-168 52-166Q24-194-12-176Q-54-188-74-158Q-120-154-120-112Q-152-84-130-48Q-144-8-112 12Q-110 48-78 56L-20-20 20-66Z",
  "M96-64C112-140 40-168-20-158C-150-146-138-20-126 40Q-122 76-138 96Q-80 116-46 70L-10-10Q20-80 96-64Z",
  "M86-80L112-128 80-126 84-160 44-150 26-176-8-158C-140-160-148-30-80 60L-30-20 0-4 24-70Z",
];
const CLOTHES = [
  "M-76 128L36 152 46 196C130 224 190 260 206 500H-236C-226 260-170 224-86 180Z",
  "M-82 146L34 214 42 178 76 210C160 240 196 280 210 500H-240C-230 260-190 230-108 196Z",
  "M-80 180Q-10 236 46 198C130 228 180 270 196 500H-226C-216 270-170 226-80 180Z",
];

function drawBust(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const hair = random.pickItem(HAIRSTYLES);
  const clothes = random.pickItem(CLOTHES);
  const pose = {
    x: 6,
    y: 425,
    scale: random.getNumber(1.05, 1.15),
    rotationDegrees: random.getNumber(-6, 3),
  };
  return [
    drawSky(canvas, 0.7, 0.5),
    drawGlow(
      canvas,
      { x: random.getNumber(60, 160), y: random.getNumber(320, 460), radius: 440 },
      0.95,
      0.05,
    ),
    // The offset copy shows as a rim light.
    applyTransform(
      { ...pose, x: pose.x + 5, y: pose.y - 2 },
      [HEAD, hair, clothes].map((pathData) => drawPath(pathData, getColor(-0.25))),
    ),
    applyTransform(pose, [
      drawPath(HEAD, getColor(0.87)),
      drawPath(hair, getColor(0.96)),
      drawPath(clothes, getColor(0.94)),
    ]),
  ];
}

/** Draws a backlit profile that depends only on `seed` and depicts no real person. */
export function drawPortrait(seed: string): string {
  const palette = createRandom(`palette:${seed}`).pickItem(Object.values(PALETTES));
  return createSvg({ palette, seed, viewBox: VIEW_BOX }, drawBust);
}
