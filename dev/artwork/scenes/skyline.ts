import { drawClouds, drawSky, drawSun } from "../drawing/atmosphere";
import { drawBuildingRow } from "../drawing/buildings";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawSeries } from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

/** Layers of city towers in front of a low sun. */
export function drawSkylineScene(canvas: Canvas): Markup {
  const { random } = canvas;
  return [
    drawSky(canvas),
    drawSun(canvas, { x: random.getNumber(-60, 60), y: 330, radius: random.getNumber(80, 150) }),
    drawClouds(canvas, 150, 340),
    drawGround(canvas, 600, 0.3),
    drawSeries(4, (depth) =>
      drawBuildingRow(canvas, {
        baseY: 620 + depth * 280,
        maxHeight: 330 + depth * 30,
        spacing: Math.round(38 + depth * 44),
        tone: 0.3 + depth * 0.7,
      }),
    ),
  ];
}
