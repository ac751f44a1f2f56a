import { range } from "es-toolkit";

import { drawSky, drawSun } from "../drawing/atmosphere";
import type { Canvas, Markup, Point } from "../drawing/canvas";
import { applyTransform, drawMirrored, drawPath, drawPolygon } from "../drawing/shapes";
import { drawGround } from "../drawing/terrain";

// Each path is the right half of a piece.
const QUEEN =
  "M-1 0H84V-18Q84-34 66-40Q72-56 52-68Q22-140 22-232H50Q58-242 32-252V-266Q36-310 62-346L38-332 30-356 14-338 6-362Q22-384-1-390Z";
const PAWN = "M-1 0H60V-14Q60-28 42-36Q18-76 16-120H36Q40-130 20-136C52-160 34-204-1-202Z";

function drawChessboard({ getColor }: Canvas): Markup {
  const projectCorner = (column: number, row: number): Point => [
    column * 60 * 1.28 ** row,
    460 + 60 * 1.28 ** row,
  ];
  return range(8).map((row) =>
    range(-14 + (row % 2), 14, 2).map((column) => {
      const corners = [
        projectCorner(column, row),
        projectCorner(column + 1, row),
        projectCorner(column + 1, row + 1),
        projectCorner(column, row + 1),
      ];
      return drawPolygon(corners, getColor(0.1), 0.55 - row * 0.07);
    }),
  );
}

/** A backlit queen among pawns. */
export function drawChessScene(canvas: Canvas): Markup {
  return [
    drawSky(canvas, 0.95, 0.45),
    drawSun(canvas, { x: 0, y: 320, radius: 150 }),
    drawGround(canvas, 520, 0.7),
    drawChessboard(canvas),
    [-600, -400, -200, 200, 400, 600].map((x) =>
      applyTransform(
        { x, y: 570, scale: 0.66 },
        drawMirrored(drawPath(PAWN, canvas.getColor(0.85))),
      ),
    ),
    applyTransform(
      { x: 0, y: 640, scale: 1.08 },
      drawMirrored(drawPath(QUEEN, canvas.getColor(1))),
    ),
  ];
}
