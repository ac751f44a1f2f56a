import { drawFog, drawGlow, drawSky, drawStars } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { createVerticalGradient } from "../drawing/gradients";
import { applyTransform, drawEllipse, drawSeries, drawStroke } from "../drawing/shapes";
import { drawRidgeLayers } from "../drawing/terrain";

/** A ringed planet over the surface of its moon. */
export function drawPlanetScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const radius = random.getNumber(135, 175);
  const drawRingHalf = (sweepFlag: number): Markup =>
    drawSeries(7, (progress) => {
      const ringRadius = radius * (1.35 + progress * 0.5);
      return drawStroke(
        `M${-ringRadius} 0A${ringRadius} ${ringRadius * 0.2} 0 0 ${sweepFlag} ${ringRadius} 0`,
        getColor(progress * 0.45),
        4.5 - progress * 3,
      );
    });
  return [
    drawSky(canvas, 1, 0.6),
    drawStars(canvas, 600),
    applyTransform(
      { x: random.getNumber(-30, 30), y: 320, rotationDegrees: random.getNumber(-32, 20) },
      [
        drawGlow(canvas, { x: 0, y: -30, radius: radius * 2.2 }, 0.7, 0.3),
        drawRingHalf(1),
        drawEllipse(
          { x: 0, y: 0, radius },
          createVerticalGradient(canvas, [0, -0.2], [0.25, 0.15], [0.55, 0.55], [0.95, 0.97]),
        ),
        drawRingHalf(0),
      ],
    ),
    drawFog(canvas, 600, 0.15, 0.8),
    drawRidgeLayers(canvas, 3, { y: 615, amplitude: 50, tone: 0.62 }),
    drawFigure(canvas, "suit", { x: 0, y: 675, scale: 0.85 }),
  ];
}
