import { memoize, sum } from "es-toolkit";
import { type Font, openSync } from "fontkit";

import type { Markup } from "./canvas";
import { applyTransform, drawPath } from "./shapes";

const FONT_FILES = {
  medium: "dm-sans/500Medium/DMSans_500Medium.ttf",
  bold: "dm-sans/700Bold/DMSans_700Bold.ttf",
  black: "dm-sans/900Black/DMSans_900Black.ttf",
  blackItalic: "dm-sans/900Black_Italic/DMSans_900Black_Italic.ttf",
  serif: "dm-serif-display/400Regular/DMSerifDisplay_400Regular.ttf",
  serifItalic: "dm-serif-display/400Regular_Italic/DMSerifDisplay_400Regular_Italic.ttf",
};

export interface TextStyle {
  fontName: keyof typeof FONT_FILES;
  trackingEm: number;
}

interface TextPlacement {
  baselineY: number;
  fontSize: number;
  color: string;
}

const loadFont = memoize((fontName: TextStyle["fontName"]): Font => {
  const font = openSync(require.resolve(`@expo-google-fonts/${FONT_FILES[fontName]}`));
  if ("fonts" in font) throw new Error(`${FONT_FILES[fontName]} is a font collection`);
  return font;
});

export function measureTextEm(text: string, { fontName, trackingEm }: TextStyle): number {
  const font = loadFont(fontName);
  const run = font.layout(text);
  return run.advanceWidth / font.unitsPerEm + trackingEm * (run.glyphs.length - 1);
}

/** Draws one line centred on x = 0, as glyph outlines so that no system font is involved. */
export function drawText(
  text: string,
  style: TextStyle,
  { baselineY, fontSize, color }: TextPlacement,
): Markup {
  const font = loadFont(style.fontName);
  const { glyphs, positions } = font.layout(text);
  const scale = fontSize / font.unitsPerEm;
  const advances = positions.map(({ xAdvance }) => xAdvance * scale + style.trackingEm * fontSize);
  const left = (-measureTextEm(text, style) * fontSize) / 2;
  return glyphs.map((glyph, index) =>
    applyTransform(
      { x: left + sum(advances.slice(0, index)), y: baselineY, scale },
      drawPath(glyph.path.scale(1, -1).toSVG(), color),
    ),
  );
}
