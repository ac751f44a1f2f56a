import { range } from "es-toolkit";

import { drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { createVerticalGradient } from "../drawing/gradients";
import { drawPath, drawRectangle } from "../drawing/shapes";
import { drawGround, drawRidgeLayers } from "../drawing/terrain";
import { drawPineRow } from "../drawing/trees";

function drawMansionWing(
  { random, getColor }: Canvas,
  columnCount: number,
  top: number,
  tone: number,
): Markup {
  const width = columnCount * 34 + 16;
  const x = -width / 2;
  return [
    drawRectangle({ x, y: top, width, height: 610 - top }, getColor(tone)),
    drawPath(`M${x - 8} ${top}l24-42H${-x - 16}l24 42Z`, getColor(0.85)),
    range(top + 16, 570, 46).map((y) => [
      drawRectangle({ x, y: y + 32, width, height: 3 }, getColor(tone - 0.25)),
      range(columnCount).map((column) =>
        drawPath(
          `M${x + 18 + column * 34} ${y + 24}v-18a1 1 0 0 1 14 0v18Z`,
          getColor(random.pickItem([-0.35, 0.8, 0.8])),
        ),
      ),
    ]),
  ];
}

/** A symmetrical mansion below mountains. */
export function drawMansionScene(canvas: Canvas): Markup {
  return [
    drawSky(canvas, 0.8, 0.2),
    drawSun(canvas, { x: 0, y: 250, radius: 110 }),
    drawRidgeLayers(canvas, 3, { y: 420, amplitude: 150, tone: 0.64 }),
    drawMansionWing(canvas, 14, 456, 0.42),
    drawMansionWing(canvas, 8, 410, 0.3),
    drawMansionWing(canvas, 3, 318, 0.16),
    drawPath(
      "M-28 278Q-28 240-2 232V186L30 196 2 206V232Q28 240 28 278ZM-24 610V578A1 1 0 0 1 24 578V610Z",
      canvas.getColor(0.85),
    ),
    drawGround(canvas, 608, 0.7),
    drawPath("M-24 608H24L130 780H-130Z", createVerticalGradient(canvas, [0, 0.15], [1, 0.7, 0])),
    drawPineRow(canvas, 760, 1.9, 1),
  ];
}
