import { type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";

import { getThemeColor } from "@/lib/theme-colors";

/** A radial accent gradient that covers its parent, for a header without artwork. */
export function Glow(): ReactNode {
  const gradientId = useId();
  const color = getThemeColor("accent");
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={gradientId} cx={50} cy={25} r={75} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={0.28} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.09} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
