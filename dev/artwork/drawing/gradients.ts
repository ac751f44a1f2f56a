import type { Canvas } from "./canvas";

type GradientStop = readonly [offset: number, tone: number, opacity?: number];

function drawStops(canvas: Canvas, stops: readonly GradientStop[]): string {
  return stops
    .map(
      ([offset, tone, opacity = 1]) =>
        `<stop offset="${offset}" stop-color="${canvas.getColor(tone)}" stop-opacity="${opacity}"/>`,
    )
    .join("");
}

export function createVerticalGradient(canvas: Canvas, ...stops: GradientStop[]): string {
  return canvas.addDefinition(
    (id) => `<linearGradient id="${id}" x2="0" y2="1">${drawStops(canvas, stops)}</linearGradient>`,
  );
}

export function createHorizontalGradient(canvas: Canvas, ...stops: GradientStop[]): string {
  return canvas.addDefinition(
    (id) => `<linearGradient id="${id}">${drawStops(canvas, stops)}</linearGradient>`,
  );
}

export function createRadialGradient(canvas: Canvas, ...stops: GradientStop[]): string {
  return canvas.addDefinition(
    (id) => `<radialGradient id="${id}">${drawStops(canvas, stops)}</radialGradient>`,
  );
}
