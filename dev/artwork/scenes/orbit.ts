import { drawBackground, drawGlow, drawStars, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { createRadialGradient } from "../drawing/gradients";
import { applyTransform, drawEllipse, drawMirrored, drawPath, drawStroke } from "../drawing/shapes";

function drawStation({ getColor }: Canvas): Markup {
  return drawMirrored([
    drawStroke("M0 0H104", getColor(0.1), 3),
    [36, 62, 88].map((x) =>
      drawPath(`M${x}-50h18v45h-18Zm0 55h18v45h-18Z`, getColor(0.2 + x / 300)),
    ),
    drawPath("M-1-46L7-36V-16H12V20H7V38L11 48H-1Z", getColor(-0.2)),
  ]);
}

/** A space station above a planet at sunrise. */
export function drawOrbitScene(canvas: Canvas): Markup {
  const { random } = canvas;
  return [
    drawBackground(canvas, 1),
    drawStars(canvas, 900),
    applyTransform(
      { x: random.getNumber(-60, 60), y: 500, rotationDegrees: random.getNumber(-16, 16) },
      [
        drawEllipse(
          { x: 0, y: 1000, radius: 1250 },
          createRadialGradient(canvas, [0.8, -0.3], [0.81, 0.25], [0.86, 0.6, 0.6], [1, 0.8, 0]),
        ),
        drawSun(canvas, { x: 0, y: 0, radius: 36 }),
        drawEllipse(
          { x: 0, y: 1000, radius: 1000 },
          createRadialGradient(canvas, [0.78, 1], [0.96, 0.8], [1, 0.5]),
        ),
        drawGlow(canvas, { x: 0, y: -3, radius: 480, radiusY: 12 }, 1, -0.4),
      ],
    ),
    applyTransform(
      {
        x: random.getNumber(-60, 60),
        y: 270,
        scale: 1.15,
        rotationDegrees: random.getNumber(-40, 40),
      },
      drawStation(canvas),
    ),
  ];
}
