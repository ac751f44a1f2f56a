import { createRandom } from "../random";
import PALETTES from "./data/palettes.json";
import PROVIDER_TILES from "./data/provider-tiles.json";
import { type Box, createSvg, type Markup } from "./drawing/canvas";
import { drawPath, drawRectangle } from "./drawing/shapes";
import { drawText, measureTextEm, type TextStyle } from "./drawing/text";

const VIEW_BOX: Box = { x: -50, y: -50, width: 100, height: 100 };
const LETTERMARK_STYLE: TextStyle = { fontName: "bold", trackingEm: -0.02 };
const PLAY_SYMBOL = "M-13-20L22 0-13 20Z";

function drawLettermark(lettermark: string, color: string): Markup {
  const fontSize = Math.min(
    lettermark.length === 1 ? 60 : 46,
    76 / measureTextEm(lettermark, LETTERMARK_STYLE),
  );
  const glyphHeightEm = lettermark === lettermark.toLowerCase() ? 0.54 : 0.7;
  return drawText(lettermark, LETTERMARK_STYLE, {
    baselineY: (fontSize * glyphHeightEm) / 2,
    fontSize,
    color,
  });
}

function abbreviateName(name: string): string {
  const [firstWord = ""] = name.split(" ");
  return firstWord.length <= 5 ? firstWord : firstWord.charAt(0);
}

/** Draws a provider's lettermark, or a play symbol if `name` is unknown. */
export function drawProviderTile(seed: string, name = ""): string {
  const palette = createRandom(seed).pickItem(Object.values(PALETTES));
  return createSvg({ palette, seed, viewBox: VIEW_BOX }, ({ getColor }) => {
    const { lettermark, color, background } = PROVIDER_TILES.find(({ keyword }) =>
      name.includes(keyword),
    ) ?? {
      lettermark: abbreviateName(name),
      color: getColor(-0.4),
      background: getColor(0.6),
    };
    return [
      drawRectangle(VIEW_BOX, background),
      lettermark ? drawLettermark(lettermark, color) : drawPath(PLAY_SYMBOL, color),
    ];
  });
}
