import { type Box, CANVAS, joinMarkup, type Markup, type Point } from "./canvas";

export interface Circle {
  x: number;
  y: number;
  radius: number;
}

export interface Ellipse extends Circle {
  /** Defaults to `radius`. */
  radiusY?: number;
}

export interface Transform {
  x: number;
  y: number;
  scale?: number;
  rotationDegrees?: number;
}

export function drawRectangle({ x, y, width, height }: Box, fill: string, opacity = 1): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

/** Fills the full width of the canvas from `top` to `bottom`. */
export function drawBand(top: number, bottom: number, fill: string): string {
  return drawRectangle({ x: CANVAS.left, y: top, width: CANVAS.width, height: bottom - top }, fill);
}

export function drawEllipse(
  { x, y, radius, radiusY = radius }: Ellipse,
  fill: string,
  opacity = 1,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawPath(pathData: string, fill: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawPolygon(points: readonly Point[], fill: string, opacity = 1): string {
  return drawPath(`M${points.join(" ")}Z`, fill, opacity);
}

export function drawStroke(pathData: string, color: string, width: number, opacity = 1): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round"/>`;
}

export function applyTransform(
  { x, y, scale = 1, rotationDegrees = 0 }: Transform,
  content: Markup,
): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})">${joinMarkup(content)}</g>`;
}

/** Draws `content` and its reflection across x = 0. */
export function drawMirrored(content: Markup): Markup {
  return [content, `<g transform="scale(-1 1)">${joinMarkup(content)}</g>`];
}

/** Calls `drawItem` `count` times, with `progress` rising evenly from 0 to 1. */
export function drawSeries(count: number, drawItem: (progress: number) => Markup): Markup {
  return Array.from({ length: count }, (_, index) => drawItem(index / Math.max(count - 1, 1)));
}
