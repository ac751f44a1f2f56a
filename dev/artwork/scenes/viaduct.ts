import { range } from "es-toolkit";

import { drawFog, drawSky, drawSun } from "../drawing/atmosphere";
import { CANVAS, type Canvas, type Markup } from "../drawing/canvas";
import {
  applyTransform,
  drawEllipse,
  drawPath,
  drawRectangle,
  drawSeries,
} from "../drawing/shapes";
import { drawRidgeLayers } from "../drawing/terrain";
import { drawPineRow } from "../drawing/trees";

const TRACK_Y = 470;
const LOCOMOTIVE = "M0 0V-46H28V-32H44V-39H54V-32H66L64-50H78L76-32H84V-12L96 0Z";

function drawTrain({ random, getColor }: Canvas): Markup {
  return [
    drawSeries(46, (age) => {
      const y = -56 - Math.sqrt(age) * 100 + random.getNumber(-18, 18) * age;
      return drawEllipse(
        { x: 70 - age ** 1.4 * 380, y, radius: 6 + age * random.getNumber(22, 44) },
        getColor(-0.3),
        0.5 * (1 - age),
      );
    }),
    drawPath(LOCOMOTIVE, getColor(1)),
    range(-90, -400, -90).map((x) => [
      drawPath(`M${x} 0v-34q43-8 86 0V0Z`, getColor(1)),
      range(8, 80, 15).map((offset) =>
        drawRectangle({ x: x + offset, y: -28, width: 9, height: 11 }, getColor(0)),
      ),
    ]),
  ];
}

/** A steam train crossing a valley on stone arches. */
export function drawViaductScene(canvas: Canvas): Markup {
  const arches = range(CANVAS.left, CANVAS.right, 130).map(
    (x) => `M${x + 100} 900V548a1 1 0 0 0-100 0V900Z`,
  );
  return [
    drawSky(canvas, 0.8, 0.1),
    drawSun(canvas, { x: canvas.random.getNumber(40, 130), y: 220, radius: 62 }),
    drawRidgeLayers(canvas, 4, { y: 410, amplitude: 140, tone: 0.34 }),
    drawFog(canvas, 620, 0.2, 0.7),
    drawPath(`M-800 ${TRACK_Y}H800V900H-800Z${arches.join("")}`, canvas.getColor(0.88)),
    applyTransform({ x: 70, y: TRACK_Y, scale: 1.15 }, drawTrain(canvas)),
    drawPineRow(canvas, 740, 1.3, 1),
  ];
}
