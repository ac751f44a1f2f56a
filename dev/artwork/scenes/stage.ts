import { drawGlow, drawSky } from "../drawing/atmosphere";
import { CANVAS, type Canvas, type Markup } from "../drawing/canvas";
import { drawFigure } from "../drawing/figures";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "../drawing/gradients";
import {
  applyTransform,
  drawEllipse,
  drawMirrored,
  drawPath,
  drawSeries,
  drawStroke,
} from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

function drawCurtain(canvas: Canvas): Markup {
  return drawSeries(12, (progress) => {
    const x = 120 + progress * 640;
    const fill = createHorizontalGradient(
      canvas,
      [0, 0.45 + progress * 0.4],
      [0.6, 0.8 + progress * 0.2],
      [1, 1],
    );
    return drawPath(`M${x} 0Q${x + 10} 300 ${x + 105} 450Q${x + 80} 540 ${x + 84} 630h90V0Z`, fill);
  });
}

/** A performer in a spotlight, seen over the audience. */
export function drawStageScene(canvas: Canvas): Markup {
  const { random, getColor } = canvas;
  return [
    drawSky(canvas, 1, 0.75),
    drawGround(canvas, 560, 0.7),
    drawGlow(canvas, { x: 0, y: 480, radius: 340 }, 0.7, 0.2),
    drawSeries(3, (spread) =>
      drawPath(
        `M-8 0H8L${110 + spread * 44} 595H${-110 - spread * 44}Z`,
        createVerticalGradient(canvas, [0, -0.3, 0.55], [1, 0.1, 0.12]),
      ),
    ),
    drawEllipse(
      { x: 0, y: 595, radius: 154, radiusY: 27 },
      createRadialGradient(canvas, [0, -0.3], [1, 0.12]),
    ),
    drawFigure(canvas, random.pickItem(["suit", "dress"] as const), { x: -10, y: 598, scale: 2 }),
    drawStroke("M30 602H58M44 602V446L20 424", getColor(1), 3),
    drawMirrored(drawCurtain(canvas)),
    drawSeries(26, (progress) =>
      applyTransform({ x: CANVAS.left + progress * CANVAS.width, y: random.getNumber(665, 690) }, [
        drawEllipse({ x: 0, y: 0, radius: 16, radiusY: 20 }, getColor(1)),
        drawPath("M-40 240V44Q-38 22 0 16Q38 22 40 44V240Z", getColor(1)),
      ]),
    ),
  ];
}
