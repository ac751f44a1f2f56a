import { memoize } from "es-toolkit";
import { type Font, loadSync } from "opentype.js";

import type { Markup } from "./canvas";
import { drawPath } from "./shapes";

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

const loadFont = memoize((fontName: TextStyle["fontName"]): Font =>
  loadSync(require.resolve(`@expo-google-fonts/${FONT_FILES[fontName]}`)),
);

export function measureTextEm(text: string, { fontName, trackingEm }: TextStyle): number {
  // The advance width includes tracking after the last glyph.
  return loadFont(fontName).getAdvanceWidth(text, 1, { letterSpacing: trackingEm }) - trackingEm;
}

/** Draws one line centred on x = 0, as glyph outlines so that no system font is involved. */
export function drawText(
  text: string,
  style: TextStyle,
  { baselineY, fontSize, color }: TextPlacement,
): Markup {
  const left = (-measureTextEm(text, style) * fontSize) / 2;
  const outline = loadFont(style.fontName).getPath(text, left, baselineY, fontSize, {
    letterSpacing: style.trackingEm,
  });
  return drawPath(outline.toPathData(2), color);
}
