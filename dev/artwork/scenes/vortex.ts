import { drawBackground } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { applyTransform, drawPath, drawSeries } from "../drawing/shapes";

/** A figure falling through a spiral of frames. */
export function drawVortexScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const frame = random.pickItem([
    "M-100-100H100V100H-100Z",
    "M0-120L104-60V60L0 120-104 60V-60Z",
    "M-130 0A130 100 0 0 1 130 0A130 100 0 0 1-130 0Z",
  ]);
  const twistDegrees = random.pickItem([-1, 1]) * random.getNumber(130, 190);
  return [
    drawBackground(canvas, 1),
    drawSeries(17, (distance) =>
      applyTransform(
        { x: 0, y: 370, scale: 7 * 0.1 ** distance, rotationDegrees: distance * twistDegrees },
        drawPath(frame, getColor(0.97 - distance ** 1.35 * 1.2)),
      ),
    ),
    applyTransform(
      { x: 0, y: 370, rotationDegrees: random.getNumber(-50, 50) },
      drawFigure(canvas, "coat", { x: 0, y: 70, scale: 1.4 }),
    ),
  ];
}
