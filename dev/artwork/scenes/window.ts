import { drawSky, drawSun } from "../drawing/atmosphere";
import { drawBuildingRow } from "../drawing/buildings";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import { createRadialGradient, createVerticalGradient } from "../drawing/gradients";
import { drawMirrored, drawPath, drawStroke } from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

/** A dark room with a tall window onto a city. */
export function drawWindowScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const opening = random.pickItem([
    "M-170 580H170V290A1 1 0 0 0-170 290Z",
    "M-200 580H200V160H-200Z",
    "M-110 580H110A235 235 0 1 0-110 580Z",
  ]);
  const figure = { x: random.pickItem([-30, 30]), y: 650, scale: 2.3 };
  return [
    drawSky(canvas, 0.6, 0),
    drawSun(canvas, { x: -figure.x * 1.5, y: 320, radius: 50 }),
    drawBuildingRow(canvas, { baseY: 590, maxHeight: 240, spacing: 34, tone: 0.26 }),
    drawBuildingRow(canvas, { baseY: 600, maxHeight: 150, spacing: 46, tone: 0.45 }),
    drawStroke("M-80 100V580M80 100V580M-240 270H240M-240 400H240", getColor(0.9), 5),
    drawPath(
      `M-800 0H800V900H-800Z${opening}`,
      createRadialGradient(canvas, [0.2, 0.76], [0.9, 1]),
    ),
    drawStroke(opening, getColor(0.97), 12),
    drawGround(canvas, 620, 0.9),
    drawPath(
      "M-170 620H170L380 860H-380Z",
      createVerticalGradient(canvas, [0, 0.25, 0.8], [1, 0.6, 0]),
    ),
    drawMirrored(drawPath("M77 620H83L186 860H170Z", getColor(0.97))),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, random.pickItem(["suit", "coat"] as const), figure),
  ];
}
