import { drawClouds, drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { drawOutcrop, drawRidgeLayers } from "../drawing/terrain";

/** A traveller on a summit, above mountain ranges at sunrise. */
export function drawRidgesScene(canvas: Canvas): Markup {
  const { random } = canvas;
  const sunX = random.getNumber(-90, 90);
  return [
    drawSky(canvas),
    drawSun(canvas, { x: sunX, y: 360, radius: random.getNumber(55, 95) }),
    drawClouds(canvas, 170, 360),
    drawRidgeLayers(canvas, 5, { y: 460, amplitude: 130, tone: 0.3 }),
    drawOutcrop(canvas, [-sunX, 620], 60),
    drawFigure(canvas, "cloak", { x: -sunX, y: 622, scale: 0.95 }),
  ];
}
