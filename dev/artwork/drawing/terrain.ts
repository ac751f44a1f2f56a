import { range } from "es-toolkit";

import type { Random } from "../../random";
import { CANVAS, type Canvas, type Markup, type Point } from "./canvas";
import { createVerticalGradient } from "./gradients";
import { drawBand, drawEllipse, drawPolygon, drawSeries } from "./shapes";

const MIN_SEGMENT_LENGTH = 9;

interface Ridge {
  y: number;
  amplitude: number;
  tone: number;
  roughness?: number;
}

function subdivideSegment(random: Random, start: Point, end: Point, roughness: number): Point[] {
  const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
  if (length < MIN_SEGMENT_LENGTH) return [end];
  const displacement = random.getNumber(-roughness, roughness);
  const middle: Point = [
    (start[0] + end[0]) / 2 + (start[1] - end[1]) * displacement,
    (start[1] + end[1]) / 2 + (end[0] - start[0]) * displacement,
  ];
  return [
    ...subdivideSegment(random, start, middle, roughness),
    ...subdivideSegment(random, middle, end, roughness),
  ];
}

/** Turns a polyline into a rock edge by midpoint displacement. The result includes `points`. */
export function roughenLine(random: Random, points: readonly Point[], roughness = 0.12): Point[] {
  return points.flatMap((point, index) =>
    subdivideSegment(random, points[index - 1] ?? point, point, roughness),
  );
}

/** Fills the canvas below `outline`, which runs from left to right. */
function drawLand(outline: readonly Point[], fill: string): Markup {
  return drawPolygon(
    [...outline, [CANVAS.right, CANVAS.height], [CANVAS.left, CANVAS.height]],
    fill,
  );
}

/** Draws a ridge that passes through (0, `y`) and fades into fog below its crest. */
export function drawRidge(canvas: Canvas, { y, amplitude, tone, roughness }: Ridge): Markup {
  const { random } = canvas;
  const peaks = range(CANVAS.left, CANVAS.right + 1, 160).map((x): Point => [
    x,
    x === 0 ? y : y - amplitude * random.getNumber(-0.3, 1),
  ]);
  const fogTone = tone - Math.min(0.22, 1 - tone);
  return drawLand(
    roughenLine(random, peaks, roughness),
    createVerticalGradient(canvas, [0.04, tone], [0.42, fogTone]),
  );
}

/** Draws `count` ridges that darken from `farthest` to the palette's dark colour. */
export function drawRidgeLayers(canvas: Canvas, count: number, farthest: Ridge): Markup {
  return drawSeries(count, (depth) =>
    drawRidge(canvas, {
      ...farthest,
      y: farthest.y + depth * (730 - farthest.y),
      tone: farthest.tone + depth * (1 - farthest.tone),
    }),
  );
}

/** Draws a foreground rock with a level top at the given point. */
export function drawOutcrop(canvas: Canvas, [x, y]: Point, topWidth: number, tone = 1): Markup {
  const halfWidth = topWidth / 2;
  const leftSlope: Point[] = [
    [CANVAS.left, 880],
    [x - halfWidth - 150, y + 130],
    [x - halfWidth, y],
  ];
  const rightSlope: Point[] = [
    [x + halfWidth, y],
    [x + halfWidth + 110, y + 140],
    [CANVAS.right, 890],
  ];
  const outline = [leftSlope, rightSlope].flatMap((slope) => roughenLine(canvas.random, slope));
  return drawLand(outline, createVerticalGradient(canvas, [0, tone], [0.6, 1]));
}

export function drawGround(canvas: Canvas, horizonY: number, tone: number): Markup {
  return drawBand(
    horizonY,
    CANVAS.height,
    createVerticalGradient(canvas, [0, tone], [0.3, (tone + 1.1) / 2], [0.85, 1]),
  );
}

/** Draws the ripples that reflect a light on water, from the given point toward the viewer. */
export function drawReflection({ random, getColor }: Canvas, [x, y]: Point, width: number): Markup {
  return drawSeries(90, (progress) => {
    const spread = width * (0.3 + progress * 0.7);
    const ripple = {
      x: x + random.getNumber(-spread, spread),
      y: y + 2 + progress ** 1.7 * 210,
      radius: width * random.getNumber(0.1, 0.55),
      radiusY: 0.8 + progress * 1.5,
    };
    return drawEllipse(ripple, getColor(progress * 0.4 - 0.2), 0.85 * (1 - progress));
  });
}

export function drawWater(canvas: Canvas, horizonY: number, tone = 0.45): Markup {
  const { random } = canvas;
  const rippleColor = canvas.getColor(tone - 0.2);
  return [
    drawGround(canvas, horizonY, tone),
    drawSeries(150, (progress) => {
      const x = random.getNumber(CANVAS.left, CANVAS.right);
      const y = horizonY + 3 + progress ** 2 * 260;
      return drawEllipse(
        { x, y, radius: random.getNumber(20, 90), radiusY: 0.6 + progress },
        rippleColor,
        0.35 - progress * 0.3,
      );
    }),
  ];
}
