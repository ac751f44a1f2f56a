import { drawGlow, drawParticles, drawSky } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import { drawPath, drawSeries } from "../drawing/shapes";
import { drawRidge } from "../drawing/terrain";

function drawTrunk(canvas: Canvas, x: number, depth: number): Markup {
  const { random } = canvas;
  const width = (7 + depth ** 2 * 44) * random.getNumber(0.6, 1.3);
  const lean = random.getNumber(-26, 26);
  const baseY = 585 + depth * 170;
  const color = canvas.getColor(0.28 + depth * 0.72);
  const reach = random.pickItem([-1, 1]) * (40 + depth * 70);
  return [
    drawPath(
      `M${x - width} ${baseY}Q${x - width / 2} ${baseY - 20} ${x - width / 2} ${baseY - 110}L${x + lean - width / 3} 0h${width / 1.5}L${x + width / 2} ${baseY - 110}Q${x + width / 2} ${baseY - 20} ${x + width} ${baseY}Z`,
      color,
    ),
    drawPath(
      `M${x + lean * 0.6} ${random.getNumber(140, 280)}q${reach * 0.7} -40 ${reach} -150q${-reach * 0.2} 120 ${-reach} ${156 + width / 3}Z`,
      color,
    ),
  ];
}

/** A figure in a lit clearing between tall trunks. */
export function drawForestScene(canvas: Canvas): Markup {
  const { random } = canvas;
  return [
    drawSky(canvas, 0.7, 0.1),
    drawGlow(canvas, { x: 0, y: 460, radius: 380 }, 1, -0.25),
    drawSeries(4, (depth) => [
      [-1, 1].map((side) =>
        drawSeries(Math.round(13 - depth * 9), (progress) =>
          drawTrunk(
            canvas,
            side * (50 + depth * 190 + progress * 740) + random.getNumber(-26, 26),
            depth,
          ),
        ),
      ),
      drawRidge(canvas, {
        y: 570 + depth * 165,
        amplitude: 16,
        tone: 0.28 + depth * 0.72,
        roughness: 0.06,
      }),
    ]),
    drawFigure(canvas, "coat", { x: 0, y: 629, scale: 1.15 }),
    drawParticles(canvas, 110),
  ];
}
