import { drawBackground, drawGlow, drawStars } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { createHorizontalGradient, createRadialGradient } from "../drawing/gradients";
import { applyTransform, drawEllipse, drawPath, drawSeries, drawStroke } from "../drawing/shapes";

/** An event horizon with its accretion disc, and a distant ship. */
export function drawBlackHoleScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const discFill = createRadialGradient(
    canvas,
    [0.3, -0.45],
    [0.5, 0],
    [0.75, 0.45, 0.7],
    [1, 0.7, 0],
  );
  return [
    drawBackground(canvas, 1),
    drawStars(canvas, 900),
    applyTransform({ x: 0, y: 370, rotationDegrees: random.getNumber(-22, -8) }, [
      drawGlow(canvas, { x: 0, y: 0, radius: 900, radiusY: 500 }, 0.9, 0.35),
      drawEllipse(
        { x: 0, y: 0, radius: 235 },
        createRadialGradient(canvas, [0.56, -0.45], [0.64, 0], [0.78, 0.4, 0.6], [1, 0.6, 0]),
      ),
      drawSeries(9, () => {
        const radius = random.getNumber(145, 205);
        return drawStroke(`M${-radius} 0a1 1 0 0 1 ${radius * 2} 0`, getColor(-0.1), 1, 0.25);
      }),
      drawEllipse({ x: 0, y: 0, radius: 132 }, getColor(1)),
      drawEllipse({ x: 0, y: 6, radius: 520, radiusY: 36 }, discFill),
      drawPath("M-132 0A1 1 0 0 1 132 0Q0 18-132 0Z", getColor(1)),
    ]),
    applyTransform({ x: 110, y: 600, rotationDegrees: 52 }, [
      drawPath("M0-1.5L130 0 0 1.5Z", createHorizontalGradient(canvas, [0, 0], [1, 0.4, 0])),
      drawPath("M-16 0L4-7 1 0 4 7Z", getColor(-0.4)),
    ]),
  ];
}
