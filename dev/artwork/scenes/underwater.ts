import type { Canvas, Markup } from "../drawing/canvas";
import { createVerticalGradient } from "../drawing/gradients";
import { applyTransform, drawBand, drawPath, drawSeries } from "../drawing/shapes";
import { drawRidgeLayers } from "../drawing/terrain";

const SHARK =
  "M-150 4Q-110-26-40-30L4-72 6-28Q70-20 112-6L160-56 138 2 152 38 112 10 74 16 76 32 50 20Q10 28-30 28L-2 70-66 27Q-120 24-150 4Z";

/** A shark below a small boat, in shafts of sunlight. */
export function drawUnderwaterScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const shaftFill = createVerticalGradient(canvas, [0, -0.1, 0.3], [1, 0.3, 0]);
  return [
    drawBand(0, 230, createVerticalGradient(canvas, [0, 0.35], [1, -0.1])),
    drawPath(
      `M-800 220${"q20 9 40 0".repeat(40)}V900H-800Z`,
      createVerticalGradient(canvas, [0, 0.35], [0.4, 0.62], [0.9, 1]),
    ),
    drawSeries(12, (progress) => {
      const x = (progress - 0.5) * 620 + random.getNumber(-20, 20);
      return drawPath(`M${x} 225h${random.getNumber(8, 30)}L${x * 2.4 + 50} 740h-80Z`, shaftFill);
    }),
    drawPath("M-56 204H-20V182H-4V150H-1V182H16L24 204 66 198 46 232H-50Z", getColor(0.95)),
    applyTransform(
      { x: 0, y: 460, scale: 1.35, rotationDegrees: random.getNumber(10, 26) },
      drawPath(SHARK, getColor(0.97)),
    ),
    drawRidgeLayers(canvas, 2, { y: 690, amplitude: 90, tone: 0.92 }),
  ];
}
