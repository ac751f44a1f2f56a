import { drawClouds, drawFog, drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup, Point } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { createVerticalGradient } from "../drawing/gradients";
import { drawEllipse, drawPath } from "../drawing/shapes";

function drawDune(canvas: Canvas, [x, y]: Point, tone: number): Markup {
  const leftSlope = `M${x - 1300} ${y - 20}C${x - 900} ${y - 70} ${x - 800} ${y + 70} ${x - 480} ${y + 70}S${x - 110} ${y - 6} ${x} ${y}`;
  const rightSlope = `C${x + 110} ${y + 10} ${x + 260} ${y + 90} ${x + 480} ${y + 70}S${x + 900} ${y - 50} ${x + 1300} ${y + 30}V900`;
  const crest = `H${x + 260}C${x - 260} ${y + 170} ${x + 150} ${y + 130} ${x + 10} ${y + 66}Q${x - 60} ${y + 30} ${x} ${y}`;
  return [
    drawPath(
      `${leftSlope}${rightSlope}H${x - 1300}Z`,
      createVerticalGradient(canvas, [0, tone - 0.12], [0.8, tone + 0.25]),
    ),
    drawPath(
      `M${x} ${y}${rightSlope}${crest}Z`,
      createVerticalGradient(canvas, [0, tone + 0.17], [0.7, tone + 0.32]),
    ),
  ];
}

/** A cloaked figure crossing dunes under a large sun. */
export function drawDunesScene(canvas: Canvas): Markup {
  const { random } = canvas;
  const figureX = random.getNumber(-70, 70);
  return [
    drawSky(canvas, 0.8),
    drawSun(canvas, { x: -figureX / 2, y: 325, radius: random.getNumber(100, 140) }),
    drawEllipse({ x: random.getNumber(-210, -150), y: 180, radius: 17 }, canvas.getColor(0), 0.55),
    drawClouds(canvas, 340, 450, 0.2),
    drawDune(canvas, [random.getNumber(170, 300), 455], 0.24),
    drawDune(canvas, [random.getNumber(-300, -190), 480], 0.33),
    drawFog(canvas, 560, 0.1, 0.45),
    drawDune(canvas, [figureX, 550], 0.48),
    drawFigure(canvas, "cloak", { x: figureX - 6, y: 552, scale: 0.66 }),
    drawDune(canvas, [random.getNumber(-340, -220), 660], 0.76),
  ];
}
