import { drawBirds, drawClouds, drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { applyTransform, drawPath } from "../drawing/shapes";
import { drawReflection, drawWater } from "../drawing/terrain";

const SAILBOAT = "M-40-8H44L30 4H-32ZM-2-12V-112Q-18-56-38-14ZM3-12V-98Q32-56 38-14Z";

/** A sailboat on calm water at sunset. */
export function drawSeaScene(canvas: Canvas): Markup {
  const { random } = canvas;
  const sun = {
    x: random.getNumber(-70, 70),
    y: random.getNumber(400, 470),
    radius: random.getNumber(75, 115),
  };
  return [
    drawSky(canvas, 0.8, 0),
    drawSun(canvas, sun),
    drawClouds(canvas, 150, 300),
    drawClouds(canvas, 340, 460, 0.35),
    drawWater(canvas, 505, 0.55),
    drawReflection(canvas, [sun.x, 505], sun.radius),
    applyTransform(
      { x: sun.x - Math.sign(sun.x) * 95, y: 550, scale: 1.15 },
      drawPath(SAILBOAT, canvas.getColor(1)),
    ),
    drawBirds(canvas, [random.getNumber(-200, 60), 290]),
  ];
}
