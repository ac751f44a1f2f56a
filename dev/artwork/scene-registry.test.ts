import PALETTES from "./data/palettes.json";
import { createSvg } from "./drawing/canvas";
import { SCENES } from "./scene-registry";

const VIEW_BOX = { x: -800, y: 0, width: 1600, height: 900 };

test.each(Object.entries(SCENES))("draws %s with finite coordinates", (seed, drawScene) => {
  const svg = createSvg({ palette: PALETTES.fog, seed, viewBox: VIEW_BOX }, drawScene);

  expect(svg).not.toMatch(/NaN|Infinity|undefined/);
});
