import { drawBirds, drawClouds, drawGlow, drawSky, drawStars } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { createHorizontalGradient } from "../drawing/gradients";
import { applyTransform, drawMirrored, drawPath } from "../drawing/shapes";
import { drawOutcrop, drawWater } from "../drawing/terrain";

function drawLighthouse(canvas: Canvas): Markup {
  const { getColor } = canvas;
  return [
    drawMirrored(
      drawPath(
        "M0-262L900-390V-170L0-254Z",
        createHorizontalGradient(canvas, [0, -0.3, 0.9], [0.4, 0, 0.3], [1, 0.2, 0]),
      ),
    ),
    drawPath(
      "M-22-236H22L36 4H-36Z",
      createHorizontalGradient(canvas, [0, 0.1], [0.7, 0.7], [1, 0.8]),
    ),
    drawPath("M-25-190H25L27-150H-27ZM-30-104H30L32-62H-32Z", getColor(0.95), 0.8),
    drawPath(
      "M-32-244H32L24-230H-24ZM-24-274L-2-294 0-312 2-294 24-274ZM20 4V-30L52-50 86-30V4Z",
      getColor(1),
    ),
    drawPath("M-16-274H16V-244H-16ZM48-24H58V-10H48Z", getColor(-0.35)),
    drawGlow(canvas, { x: 0, y: -258, radius: 130 }, 0.9, -0.25),
  ];
}

/** A lighthouse on a headland at night. */
export function drawLighthouseScene(canvas: Canvas): Markup {
  const x = canvas.random.getNumber(-90, 70);
  return [
    drawSky(canvas, 1, 0.25),
    drawStars(canvas, 400),
    drawClouds(canvas, 350, 500, 0.2),
    drawWater(canvas, 545),
    applyTransform({ x, y: 540 }, drawLighthouse(canvas)),
    drawOutcrop(canvas, [x + 20, 540], 170, 0.95),
    drawBirds(canvas, [x - 200, 420]),
  ];
}
