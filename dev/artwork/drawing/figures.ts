import type { Canvas, Markup } from "./canvas";
import { createVerticalGradient } from "./gradients";
import { applyTransform, drawEllipse, drawPath, type Transform } from "./shapes";

// A figure is 100 units tall at scale 1, with its feet at the origin.
const SUIT =
  "M-2-87L-3-83-11-80Q-14-78-14-72L-15-47-12-45-10-66-9-46-8-3-10 0H-3L0-41 3 0H10L8-3 9-46 10-66 12-45 15-47 14-72Q14-78 11-80L3-83 2-87Z";
const COAT =
  "M-3-87L-5-83-11-80Q-14-77-14-70L-15-48-13-46-16-25-8-24-7-3-9 0H-2L-1-24H2L4 0H11L8-3 9-24 20-28 14-48 14-70Q14-77 11-80L5-83 3-87Z";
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
    drawEllipse({ x: 0, y: -92, radius: 5.6, radiusY: 7.2 }, color),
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
