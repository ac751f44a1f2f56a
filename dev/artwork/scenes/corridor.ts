import { drawGlow } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import {
  applyTransform,
  drawMirrored,
  drawPath,
  drawRectangle,
  drawSeries,
} from "../drawing/shapes";

function drawCorridorSection({ getColor }: Canvas, tone: number): Markup {
  return [
    drawPath("M-100-110H100V110H-100Z", getColor(tone)),
    drawPath("M-100-110H100L0 0Z", getColor(tone + 0.12)),
    drawPath("M-100 110H100L0 0Z", getColor(tone + 0.2)),
    drawPath("M-30-104H30L26-92H-26Z", getColor(tone * 0.5 - 0.35)),
    drawMirrored(drawPath("M95-48L85-43V93.5L95 104.5Z", getColor(tone + 0.13))),
  ];
}

/** A figure in an office corridor, in one-point perspective. */
export function drawCorridorScene(canvas: Canvas): Markup {
  const figure = { x: canvas.random.getNumber(-14, 14), y: 545, scale: 1.65 };
  return [
    drawSeries(10, (distance) =>
      applyTransform(
        { x: 0, y: 400, scale: 8.2 * 0.075 ** distance },
        drawCorridorSection(canvas, 0.95 - distance * 0.9),
      ),
    ),
    drawRectangle({ x: -36, y: 350, width: 72, height: 118 }, canvas.getColor(-0.4)),
    drawGlow(canvas, { x: 0, y: 420, radius: 300 }, 0.75, -0.15),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, "suit", figure),
  ];
}
