import { formatHex, interpolate } from "culori";

import { createRandom, type Random } from "../../random";

/**
 * Scenes are drawn at 16:9 with x = 0 in the centre. A poster shows x from -300 to 300 and sets
 * its title below y = 680, so a scene keeps its subject inside those bounds.
 */
export const CANVAS = { left: -800, right: 800, width: 1600, height: 900 };

export type Point = readonly [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** SVG source. Nested arrays are concatenated in order, so later items paint over earlier ones. */
export type Markup = string | readonly Markup[];

interface Palette {
  light: string;
  middle: string;
  dark: string;
}

export interface Canvas {
  random: Random;
  /** Maps a tone to a colour: -0.5 is white, and 0, 0.5 and 1 are the palette's three colours. */
  getColor: (tone: number) => string;
  /** Adds an element to `<defs>` and returns its `url(#id)` reference. */
  addDefinition: (drawDefinition: (id: string) => string) => string;
}

export type Scene = (canvas: Canvas) => Markup;

interface SvgOptions {
  palette: Palette;
  seed: string;
  viewBox: Box;
}

export function joinMarkup(markup: Markup): string {
  return typeof markup === "string" ? markup : markup.map(joinMarkup).join("");
}

export function createSvg({ palette, seed, viewBox }: SvgOptions, drawContent: Scene): string {
  const definitions: string[] = [];
  const mixColor = interpolate(["white", palette.light, palette.middle, palette.dark], "oklab");
  const content = drawContent({
    random: createRandom(seed),
    getColor: (tone) => formatHex(mixColor((tone + 0.5) / 1.5)),
    addDefinition(drawDefinition) {
      const id = `definition-${definitions.length}`;
      definitions.push(drawDefinition(id));
      return `url(#${id})`;
    },
  });
  const { x, y, width, height } = viewBox;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}" preserveAspectRatio="none">
    <defs>${joinMarkup(definitions)}</defs>${joinMarkup(content)}
  </svg>`;
}
