import { range } from "es-toolkit";

import { drawGlow, drawSky } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import { createVerticalGradient } from "../drawing/gradients";
import {
  applyTransform,
  drawEllipse,
  drawMirrored,
  drawPath,
  drawSeries,
  drawStroke,
} from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

function drawFloodlight(canvas: Canvas, x: number): Markup {
  return applyTransform({ x, y: 230 }, [
    drawPath("M-40 0H40L-40 420H-380Z", createVerticalGradient(canvas, [0, -0.2, 0.4], [1, 0, 0])),
    drawPath("M-44-28H44V28H4L8 300H-8L-4 28H-44Z", canvas.getColor(0.95)),
    drawGlow(canvas, { x: 0, y: 0, radius: 150 }, 0.6),
    range(-30, 31, 20).map((lampX) =>
      [-12, 12].map((y) => drawEllipse({ x: lampX, y, radius: 7.5 }, canvas.getColor(-0.45))),
    ),
  ]);
}

/** A figure in the centre circle of a floodlit pitch. */
export function drawStadiumScene(canvas: Canvas): Markup {
  const { getColor } = canvas;
  const figure = { x: -14, y: 622, scale: 1.8 };
  return [
    drawSky(canvas, 0.95, 0.15),
    drawMirrored([190, 580].map((x) => drawFloodlight(canvas, x))),
    drawSeries(6, (tier) =>
      drawPath(
        `M-800 ${340 + tier * 170}Q0 ${600 - tier * 40} 800 ${340 + tier * 170}V560H-800Z`,
        getColor(0.8 - tier * 0.3),
      ),
    ),
    drawGround(canvas, 550, 0.25),
    drawStroke(
      "M-800 620H800M-190 620a190 36 0 0 1 380 0a190 42 0 0 1-380 0",
      getColor(0),
      2.5,
      0.7,
    ),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, "suit", figure),
    drawEllipse({ x: 40, y: 610, radius: 13 }, getColor(-0.4)),
  ];
}
