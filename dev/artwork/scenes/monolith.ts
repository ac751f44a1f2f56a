import { drawSky, drawStars, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { createVerticalGradient } from "../drawing/gradients";
import { drawPath, drawStroke } from "../drawing/shapes";
import { drawGround, drawRidge } from "../drawing/terrain";

/** A slab eclipsing the sun on a rocky plain. */
export function drawMonolithScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  return [
    drawSky(canvas, 1, 0.1),
    drawStars(canvas, 320),
    drawPath("M-30 112A31 31 0 0 0 30 112A36 36 0 0 1-30 112Z", getColor(-0.2)),
    drawSun(canvas, { x: 0, y: 250, radius: 48 }),
    drawRidge(canvas, { y: 550, amplitude: 90, tone: 0.42 }),
    drawRidge(canvas, { y: 580, amplitude: 50, tone: 0.6 }),
    drawGround(canvas, 585, 0.42),
    drawPath("M-68 615H68L190 900H-190Z", getColor(1), 0.75),
    drawPath("M-60 250H60L68 615H-68Z", createVerticalGradient(canvas, [0, 0.88], [0.5, 1])),
    drawStroke("M-60 250H60L68 615", createVerticalGradient(canvas, [0, -0.3], [1, 0.4, 0]), 1.6),
    drawFigure(canvas, "suit", { x: random.pickItem([-140, 140]), y: 630, scale: 0.7 }),
    drawRidge(canvas, { y: 770, amplitude: 110, tone: 1 }),
  ];
}
