import { drawBirds, drawClouds, drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup } from "../drawing/canvas";
import { applyTransform, drawPath, drawSeries, drawStroke } from "../drawing/shapes";
import { drawOutcrop, drawRidgeLayers } from "../drawing/terrain";

const TIER = "M-52 0V-34H-70Q-92-36-104-54Q-64-48-40-72H40Q64-48 104-54Q92-36 70-34H52V0Z";

function drawPagoda({ getColor }: Canvas): Markup {
  return [
    drawSeries(5, (level) =>
      applyTransform({ x: 0, y: -level * (250 - level * 45), scale: 1 - level * 0.42 }, [
        drawPath(TIER, getColor(0.95)),
        drawPath("M-8-12V-28H8V-12ZM-32-14V-26H-22V-14ZM22-14V-26H32V-14Z", getColor(0.15)),
      ]),
    ),
    drawStroke("M0-240V-310M-8-262H8M-6-274H6M-4-286H4", getColor(0.95), 3.5),
  ];
}

/** A pagoda on a crag in front of the sun. */
export function drawPagodaScene(canvas: Canvas): Markup {
  const x = canvas.random.getNumber(-70, 70);
  return [
    drawSky(canvas, 0.8, 0.15),
    drawSun(canvas, { x: -x / 2, y: 340, radius: 160 }),
    drawClouds(canvas, 240, 440, 0.35),
    drawRidgeLayers(canvas, 4, { y: 520, amplitude: 120, tone: 0.42 }),
    applyTransform({ x, y: 582 }, drawPagoda(canvas)),
    drawOutcrop(canvas, [x, 580], 170, 0.95),
    drawBirds(canvas, [-220, 260]),
  ];
}
