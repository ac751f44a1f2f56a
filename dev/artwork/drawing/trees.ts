import { CANVAS, type Canvas, type Markup } from "./canvas";
import { applyTransform, drawBand, drawPath, drawSeries } from "./shapes";

const PINE =
  "M0-100L6-80 3-81 11-62 6-64 16-43 9-46 21-24 12-27 25-6 2-10V4H-2V-10L-25-5-12-26-20-23-9-45-16-42-6-63-11-61-3-80-6-79Z";

/** Draws a row of pines on level ground at `y`, taller toward the edges of the canvas. */
export function drawPineRow(
  { random, getColor }: Canvas,
  y: number,
  scale: number,
  tone: number,
): Markup {
  const color = getColor(tone);
  return [
    drawSeries(Math.round(64 / scale), (progress) => {
      const x = CANVAS.left + progress * CANVAS.width + random.getNumber(-12, 12);
      const edgeFactor = Math.min(1.2, 0.4 + Math.abs(x) / 350);
      return applyTransform(
        { x, y: y + 8 * scale, scale: scale * edgeFactor * random.getNumber(0.7, 1.25) },
        drawPath(PINE, color),
      );
    }),
    drawBand(y, CANVAS.height, color),
  ];
}
