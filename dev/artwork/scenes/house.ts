import { drawClouds, drawFog, drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { createVerticalGradient } from "../drawing/gradients";
import { applyTransform, drawPath } from "../drawing/shapes";
import { drawPineRow } from "../drawing/trees";

const HOUSES = [
  {
    walls:
      "M-110 0V-90H-124L-84-146H-66V-172H-50V-146H-10V-190H-20L30-270 80-190H70V-96L128-66H116V0Z",
    windows:
      "M20-150V-170A1 1 0 0 1 40-170V-150ZM-88-76h18v30h-18ZM-52-76h18v30h-18ZM18-58h24v48H18Z",
  },
  {
    walls: "M-160 0V-84H-178V-96H-70V-168H-90V-180H170V-168H150V0Z",
    windows:
      "M-144-76h60v60h-60ZM-80-76h60v60h-60ZM-16-76h60v60h-60ZM40-156h44v44H40ZM88-156h44v44H88Z",
  },
];

/** A lit house on a hill among pines. */
export function drawHouseScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const { walls, windows } = random.pickItem(HOUSES);
  return [
    drawSky(canvas, 0.9, 0.05),
    drawSun(canvas, { x: random.getNumber(-130, -40), y: 270, radius: random.getNumber(45, 85) }),
    drawClouds(canvas, 200, 380, 0.3),
    drawPineRow(canvas, 540, 1, 0.36),
    drawPineRow(canvas, 590, 1.6, 0.58),
    drawFog(canvas, 590, 0.25),
    applyTransform({ x: 0, y: 582 }, [
      drawPath(walls, getColor(0.94)),
      drawPath(windows, getColor(0)),
    ]),
    drawPath(
      "M-800 720C-400 700-300 574 0 574S400 700 800 720V900H-800Z",
      createVerticalGradient(canvas, [0, 0.8], [0.5, 1]),
    ),
    drawPath("M18 574H42L60 740H-150Z", createVerticalGradient(canvas, [0, 0.1, 0.8], [1, 0.5, 0])),
    drawFigure(canvas, "coat", { x: 8, y: 660, scale: 0.8 }),
  ];
}
