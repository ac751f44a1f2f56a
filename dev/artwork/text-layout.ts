import { measureTextEm, type TextStyle } from "./drawing/text";

const STEP_RATIO = 0.96;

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

function measureWidestLineEm(lines: string[], style: TextStyle): number {
  return Math.max(...lines.map((line) => measureTextEm(line, style)));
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

/** Rewraps `lines` at the smallest width that keeps their count, which avoids orphaned words. */
function balanceLines(lines: string[], style: TextStyle): string[] {
  const widthEm = measureWidestLineEm(lines, style);
  const narrowerLines = wrapText(lines.join(" "), style, widthEm * STEP_RATIO);
  const isImproved =
    narrowerLines.length === lines.length && measureWidestLineEm(narrowerLines, style) < widthEm;
  return isImproved ? balanceLines(narrowerLines, style) : lines;
}

/** Wraps `text` at the largest font size that fits `bounds`, with a line height of 1 em. */
export function fitText(text: string, style: TextStyle, bounds: TextBounds): TextBlock {
  const fontSize = bounds.maxFontSize;
  const maxWidthEm = bounds.width / fontSize;
  const lines = wrapText(text, style, maxWidthEm);
  const height = lines.length * fontSize;
  const isWithinBounds = height <= bounds.height && measureWidestLineEm(lines, style) <= maxWidthEm;
  if (isWithinBounds) return { lines: balanceLines(lines, style), fontSize, height };
  return fitText(text, style, { ...bounds, maxFontSize: fontSize * STEP_RATIO });
}
