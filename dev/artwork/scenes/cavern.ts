import { range } from "es-toolkit";

import { drawGlow, drawSky } from "../drawing/atmosphere";
import type { Canvas, Markup, Point } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import { drawPath, drawSeries } from "../drawing/shapes";
import { roughenLine } from "../drawing/terrain";

function drawCavernWall(canvas: Canvas, depth: number): Markup {
  const radius = 120 * 5.4 ** depth;
  const opening = range(11).map((index): Point => {
    const angle = (index / 10) * Math.PI * 2;
    return [
      Math.sin(angle) * radius * canvas.random.getNumber(0.75, 1.25),
      Math.min(390 + Math.cos(angle) * radius * 1.45, 520 + depth * 250),
    ];
  });
  return drawPath(
    `M-800 0H800V900H-800ZM${roughenLine(canvas.random, opening, 0.2).join(" ")}Z`,
    canvas.getColor(0.25 + depth ** 0.7 * 0.75),
  );
}

/** A figure at the lit mouth of a cave. */
export function drawCavernScene(canvas: Canvas): Markup {
  const figure = { x: 0, y: 560, scale: 1.4 };
  return [
    drawSky(canvas, 0.2, -0.3),
    drawSeries(6, (depth) => drawCavernWall(canvas, depth)),
    drawGlow(canvas, { x: 0, y: 450, radius: 300 }, 0.55),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, "suit", figure),
  ];
}
