import { range } from "es-toolkit";

import { drawGlow, drawSky } from "../drawing/atmosphere";
import { CANVAS, type Canvas, type Markup } from "../drawing/canvas";
import { drawFigure, drawFigureShadow } from "../drawing/figures";
import { applyTransform, drawSeries, drawStroke } from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

function drawGlyphColumn({ random, getColor }: Canvas, x: number): Markup {
  const depth = random.getNumber(0, 1);
  const transform = {
    x,
    y: random.getNumber(260, 620),
    scale: 0.6 + depth ** 3,
  };
  return applyTransform(
    transform,
    drawSeries(4, (age) => {
      const glyphs = range(6).map(
        (row) =>
          `M0 ${-(age * 18 + row) * 16}${random.pickItem(["h7v9", "v9h7m-3-9v5", "h7l-6 9", "m3 0v9m-3-6h7", "h7v9h-7Z"])}`,
      );
      return drawStroke(
        glyphs.join(""),
        getColor(0.4 - depth * 0.35 + age * 0.35),
        1.6,
        1 - age * 0.6,
      );
    }),
  );
}

/** A figure under columns of falling glyphs. */
export function drawDigitalRainScene(canvas: Canvas): Markup {
  const figure = { x: 0, y: 630, scale: 2.6 };
  return [
    drawSky(canvas, 1, 0.8),
    range(CANVAS.left, CANVAS.right, 16).map((x) => drawGlyphColumn(canvas, x)),
    drawGround(canvas, 600, 0.7),
    drawGlow(canvas, { x: 0, y: 480, radius: 270, radiusY: 340 }, 1),
    drawFigureShadow(canvas, figure),
    drawFigure(canvas, "coat", figure),
  ];
}
