import { drawClouds, drawFog, drawGlow, drawSky } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { createHorizontalGradient, createVerticalGradient } from "../drawing/gradients";
import { drawPath } from "../drawing/shapes";
import { drawRidgeLayers } from "../drawing/terrain";

/** A vessel hovering over ridges in fog. */
export function drawShellScene(canvas: Canvas): Markup {
  return [
    drawSky(canvas, 0.65, 0),
    drawGlow(canvas, { x: 70, y: 340, radius: 460 }, 0.9, -0.2),
    drawClouds(canvas, 200, 420, 0),
    drawPath(
      "M6 130C62 130 88 230 86 310S48 462-4 462-84 390-82 300-48 130 6 130Z",
      createHorizontalGradient(canvas, [0, 1], [0.6, 0.92], [0.92, 0.68], [1, 0.45]),
    ),
    drawPath(
      "M6 130C-48 130-80 210-82 300S-56 462-4 462C36 400 44 210 6 130Z",
      createVerticalGradient(canvas, [0, 0.8, 0.5], [1, 1, 0.7]),
    ),
    drawRidgeLayers(canvas, 5, { y: 520, amplitude: 75, tone: 0.32, roughness: 0.09 }),
    drawFog(canvas, 530, -0.1, 0.4),
    drawFigure(canvas, "coat", { x: 0, y: 627, scale: 0.42 }),
  ];
}
