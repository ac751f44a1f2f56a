import { range } from "es-toolkit";

import { drawGlow, drawSky, drawSun } from "../drawing/atmosphere";
import { drawBuildingRow } from "../drawing/buildings";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawCouple, drawFigure } from "../drawing/figures";
import { createVerticalGradient } from "../drawing/gradients";
import { drawPath, drawRectangle } from "../drawing/shapes";
import { drawGround, drawReflection } from "../drawing/terrain";

function drawDinerInterior(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  return [
    drawRectangle(
      { x: -230, y: 400, width: 460, height: 170 },
      createVerticalGradient(canvas, [0, -0.25], [1, 0.2]),
    ),
    [-150, 0, 150].map((x) => drawPath(`M${x - 1} 400h2v22l15 14h-32l15-14Z`, getColor(0.8))),
    drawFigure(canvas, "suit", { x: random.getNumber(-170, -120), y: 610, scale: 1.5 }),
    drawCouple(canvas, { x: random.pickItem([10, 150]), y: 620, scale: 1.55 }),
    drawRectangle({ x: -230, y: 540, width: 460, height: 30 }, getColor(0.5)),
    drawPath("M-244 400h14V566H-79V400h5V566H74V400h5V566H230V400h14V622H-244Z", getColor(0.96)),
  ];
}

/** A lit restaurant front on a city street at night. */
export function drawDinerScene(canvas: Canvas): Markup {
  return [
    drawSky(canvas, 0.9, 0.2),
    drawSun(canvas, { x: canvas.random.getNumber(-100, 40), y: 170, radius: 32 }),
    drawBuildingRow(canvas, { baseY: 620, maxHeight: 540, spacing: 60, tone: 0.66 }),
    drawBuildingRow(canvas, { baseY: 620, maxHeight: 400, spacing: 90, tone: 0.88 }),
    drawGround(canvas, 618, 0.85),
    drawGlow(canvas, { x: 0, y: 520, radius: 480, radiusY: 260 }, 0.8, 0.1),
    drawDinerInterior(canvas),
    range(-7, 7).map((stripe) =>
      drawPath(
        `M${stripe * 34} 346h34L${(stripe + 1) * 37} 398q-18 22-37 0Z`,
        canvas.getColor(stripe % 2 === 0 ? 0.55 : 0.12),
      ),
    ),
    drawReflection(canvas, [0, 624], 150),
  ];
}
