import type { Canvas, Markup } from "./drawing/canvas";
import { createVerticalGradient } from "./drawing/gradients";
import { drawBand, drawStroke } from "./drawing/shapes";
import { drawText, type TextStyle } from "./drawing/text";
import { fitText, type TextBlock } from "./text-layout";

interface Lettering extends TextStyle {
  isUppercase: boolean;
  maxFontSize: number;
  tone: number;
  hasRules?: boolean;
}

export const LETTERINGS = {
  spaced: { fontName: "bold", trackingEm: 0.12, isUppercase: true, maxFontSize: 68, tone: -0.4 },
  wide: { fontName: "medium", trackingEm: 0.3, isUppercase: true, maxFontSize: 76, tone: -0.3 },
  block: { fontName: "black", trackingEm: -0.02, isUppercase: true, maxFontSize: 116, tone: 0.05 },
  slanted: { fontName: "blackItalic", trackingEm: 0, isUppercase: true, maxFontSize: 92, tone: 0 },
  serif: { fontName: "serif", trackingEm: 0, isUppercase: false, maxFontSize: 104, tone: -0.3 },
  italic: {
    fontName: "serifItalic",
    trackingEm: 0,
    isUppercase: false,
    maxFontSize: 108,
    tone: -0.15,
  },
  engraved: {
    fontName: "serif",
    trackingEm: 0.08,
    isUppercase: true,
    maxFontSize: 80,
    tone: 0,
    hasRules: true,
  },
} satisfies Record<string, Lettering>;

const TITLE_AREA = { width: 510, height: 160, centerY: 775 };
const SUBTITLE_PATTERN = /(?:: | (?=or: |Collection$))(.*)/;
const SUBTITLE_STYLE: TextStyle = { fontName: "medium", trackingEm: 0.18 };
const SUBTITLE_BOUNDS = { width: TITLE_AREA.width, height: 52, maxFontSize: 30 };
const SUBTITLE_GAP = 10;
const BASELINE_EM = 0.85;

function drawTextBlock(
  { lines, fontSize }: TextBlock,
  style: TextStyle,
  top: number,
  color: string,
): Markup {
  return lines.map((line, index) =>
    drawText(line, style, { baselineY: top + (index + BASELINE_EM) * fontSize, fontSize, color }),
  );
}

/** Sets `title` on a poster. Text from ":", "or:" or a final "Collection" on is a subtitle. */
export function drawPosterTitle(canvas: Canvas, title: string, lettering: Lettering): Markup {
  const [heading = "", subtitle = ""] = title.split(SUBTITLE_PATTERN);
  const subtitleBlock = fitText(subtitle.toUpperCase(), SUBTITLE_STYLE, SUBTITLE_BOUNDS);
  const subtitleHeight = subtitle ? subtitleBlock.height + SUBTITLE_GAP : 0;
  const headingBlock = fitText(lettering.isUppercase ? heading.toUpperCase() : heading, lettering, {
    width: TITLE_AREA.width,
    height: TITLE_AREA.height - subtitleHeight,
    maxFontSize: lettering.maxFontSize,
  });
  const height = headingBlock.height + subtitleHeight;
  const top = TITLE_AREA.centerY - height / 2;
  const accentColor = canvas.getColor(0.15);
  return [
    drawBand(620, 900, createVerticalGradient(canvas, [0, 1, 0], [0.4, 1, 0.65], [1, 1, 0.9])),
    drawTextBlock(headingBlock, lettering, top, canvas.getColor(lettering.tone)),
    drawTextBlock(
      subtitleBlock,
      SUBTITLE_STYLE,
      top + headingBlock.height + SUBTITLE_GAP,
      accentColor,
    ),
    lettering.hasRules
      ? drawStroke(`M-50 ${top - 18}h100M-50 ${top + height + 16}h100`, accentColor, 2, 0.7)
      : [],
  ];
}
