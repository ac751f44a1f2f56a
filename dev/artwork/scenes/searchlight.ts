import { drawClouds, drawGlow, drawSky } from "../drawing/atmosphere";
import { drawBuildingRow } from "../drawing/buildings";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { createRadialGradient, createVerticalGradient } from "../drawing/gradients";
import { applyTransform, drawEllipse, drawPath, drawSeries } from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

/** A caped figure on a rooftop, under a searchlight that hits the clouds. */
export function drawSearchlightScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  const x = random.pickItem([-70, 70]);
  return [
    drawSky(canvas, 1, 0.3),
    drawPath(
      `M${x - 108} 226H${x + 108}L${-x * 2} 700Z`,
      createVerticalGradient(canvas, [0, 0, 0.25], [1, -0.2, 0.9]),
    ),
    drawGlow(canvas, { x, y: 220, radius: 320, radiusY: 230 }, 0.8, 0.1),
    drawEllipse(
      { x, y: 220, radius: 112, radiusY: 72 },
      createRadialGradient(canvas, [0, -0.35], [0.9, 0], [1, 0, 0]),
    ),
    drawClouds(canvas, 150, 300, 0.6),
    drawGround(canvas, 660, 0.5),
    drawSeries(3, (depth) =>
      drawBuildingRow(canvas, {
        baseY: 680 + depth * 220,
        maxHeight: 320 + depth * 30,
        spacing: 44 + depth * 40,
        tone: 0.58 + depth * 0.32,
      }),
    ),
    applyTransform({ x: -x * 0.7, y: 610 }, [
      drawPath("M-70 0H70V14H58V44H110V58H98V290H-98V58H-110V44H-58V14H-70Z", getColor(1)),
      drawFigure(canvas, "cloak", { x: 0, y: 1, scale: 2.2 }),
    ]),
  ];
}
