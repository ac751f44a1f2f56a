import { drawGlow, drawSky, drawStars } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { createHorizontalGradient } from "../drawing/gradients";
import { applyTransform, drawEllipse, drawPath, drawStroke } from "../drawing/shapes";
import { drawGround, drawRidge } from "../drawing/terrain";

function drawAntenna(canvas: Canvas, tone: number): Markup {
  const color = canvas.getColor(tone);
  return [
    drawStroke("M-60 30L-12-150H12L60 30M-40-40H40L-24-100H24L-40-40 56 20", color, 8),
    applyTransform({ x: 0, y: -150, rotationDegrees: 34 }, [
      drawPath("M-150-90Q-100-20-24-14L-16 16H16L24-14Q100-20 150-90Z", color),
      drawEllipse(
        { x: 0, y: -92, radius: 150, radiusY: 30 },
        createHorizontalGradient(canvas, [0, -0.2], [1, 0.55]),
      ),
      drawStroke("M-104-92L0-204 104-92M0-214L14-66", color, 4),
    ]),
  ];
}

/** An array of dishes under the Milky Way. */
export function drawRadioTelescopeScene(canvas: Canvas): Markup {
  return [
    drawSky(canvas, 1, 0.2),
    applyTransform(
      { x: 60, y: 220, rotationDegrees: -28 },
      drawGlow(canvas, { x: 0, y: 0, radius: 800, radiusY: 130 }, 0.7),
    ),
    drawStars(canvas, 560),
    drawRidge(canvas, { y: 570, amplitude: 50, tone: 0.5 }),
    drawGround(canvas, 585, 0.65),
    [-640, -430, -230, 200, 410, 620].map((x) =>
      applyTransform({ x, y: 590, scale: 0.38 }, drawAntenna(canvas, 0.8)),
    ),
    applyTransform({ x: -45, y: 630, scale: 1.2 }, drawAntenna(canvas, 1)),
  ];
}
