import { drawFog, drawSky, drawSun } from "../drawing/atmosphere";
import { drawBuildingRow } from "../drawing/buildings";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import { createHorizontalGradient } from "../drawing/gradients";
import {
  applyTransform,
  drawEllipse,
  drawPath,
  drawSeries,
  type Transform,
} from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

function drawCoolingTower(canvas: Canvas, transform: Transform, tone: number): Markup {
  const { random, getColor } = canvas;
  return applyTransform(transform, [
    drawSeries(36, (age) => {
      const x = age ** 2 * 200 + random.getNumber(-32, 32);
      return drawEllipse(
        { x, y: -255 - age * 250, radius: 30 + age * random.getNumber(30, 70) },
        getColor(-0.2),
        0.25 * (1 - age),
      );
    }),
    drawPath(
      "M-104 0Q-46-150-64-260H64Q46-150 104 0Z",
      createHorizontalGradient(canvas, [0.1, tone - 0.25], [0.7, tone]),
    ),
  ]);
}

/** A figure in fog, in front of cooling towers. */
export function drawPowerPlantScene(canvas: Canvas): Markup {
  const figure = { x: 0, y: 660, scale: 1.3 };
  return [
    drawSky(canvas, 0.8, 0.1),
    drawSun(canvas, { x: canvas.random.getNumber(20, 90), y: 290, radius: 48 }),
    drawBuildingRow(canvas, { baseY: 600, maxHeight: 130, spacing: 64, tone: 0.45 }),
    drawCoolingTower(canvas, { x: 420, y: 600, scale: 0.6 }, 0.6),
    drawCoolingTower(canvas, { x: 140, y: 600, scale: 0.82 }, 0.72),
    drawCoolingTower(canvas, { x: -120, y: 600, scale: 1.15 }, 0.88),
    drawGround(canvas, 598, 0.55),
    drawFog(canvas, 590, 0.1),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, "coat", figure),
  ];
}
