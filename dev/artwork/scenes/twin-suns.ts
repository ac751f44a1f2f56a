import { drawClouds, drawSky, drawStars, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { applyTransform, drawEllipse, drawPath } from "../drawing/shapes";
import { drawGround, drawOutcrop, drawRidge } from "../drawing/terrain";

const HOMESTEAD =
  "M-60 0A60 56 0 0 1 50-30H78Q90-30 90-16V0ZM136 0V-40H140V-84H136V-96H143L145-150 147-96H154V-84H150V-40H154V0Z";

/** A figure watching two suns set over a salt flat. */
export function drawTwinSunsScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  return [
    drawSky(canvas, 0.9, 0.15),
    drawStars(canvas, 280),
    drawSun(canvas, { x: random.getNumber(-50, 0), y: 290, radius: 68 }),
    drawEllipse({ x: random.getNumber(100, 140), y: 400, radius: 46 }, getColor(-0.05)),
    drawClouds(canvas, 340, 470, 0.35),
    drawRidge(canvas, { y: 545, amplitude: 36, tone: 0.42 }),
    drawGround(canvas, 555, 0.6),
    applyTransform({ x: 80, y: 590 }, drawPath(HOMESTEAD, getColor(0.88))),
    drawOutcrop(canvas, [-120, 620], 90),
    drawFigure(canvas, "cloak", { x: -120, y: 622, scale: 1.55 }),
  ];
}
