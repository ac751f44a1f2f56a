import type { Canvas, Markup } from "./canvas";
import { createVerticalGradient } from "./gradients";
import { applyTransform, drawEllipse, drawPath, type Transform } from "./shapes";

// A figure is 100 units tall at scale 1, with its feet at the origin.
const SUIT =
  "M-2.5-87L-3.5-83.5-10-80.5Q-12.5-79-13-74L-15.5-61-10-48-9-44-7.5-24-7.5-3-10.5 0H-3L-1.5-24 .5-40 4.5-23 7.5 0H15L12-3 11-24 9.5-44 10.5-49 14.5-62 12.5-75Q12-80 9.5-81L3.5-83.5 2.5-87ZM-9-68L-8-56-9-54-11-61ZM8.5-68L10.3-62 8.6-55 7.6-57Z";
const COAT =
  "M-4.5-87L-5.5-83-10-80.5Q-12.5-79-13-74L-15-61-11-50-13-27-7-26-6.5-3-9 0H-2L-.5-25H2.5L5.5 0H13L10-3 9.5-26Q16-26 21-31Q13-40 11-51L14.5-62 12.5-75Q12-80 9.5-81L5.5-83 4.5-87Z";
const DRESS =
  "M-5-94Q-9-84-7-80Q-11-79-11-72L-13-49-11-48-8-68-6-60Q-12-44-18-27L-6-25-5 0H-2L-1-25H2L3 0H6L7-25 14-26Q11-46 6-60L8-68 11-48 13-49 11-72Q11-79 7-80Q9-84 5-94Z";

const FIGURE_PATHS = {
  suit: [SUIT],
  coat: [COAT],
  dress: [DRESS],
  hat: [COAT, "M-13-94L-6-97-5-104H5L6-97 13-94Z"],
  cloak: [SUIT, "M-9-82Q-18-60-15-16Q4-10 16-18Q30-16 42-30Q20-44 11-81Z"],
  umbrella: [
    COAT,
    "M-34-102Q0-144 38-106Q28-110 20-104Q10-109 3-104V-70H1V-104Q-8-108-16-102Q-25-107-34-102Z",
  ],
};

export function drawFigure(
  canvas: Canvas,
  kind: keyof typeof FIGURE_PATHS,
  transform: Transform,
): Markup {
  const color = canvas.getColor(1);
  return applyTransform(transform, [
    drawEllipse({ x: 0, y: -91.5, radius: 5.1, radiusY: 6.6 }, color),
    FIGURE_PATHS[kind].map((pathData) => drawPath(pathData, color)),
  ]);
}

export function drawCouple(canvas: Canvas, transform: Transform): Markup {
  return applyTransform(transform, [
    drawFigure(canvas, "dress", { x: -13, y: 0, scale: 0.94 }),
    drawFigure(canvas, "suit", { x: 13, y: 0 }),
  ]);
}

/** Draws the shadow that a backlit figure with the same `transform` casts toward the viewer. */
export function drawFigureShadow(canvas: Canvas, transform: Transform): Markup {
  const fill = createVerticalGradient(canvas, [0, 1, 0.85], [1, 1, 0]);
  return applyTransform(transform, drawPath("M-9 0H-2L0 24 3 0H10L24 90H-24Z", fill));
}
