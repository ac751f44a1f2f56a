import { CANVAS, type Canvas, type Markup, type Point } from "./canvas";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
} from "./gradients";
import {
  applyTransform,
  type Circle,
  drawBand,
  drawEllipse,
  drawPath,
  drawSeries,
  drawStroke,
  type Ellipse,
} from "./shapes";

export function drawBackground(canvas: Canvas, tone: number): Markup {
  return drawBand(0, CANVAS.height, canvas.getColor(tone));
}

export function drawSky(canvas: Canvas, zenithTone = 0.75, horizonTone = 0.05): Markup {
  const middleTone = (zenithTone + horizonTone) / 2 + 0.05;
  const fill = createVerticalGradient(
    canvas,
    [0, zenithTone],
    [0.3, middleTone],
    [0.62, horizonTone],
  );
  return drawBand(0, CANVAS.height, fill);
}

export function drawGlow(canvas: Canvas, area: Ellipse, opacity = 0.8, tone = 0): Markup {
  const fill = createRadialGradient(
    canvas,
    [0, tone, opacity],
    [0.3, tone, opacity * 0.55],
    [0.65, tone + 0.15, opacity * 0.16],
    [1, tone + 0.3, 0],
  );
  return drawEllipse(area, fill);
}

export function drawSun(canvas: Canvas, disc: Circle): Markup {
  return [
    drawGlow(canvas, { ...disc, radius: disc.radius * 1.5 + 220 }),
    drawEllipse(disc, createVerticalGradient(canvas, [0, -0.38], [1, -0.1])),
  ];
}

/** Draws a horizontal band of fog that is densest at `y`. */
export function drawFog(canvas: Canvas, y: number, tone: number, opacity = 0.6): Markup {
  const fill = createVerticalGradient(canvas, [0, tone, 0], [0.6, tone, opacity], [1, tone, 0]);
  return drawBand(y - 90, y + 60, fill);
}

/** Draws stars that fade out toward `bottom`. */
export function drawStars({ random, getColor }: Canvas, bottom: number): Markup {
  const color = getColor(-0.35);
  return drawSeries(Math.round(bottom / 2), () => {
    const x = random.getNumber(CANVAS.left, CANVAS.right);
    const y = random.getNumber(0, bottom);
    return drawEllipse(
      { x, y, radius: 0.6 + random.getNumber(0, 1.1) ** 4 },
      color,
      0.95 - (0.8 * y) / bottom,
    );
  });
}

export function drawClouds(canvas: Canvas, top: number, bottom: number, tone = 0.1): Markup {
  const { random } = canvas;
  const fill = createHorizontalGradient(canvas, [0, tone, 0], [0.5, tone, 0.5], [1, tone, 0]);
  return drawSeries(7, (progress) => {
    const x = CANVAS.left + progress * CANVAS.width;
    const y = random.getNumber(top, bottom);
    return drawSeries(3, (layer) =>
      drawEllipse(
        {
          x: x + random.getNumber(-90, 90),
          y: y + layer * 16,
          radius: random.getNumber(90, 220),
          radiusY: random.getNumber(3, 8),
        },
        fill,
      ),
    );
  });
}

export function drawRain({ random, getColor }: Canvas): Markup {
  const color = getColor(-0.1);
  return drawSeries(420, () => {
    const x = random.getNumber(CANVAS.left, CANVAS.right);
    const y = random.getNumber(-40, 740);
    const length = random.getNumber(20, 60);
    return drawStroke(
      `M${x} ${y}l${-length / 6} ${length}`,
      color,
      1.1,
      random.getNumber(0.06, 0.3),
    );
  });
}

/** Draws floating points of light, which read as snow, embers or spores depending on the palette. */
export function drawParticles({ random, getColor }: Canvas, count: number): Markup {
  const color = getColor(-0.2);
  return drawSeries(count, () => {
    const x = random.getNumber(CANVAS.left, CANVAS.right);
    const y = random.getNumber(0, 700);
    return drawEllipse(
      { x, y, radius: random.getNumber(0.8, 2.8) },
      color,
      random.getNumber(0.2, 0.8),
    );
  });
}

export function drawBirds({ random, getColor }: Canvas, [x, y]: Point): Markup {
  const bird = drawPath("M-14-5Q-5-8 0 0Q6-9 15-7Q6-4 0 4Q-5-3-14-5Z", getColor(0.85));
  return drawSeries(5, (progress) =>
    applyTransform(
      {
        x: x + progress * 130,
        y: y - progress * 40 + random.getNumber(-26, 26),
        scale: random.getNumber(0.45, 0.95),
        rotationDegrees: random.getNumber(-20, 15),
      },
      bird,
    ),
  );
}
