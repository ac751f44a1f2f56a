import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

import { type ContentColor, type SurfaceColor, getThemeColor } from "@/lib/theme-colors";

import materialSymbolPaths from "./icon-paths.json";

const ICON_PATHS = {
  ...materialSymbolPaths,
  // The Material Symbols package has outlined icons only.
  star_filled:
    "M452 112q28-52 56 0l100 208 228 32q58 10 17 53L688 566l40 226q8 58-45 33L480 717 277 825q-53 25-45-33l40-226L107 405q-41-43 17-53l228-32z",
};

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor | SurfaceColor;
}

export function Icon({ name, size = 20, color = "foreground" }: IconProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 960 960" style={{ flexShrink: 0 }} aria-hidden>
      <Path d={ICON_PATHS[name]} fill={getThemeColor(color)} />
    </Svg>
  );
}
