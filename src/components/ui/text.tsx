import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { mergeClassNames } from "@/lib/merge-class-names";
import type { ContentColor } from "@/lib/theme-colors";

// As in iOS's own text styles, large sizes grow less under Dynamic Type than small ones.
const VARIANTS = {
  // Without the padding, iOS would clip the accent of a capital such as É on the first line.
  hero: { className: "-mt-1 pt-1 font-serif text-[40px] leading-[46px]", maxScale: 1.3 },
  title: { className: "font-serif text-[26px] leading-[32px]", maxScale: 1.6 },
  section: { className: "font-serif text-[20px] leading-[28px]", maxScale: 2 },
  row: { className: "font-sans text-[16px] leading-[22px] font-medium", maxScale: 2 },
  body: { className: "font-sans text-[15px] leading-[23px]", maxScale: 2.5 },
  callout: { className: "font-sans text-[14px] leading-[20px] font-medium", maxScale: 2 },
  metadata: { className: "font-sans text-[13px] leading-[18px]", maxScale: 2 },
  caption: { className: "font-sans text-[11px] leading-[15px] font-medium", maxScale: 2 },
  label: {
    className: "font-sans text-[11px] leading-[15px] font-bold tracking-[1px] uppercase",
    maxScale: 2,
  },
};

const COLOR_CLASS_NAMES: Record<ContentColor, string> = {
  foreground: "text-foreground",
  secondary: "text-secondary",
  muted: "text-muted",
  accent: "text-accent",
  "on-accent": "text-on-accent",
  watchlist: "text-watchlist",
  watched: "text-watched",
  destructive: "text-destructive",
};

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ContentColor;
}

export function Text({
  variant = "body",
  color = "foreground",
  className,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      className={mergeClassNames(VARIANTS[variant].className, COLOR_CLASS_NAMES[color], className)}
      maxFontSizeMultiplier={VARIANTS[variant].maxScale}
      // With a line height, iOS can shrink text that fits to 4 points (react-native#52642).
      style={[props.adjustsFontSizeToFit && { lineHeight: undefined }, style]}
      {...props}
    />
  );
}
