import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { mergeClassNames } from "@/lib/merge-class-names";
import { getThemeColor } from "@/lib/theme-colors";

interface FadeProps {
  /** The edge of the parent at which the gradient is opaque. */
  edge: "top" | "bottom";
  color?: "background" | "card";
  /** Sets the height; by default half of the parent's. */
  className?: string;
}

/** Blends artwork into a surface. The half nearest `edge` keeps text readable over white art. */
export function Fade({ edge, color = "background", className }: FadeProps): ReactNode {
  const hexColor = getThemeColor(color);
  const isTop = edge === "top";
  return (
    <View
      className={mergeClassNames(
        "pointer-events-none absolute inset-x-0 h-1/2",
        isTop ? "top-0" : "-bottom-px",
        className,
      )}
    >
      <LinearGradient
        colors={[`${hexColor}00`, `${hexColor}33`, `${hexColor}b8`, `${hexColor}eb`, hexColor]}
        locations={[0, 0.18, 0.5, 0.78, 1]}
        start={{ x: 0.5, y: isTop ? 1 : 0 }}
        end={{ x: 0.5, y: isTop ? 0 : 1 }}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
