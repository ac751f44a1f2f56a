import { drawBackground, drawGlow } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { createHorizontalGradient, createVerticalGradient } from "../drawing/gradients";
import { applyTransform, drawPath, drawRectangle, drawSeries } from "../drawing/shapes";

/** A figure climbing a wide staircase to a lit doorway. */
export function drawStairsScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const doorway = random.pickItem(["M-52 0V-130A1 1 0 0 1 52-130V0Z", "M-52 0V-180H52V0Z"]);
  return [
    drawBackground(canvas, 0.97),
    drawSeries(6, (distance) =>
      applyTransform(
        { x: 0, y: 380 + 1100 * (1 - distance) ** 2 + 60, scale: 1.6 + 11 * (1 - distance) ** 1.7 },
        drawPath(doorway, getColor(0.9 - distance * 0.42)),
      ),
    ),
    drawGlow(canvas, { x: 0, y: 320, radius: 380 }, 0.85, 0.1),
    applyTransform(
      { x: 0, y: 380 },
      drawPath(doorway, createVerticalGradient(canvas, [0, -0.1], [1, -0.4])),
    ),
    drawSeries(22, (progress) => {
      const y = 380 + progress * 170 + progress ** 2 * 330;
      const width = 120 + (y - 380) * 2.1;
      const height = 9 + progress * 32;
      const drawFace = (top: number, tone: number): Markup =>
        drawRectangle(
          { x: -width / 2, y: top, width, height },
          createHorizontalGradient(canvas, [0, tone + 0.4], [0.5, tone], [1, tone + 0.4]),
        );
      return [
        drawFace(y, progress * 1.1 - 0.2),
        drawFace(y + height * 0.35, progress * 0.95 + 0.15),
      ];
    }),
    drawFigure(canvas, "coat", { x: random.getNumber(-16, 16), y: 452, scale: 1.4 }),
  ];
}
