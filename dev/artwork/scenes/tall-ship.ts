import { drawBirds, drawClouds, drawSky, drawSun } from "../drawing/atmosphere";
import { CANVAS, type Canvas, type Markup } from "../drawing/canvas";
import { createVerticalGradient } from "../drawing/gradients";
import { applyTransform, drawPath, drawSeries, drawStroke } from "../drawing/shapes";

function drawMast(x: number, scale: number, color: string): Markup {
  const sails =
    "M-2 0V-250L34-242 2-234V0ZM-50-30Q-30-66-46-104H46Q70-66 50-30Q4-44-50-30ZM-40-112Q-26-142-36-170H36Q56-142 42-112Q2-122-40-112ZM-30-178Q-20-200-25-222H25Q40-200 32-178Q2-186-30-178Z";
  return applyTransform({ x, y: -26, scale }, [
    drawPath(sails, color),
    drawStroke("M0 0V-248", color, 4),
  ]);
}

function drawSwell(canvas: Canvas, depth: number): Markup {
  const length = 110 + depth * 190;
  const wave = `q${length * 0.55} ${length * 0.26} ${length} 0`;
  const fill = createVerticalGradient(canvas, [0, 0.55 + depth * 0.45], [0.3, 0.4 + depth * 0.6]);
  return drawPath(
    `M${CANVAS.left - canvas.random.getNumber(0, length)} ${535 + depth ** 1.3 * 160}${wave.repeat(16)}V900H-800Z`,
    fill,
  );
}

/** A three-masted ship on a heavy sea. */
export function drawTallShipScene(canvas: Canvas): Markup {
  const color = canvas.getColor(0.96);
  return [
    drawSky(canvas, 0.7, 0.1),
    drawSun(canvas, { x: 10, y: 370, radius: 180 }),
    drawClouds(canvas, 160, 440, 0),
    applyTransform({ x: -10, y: 548, rotationDegrees: canvas.random.getNumber(-7, -2) }, [
      drawPath("M-150-66H-104V-46H-70V-34H90L140-52 214-84 142-40Q124 20 90 30H-120Z", color),
      drawPath("M124-190Q166-130 196-82L144-70Q152-120 124-190Z", color),
      drawMast(-92, 0.78, color),
      drawMast(-2, 1.05, color),
      drawMast(92, 0.82, color),
    ]),
    drawSeries(5, (depth) => drawSwell(canvas, depth)),
    drawBirds(canvas, [-250, 230]),
  ];
}
