import { measureTextEm, type TextStyle } from "./drawing/text";

const FONT_SIZE_STEP_RATIO = 0.96;

interface TextBounds {
  width: number;
  height: number;
  maxFontSize: number;
}

export interface TextBlock {
  lines: string[];
  fontSize: number;
  height: number;
}

function wrapText(text: string, style: TextStyle, maxWidthEm: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(" ")) {
    const canExtendLine =
      lines.length > 0 && measureTextEm(`${lines.at(-1)} ${word}`, style) <= maxWidthEm;
    lines.push(canExtendLine ? `${lines.pop()} ${word}` : word);
  }
  return lines;
}

/** Wraps `text` at the largest font size that fits `bounds`, with a line height of 1 em. */
export function fitText(text: string, style: TextStyle, bounds: TextBounds): TextBlock {
  const fontSize = bounds.maxFontSize;
  const maxWidthEm = bounds.width / fontSize;
  const lines = wrapText(text, style, maxWidthEm);
  const height = lines.length * fontSize;
  const isWithinBounds =
    height <= bounds.height && lines.every((line) => measureTextEm(line, style) <= maxWidthEm);
  if (isWithinBounds) return { lines, fontSize, height };
  return fitText(text, style, { ...bounds, maxFontSize: fontSize * FONT_SIZE_STEP_RATIO });
}
