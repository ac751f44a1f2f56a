import { drawBackground, drawGlow } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { applyTransform, drawEllipse, drawMirrored, drawPath, drawSeries } from "../drawing/shapes";

const STARSHIP = "M0-16L14-8 92-40 94-52 97-36 22 0 97 36 94 52 92 40 14 10 0 14Z";

/** A starship among stars that streak toward a vanishing point. */
export function drawHyperspaceScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const center = { x: 0, y: 370 };
  return [
    drawBackground(canvas, 1),
    drawGlow(canvas, { ...center, radius: 800, radiusY: 560 }, 1, 0.4),
    drawSeries(280, (progress) => {
      const distance = random.getNumber(70, 640);
      const streak = `M${distance} 0l${distance * random.getNumber(0.3, 0.9)} -1v${1 + distance / 150}Z`;
      return applyTransform(
        { ...center, rotationDegrees: progress * 360 },
        drawPath(streak, getColor(random.getNumber(-0.3, 0.45)), 0.8),
      );
    }),
    drawGlow(canvas, { ...center, radius: 270 }, 1, -0.3),
    applyTransform({ ...center, scale: 1.4, rotationDegrees: random.getNumber(-25, 25) }, [
      drawEllipse({ x: 0, y: 0, radius: 15 }, getColor(1)),
      drawMirrored([
        drawPath(STARSHIP, getColor(1)),
        drawEllipse({ x: 9, y: 0, radius: 4 }, getColor(-0.1)),
      ]),
    ]),
  ];
}
