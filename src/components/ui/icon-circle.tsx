import { GlassView, isLiquidGlassAvailable } from "expo-glass-effect";
import type { ReactNode } from "react";
import { View } from "react-native";
import { withUniwind } from "uniwind";

import { mergeClassNames } from "@/lib/merge-class-names";
import type { ContentColor } from "@/lib/theme-colors";

import { Icon, type IconName } from "./icon";

const StyledGlassView = withUniwind(GlassView);

const SHAPE_CLASS_NAME = "size-11 items-center justify-center rounded-full";

const FILL_CLASS_NAMES = {
  none: "",
  neutral: "border border-border bg-separator",
  glass: "border border-foreground/15 bg-overlay/70",
  accent: "bg-accent/15",
  watchlist: "bg-watchlist/15",
  watched: "bg-watched/15",
  destructive: "bg-destructive/15",
};

export interface IconCircleProps {
  icon: IconName;
  color?: ContentColor;
  /** Use "glass" over artwork, and "none" in a header, where iOS draws the background. */
  fill?: keyof typeof FILL_CLASS_NAMES;
}

/** An icon on a 44-point circle. */
export function IconCircle({ icon, color, fill = "neutral" }: IconCircleProps): ReactNode {
  const content = <Icon name={icon} size={22} color={color} />;
  if (fill === "glass" && isLiquidGlassAvailable()) {
    return <StyledGlassView className={SHAPE_CLASS_NAME}>{content}</StyledGlassView>;
  }
  return (
    <View className={mergeClassNames(SHAPE_CLASS_NAME, FILL_CLASS_NAMES[fill])}>{content}</View>
  );
}
