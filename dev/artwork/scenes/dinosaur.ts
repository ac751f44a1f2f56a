import { drawBirds, drawClouds, drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { applyTransform, drawPath } from "../drawing/shapes";
import { drawRidge, drawRidgeLayers } from "../drawing/terrain";
import { drawPineRow } from "../drawing/trees";

const SAUROPOD =
  "M-250-70Q-160-70-100-126C-50-170 10-166 50-180C96-200 84-300 112-346Q124-366 142-354L166-338Q164-326 136-330C118-290 146-190 92-110L88 0H64L56-78 42 0H20L20-76Q-10-70-34-78L-36 0H-60L-66-64-88 0H-110L-98-86Q-170-52-250-70Z";

/** Two sauropods on a ridge in front of the sun. */
export function drawDinosaurScene(canvas: Canvas): Markup {
  return [
    drawSky(canvas, 0.8, 0.15),
    drawSun(canvas, { x: 10, y: 380, radius: 200 }),
    drawClouds(canvas, 220, 460, 0.3),
    drawRidgeLayers(canvas, 4, { y: 550, amplitude: 110, tone: 0.4 }),
    applyTransform({ x: 470, y: 660, scale: 0.6 }, drawPath(SAUROPOD, canvas.getColor(0.85))),
    applyTransform({ x: 0, y: 640, scale: 1.08 }, drawPath(SAUROPOD, canvas.getColor(1))),
    drawRidge(canvas, { y: 630, amplitude: 16, tone: 1 }),
    drawPineRow(canvas, 710, 1.3, 1),
    drawBirds(canvas, [-150, 320]),
  ];
}
