import { range } from "es-toolkit";

import { drawClouds, drawSky, drawSun } from "../drawing/atmosphere";
import { drawBuildingRow } from "../drawing/buildings";
import type { Canvas, Markup, Point } from "../drawing/canvas";
import { applyTransform, drawMirrored, drawPath, drawStroke } from "../drawing/shapes";
import { drawReflection, drawWater } from "../drawing/terrain";

const DECK_Y = 480;
const TOWER =
  "M-34 560L-22 190H-12V204H12V190H22L34 560H18L17 500H-17L-18 560ZM-12 226L-13 280H13L12 226ZM-13 298L-14 360H14L13 298ZM-15 380L-16 470H16L15 380Z";

function drawSuspensionSpan(color: string): Markup {
  const cable = range(20, 1000, 20).map((x): Point => [
    x,
    DECK_Y - 14 - 268 * (1 - (x - 20) / 620) ** 2,
  ]);
  return [
    drawStroke(`M${cable.join(" ")}`, color, 4),
    drawStroke(cable.map(([x, y]) => `M${x} ${y}V${DECK_Y}`).join(""), color, 1.2, 0.8),
    drawStroke(`M0 ${DECK_Y}H1000`, color, 13),
  ];
}

/** A suspension bridge in front of a distant city. */
export function drawBridgeScene(canvas: Canvas): Markup {
  const x = canvas.random.pickItem([-80, 80]);
  const color = canvas.getColor(0.92);
  return [
    drawSky(canvas, 0.8, 0),
    drawSun(canvas, { x: -x, y: 330, radius: canvas.random.getNumber(50, 90) }),
    drawClouds(canvas, 140, 340),
    drawBuildingRow(canvas, { baseY: 552, maxHeight: 160, spacing: 30, tone: 0.4 }),
    drawWater(canvas, 550, 0.5),
    drawReflection(canvas, [-x, 550], 70),
    applyTransform({ x, y: 10 }, [drawPath(TOWER, color), drawMirrored(drawSuspensionSpan(color))]),
  ];
}
