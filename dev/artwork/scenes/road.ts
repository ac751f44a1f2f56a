import { drawClouds, drawGlow, drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { createVerticalGradient } from "../drawing/gradients";
import {
  applyTransform,
  drawMirrored,
  drawPath,
  drawRectangle,
  drawSeries,
} from "../drawing/shapes";
import { drawGround, drawRidge } from "../drawing/terrain";

const HORIZON_Y = 490;
const UTILITY_POLE =
  "M396 250V-330H330V-340H396V-372H346V-381H396V-400H406V-381H456V-372H406V-340H472V-330H406V250Z";
const CAR = "M-50 0V-12H-54V-36L-44-42-34-66Q0-71 34-66L44-42 54-36V-12H50V0H34V-10H-34V0Z";

function drawCar(canvas: Canvas): Markup {
  return [
    drawPath(CAR, canvas.getColor(1)),
    drawPath("M-35-45L-29-61H29L35-45Z", canvas.getColor(0.25)),
    drawMirrored([
      drawGlow(canvas, { x: 39, y: -29, radius: 30 }, 0.8, 0.3),
      drawRectangle({ x: 29, y: -32, width: 20, height: 5 }, canvas.getColor(0)),
    ]),
  ];
}

/** A car on a straight desert highway. */
export function drawRoadScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  return [
    drawSky(canvas, 0.8, 0),
    drawSun(canvas, {
      x: random.getNumber(-50, 20),
      y: random.getNumber(370, 440),
      radius: random.getNumber(80, 135),
    }),
    drawClouds(canvas, 160, 400),
    drawRidge(canvas, { y: 480, amplitude: 75, tone: 0.36 }),
    drawRidge(canvas, { y: 492, amplitude: 34, tone: 0.52 }),
    drawGround(canvas, HORIZON_Y, 0.45),
    applyTransform({ x: 0, y: HORIZON_Y }, [
      drawPath(
        "M-4 0H4L420 410H-420Z",
        createVerticalGradient(canvas, [0, 0.55], [0.3, 0.82], [0.8, 1]),
      ),
      drawMirrored(
        drawPath("M3 0L390 410H378Z", createVerticalGradient(canvas, [0, 0], [0.7, 0.4, 0])),
      ),
      drawSeries(8, (progress) =>
        applyTransform({ x: 0, y: 0, scale: 0.05 * 29 ** progress }, [
          drawPath(UTILITY_POLE, getColor(0.7 + progress * 0.4)),
          drawPath("M-4 250H4L5 310H-5Z", getColor(0.05), 1 - progress),
        ]),
      ),
      applyTransform({ x: 48, y: 120, scale: 0.85 }, drawCar(canvas)),
    ]),
  ];
}
