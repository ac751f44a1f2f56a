import { drawGlow, drawParticles, drawSky } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import { createVerticalGradient } from "../drawing/gradients";
import { drawEllipse, drawSeries } from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

/** A figure in a hat before a rising cloud of fire. */
export function drawFireballScene(canvas: Canvas): Markup {
  const { random } = canvas;
  const figure = { x: 0, y: 650, scale: 2.2 };
  return [
    drawSky(canvas, 1, 0.7),
    drawGlow(canvas, { x: 0, y: 430, radius: 800, radiusY: 520 }, 1, 0.35),
    drawSeries(6, (heat) => {
      const fill = createVerticalGradient(canvas, [0, 0.7 - heat * 0.85], [1, 0.45 - heat * 0.8]);
      return drawSeries(22, (progress) => {
        const angle = (progress * 1.5 - 0.25) * Math.PI;
        const distance = (270 - heat * 225) * random.getNumber(0.9, 1.1);
        return drawEllipse(
          {
            x: Math.cos(angle) * distance,
            y: 430 + heat * 70 - Math.sin(angle) * distance,
            radius: random.getNumber(34, 66),
          },
          fill,
        );
      });
    }),
    drawGlow(canvas, { x: 0, y: 540, radius: 260 }, 1, -0.4),
    drawParticles(canvas, 200),
    drawGround(canvas, 570, 0.55),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, "hat", figure),
  ];
}
