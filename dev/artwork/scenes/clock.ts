import { range } from "es-toolkit";

import { drawBackground, drawGlow } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import { createRadialGradient } from "../drawing/gradients";
import { applyTransform, drawEllipse, drawMirrored, drawPath, drawStroke } from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

function drawClockFace(canvas: Canvas): Markup {
  const color = canvas.getColor(0.92);
  const drawRotated = (pathData: string, rotationDegrees: number): Markup =>
    applyTransform({ x: 0, y: 0, rotationDegrees }, drawPath(pathData, color));
  return [
    drawEllipse(
      { x: 0, y: 0, radius: 240 },
      createRadialGradient(canvas, [0, -0.3], [0.7, 0], [1, 0.25]),
    ),
    [240, 218, 160, 8].map((radius) =>
      drawStroke(`M${-radius} 0a1 1 0 0 1 ${radius * 2} 0a1 1 0 0 1 ${-radius * 2} 0`, color, 5),
    ),
    range(0, 360, 6).map((degrees) => drawRotated("M-1-240h2v22h-2Z", degrees)),
    range(0, 360, 30).map((degrees) => drawRotated("M-7-208H7L4-170H-4Z", degrees)),
    drawRotated("M0 30L-9 0 0-120 9 0Z", -58),
    drawRotated("M0 40L-6 0 0-190 6 0Z", canvas.random.getNumber(20, 70)),
  ];
}

/** A figure inside a clock tower, against the lit dial. */
export function drawClockScene(canvas: Canvas): Markup {
  const figure = { x: canvas.random.pickItem([-50, 50]), y: 625, scale: 1.9 };
  return [
    drawBackground(canvas, 0.96),
    drawGlow(canvas, { x: 0, y: 360, radius: 800, radiusY: 560 }, 1, 0.3),
    drawMirrored(
      drawStroke(
        "M380 0V600M680 0V600M380 180L200 0M380 180L680 480M680 180L380 480M380 180H800",
        canvas.getColor(1),
        20,
      ),
    ),
    applyTransform({ x: 0, y: 360 }, drawClockFace(canvas)),
    drawGround(canvas, 590, 0.85),
    drawGlow(canvas, { x: 0, y: 630, radius: 400, radiusY: 70 }, 0.8, 0.15),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, "coat", figure),
  ];
}
