import { drawClouds, drawSky, drawSun } from "../drawing/atmosphere";
import type { Box, Canvas, Markup, Point } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import { createVerticalGradient } from "../drawing/gradients";
import { drawPolygon } from "../drawing/shapes";
import { drawGround, drawRidge, roughenLine } from "../drawing/terrain";

function drawButte(canvas: Canvas, { x, y, width, height }: Box, tone: number): Markup {
  const cliffY = y + height * 0.6;
  const outline: Point[] = [
    [x - height * 0.7, y + height],
    [x - 10, cliffY],
    [x, y],
    [x + width * 0.7, y],
    [x + width * 0.76, y + height * 0.35],
    [x + width * 0.84, y + 14],
    [x + width, y + 18],
    [x + width + 10, cliffY],
    [x + width + height * 0.7, y + height],
  ];
  return drawPolygon(
    roughenLine(canvas.random, outline, 0.07),
    createVerticalGradient(canvas, [0, tone], [1, tone - 0.2]),
  );
}

/** A figure in a hat, facing desert buttes. */
export function drawMesasScene(canvas: Canvas): Markup {
  const { random } = canvas;
  const figure = { x: 0, y: 640, scale: 1.9 };
  return [
    drawSky(canvas, 0.65, 0),
    drawSun(canvas, { x: 0, y: random.getNumber(330, 440), radius: random.getNumber(70, 120) }),
    drawClouds(canvas, 140, 330),
    [-520, -130, 70, 430].map((x) =>
      drawButte(canvas, { x, y: 470, width: random.getNumber(40, 90), height: 100 }, 0.36),
    ),
    [-740, -300, 180, 620].map((x) =>
      drawButte(
        canvas,
        { x, y: random.getNumber(330, 390), width: random.getNumber(90, 140), height: 240 },
        0.66,
      ),
    ),
    drawGround(canvas, 560, 0.4),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, "hat", figure),
    drawRidge(canvas, { y: 770, amplitude: 90, tone: 1 }),
  ];
}
