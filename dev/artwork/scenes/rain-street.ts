import { drawGlow, drawRain, drawSky } from "../drawing/atmosphere";
import { drawLitWindows } from "../drawing/buildings";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import {
  applyTransform,
  drawEllipse,
  drawMirrored,
  drawRectangle,
  drawSeries,
  drawStroke,
} from "../drawing/shapes";
import { drawGround, drawReflection } from "../drawing/terrain";

function drawStreetSide(canvas: Canvas): Markup {
  return drawSeries(6, (depth) => {
    const facade = { x: 190, y: -canvas.random.getNumber(330, 520), width: 260, height: 400 };
    return applyTransform({ x: 0, y: 520, scale: 0.22 * 9 ** depth }, [
      drawRectangle({ ...facade, height: 90 - facade.y }, canvas.getColor(0.36 + depth * 0.68)),
      drawLitWindows(canvas, facade, 0.07),
      drawStroke("M170 96V-100Q170-124 142-120", canvas.getColor(0.6 + depth * 0.5), 3.5),
      drawGlow(canvas, { x: 142, y: -114, radius: 60 }),
      drawEllipse({ x: 142, y: -114, radius: 7, radiusY: 5 }, canvas.getColor(-0.4)),
    ]);
  });
}

/** A figure on a wet street between lamps and towers. */
export function drawRainStreetScene(canvas: Canvas): Markup {
  const figure = { x: canvas.random.getNumber(-20, 20), y: 630, scale: 1.8 };
  return [
    drawSky(canvas, 0.85, 0.1),
    drawGround(canvas, 530, 0.4),
    drawMirrored(drawStreetSide(canvas)),
    drawGlow(canvas, { x: 0, y: 480, radius: 300 }, 0.8),
    drawReflection(canvas, [0, 535], 90),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, canvas.random.pickItem(["umbrella", "coat"] as const), figure),
    drawRain(canvas),
  ];
}
