import { range } from "es-toolkit";

import { type Box, CANVAS, type Canvas, type Markup } from "./canvas";
import { createVerticalGradient } from "./gradients";
import { drawPath, drawRectangle } from "./shapes";

interface BuildingRow {
  baseY: number;
  maxHeight: number;
  spacing: number;
  tone: number;
}

/** Lights each cell of a window grid over `facade` with the given probability. */
export function drawLitWindows(
  { random, getColor }: Canvas,
  facade: Box,
  probability: number,
): Markup {
  const cells = range(6, facade.width - 8, 9).flatMap((x) =>
    range(10, facade.height - 6, 14).map((y) => `M${facade.x + x} ${facade.y + y}h4v6h-4Z`),
  );
  return drawPath(
    cells.filter(() => random.getBoolean(probability)).join(""),
    getColor(-0.05),
    0.8,
  );
}

/** Draws a row of towers, lower in the centre so that the light source stays visible. */
export function drawBuildingRow(
  canvas: Canvas,
  { baseY, maxHeight, spacing, tone }: BuildingRow,
): Markup {
  const { random } = canvas;
  const fill = createVerticalGradient(canvas, [0.2, tone], [1, tone - Math.min(0.18, 1 - tone)]);
  return range(CANVAS.left - random.getNumber(0, spacing), CANVAS.right, spacing).map((x) => {
    const width = spacing * random.getNumber(1.02, 1.25);
    const height = maxHeight * random.getNumber(0.5, 1) * Math.min(1, 0.65 + Math.abs(x) / 600);
    const facade = { x, y: baseY - height, width, height };
    const roof = random.pickItem([
      `m${width * 0.2} 0v-12h${width * 0.6}v12Z`,
      `m${width * 0.15} 0v-14h${width * 0.2}v-12h${width * 0.12}l1-40 2 40h${width * 0.12}v12h${width * 0.2}v14Z`,
      `l${width} -18v18Z`,
      `m${width * 0.6} 0v-7h${width * 0.25}v7Z`,
    ]);
    return [
      drawPath(`M${x} ${facade.y + 1}${roof}`, canvas.getColor(tone)),
      drawRectangle(facade, fill),
      drawLitWindows(canvas, { ...facade, height: height * 0.35 }, tone * 0.17),
    ];
  });
}
