import { drawClouds, drawSky, drawStars, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawCouple } from "../drawing/figures";
import {
  applyTransform,
  drawMirrored,
  drawPath,
  drawSeries,
  type Transform,
} from "../drawing/shapes";
import { drawReflection, drawWater } from "../drawing/terrain";

function drawPalm({ random, getColor }: Canvas, transform: Transform, tone: number): Markup {
  const color = getColor(tone);
  const fronds = drawSeries(6, (progress) =>
    applyTransform(
      { x: 0, y: 0, scale: random.getNumber(0.8, 1.1), rotationDegrees: progress * 115 - 65 },
      drawPath("M0 0Q44-30 80 16L62 4 62 12 46-1 44 8 30-3 26 5Z", color),
    ),
  );
  return applyTransform(transform, [
    drawPath("M-7 20Q14-180-3-380H3Q22-180 7 20Z", color),
    applyTransform({ x: 0, y: -380 }, drawMirrored(fronds)),
  ]);
}

/** A couple on a beach between palms. */
export function drawPalmsScene(canvas: Canvas): Markup {
  const { random } = canvas;
  return [
    drawSky(canvas, 0.8, 0),
    drawStars(canvas, 240),
    drawSun(canvas, { x: 0, y: 480, radius: random.getNumber(110, 140) }),
    drawClouds(canvas, 300, 480, 0.3),
    drawWater(canvas, 555, 0.35),
    drawReflection(canvas, [0, 555], 120),
    [-680, -520, -400, -230, -160, 190, 270, 470, 650].map((x) =>
      drawPalm(
        canvas,
        {
          x,
          y: 660,
          scale: random.getNumber(0.75, 1.25),
          rotationDegrees: random.getNumber(-8, 8),
        },
        0.95,
      ),
    ),
    drawPath("M-800 680Q0 590 800 680V900H-800Z", canvas.getColor(1)),
    drawCouple(canvas, { x: 0, y: 637, scale: 1.5 }),
  ];
}
