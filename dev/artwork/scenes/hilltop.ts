import { drawClouds, drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawCouple } from "../drawing/figures";
import { createVerticalGradient } from "../drawing/gradients";
import { applyTransform, drawEllipse, drawPath, drawSeries } from "../drawing/shapes";
import { drawRidgeLayers } from "../drawing/terrain";

function drawBroadleafTree({ random, getColor }: Canvas): Markup {
  return [
    drawPath(
      "M-24 10Q-4-50-14-110L-80-190-4-136 6-220 14-130 96-186 16-104Q8-40 28 10Z",
      getColor(0.97),
    ),
    drawSeries(420, (depth) => {
      const angle = random.getNumber(-0.12, Math.PI + 0.12);
      const distance = Math.sqrt(random.getNumber(0.03, 1));
      const radius = random.getNumber(6, 34 - distance * 20);
      const leaves = {
        x: Math.cos(angle) * distance * 175,
        y: -170 - Math.sin(angle) * distance * 135,
        radius,
        radiusY: radius * 0.65,
      };
      return drawEllipse(leaves, getColor(0.66 + depth * 0.3));
    }),
  ];
}

/** A couple beside a lone tree, above a valley. */
export function drawHilltopScene(canvas: Canvas): Markup {
  const side = canvas.random.pickItem([-1, 1]);
  return [
    drawSky(canvas, 0.65, 0),
    drawSun(canvas, { x: 90 * side, y: 500, radius: canvas.random.getNumber(90, 120) }),
    drawClouds(canvas, 120, 380, 0),
    drawRidgeLayers(canvas, 4, { y: 565, amplitude: 60, tone: 0.26, roughness: 0.05 }),
    drawPath(
      "M-800 820C-400 760-300 586-30 586S400 760 800 830V900H-800Z",
      createVerticalGradient(canvas, [0, 0.85], [0.5, 1]),
    ),
    applyTransform({ x: -75 * side, y: 588, scale: 1.1 }, drawBroadleafTree(canvas)),
    drawCouple(canvas, { x: 85 * side, y: 602, scale: 1.15 }),
  ];
}
