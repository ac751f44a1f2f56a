import { drawClouds, drawFog, drawSky, drawStars, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { applyTransform, drawPath } from "../drawing/shapes";
import { drawOutcrop, drawRidgeLayers } from "../drawing/terrain";
import { drawPineRow } from "../drawing/trees";

function drawTurret({ random, getColor }: Canvas, x: number, height: number, tone: number): Markup {
  const radius = random.getNumber(13, 22);
  return applyTransform({ x, y: 545 - height }, [
    drawPath(
      `M${-radius} ${height}V10l-5-10L0 ${-radius * 4}L${radius + 5} 0l-5 10V${height}Z`,
      getColor(tone),
    ),
    drawPath(`M-3 ${random.getNumber(24, 50)}v-10a1 1 0 0 1 6 0v10Z`, getColor(-0.1)),
  ]);
}

/** A castle on a rock above pines, under a full moon. */
export function drawCastleScene(canvas: Canvas): Markup {
  const { random } = canvas;
  return [
    drawSky(canvas, 0.95, 0.2),
    drawStars(canvas, 380),
    drawSun(canvas, { x: random.getNumber(-80, 80), y: 310, radius: random.getNumber(90, 135) }),
    drawClouds(canvas, 240, 430, 0.3),
    drawRidgeLayers(canvas, 3, { y: 540, amplitude: 120, tone: 0.48 }),
    [-80, -25, 40, 90].map((x) =>
      drawTurret(canvas, x, random.getNumber(170, 230) - Math.abs(x) * 0.7, 0.72),
    ),
    drawPath(`M-126 548V490${"h7v-7h7v7".repeat(18)}V548Z`, canvas.getColor(0.9)),
    [-120, -55, 5, 62, 120].map((x) =>
      drawTurret(canvas, x, random.getNumber(190, 250) - Math.abs(x), 0.9),
    ),
    drawOutcrop(canvas, [0, 543], 290, 0.9),
    drawFog(canvas, 700, 0.5, 0.55),
    drawPineRow(canvas, 750, 1.6, 1),
  ];
}
