import type { NativeStackNavigationOptions } from "expo-router";

import { useServices } from "@/lib/services";
import { getThemeColor } from "@/lib/theme-colors";

/** Returns the header and background options that every stack shares. */
export function useStackOptions(): NativeStackNavigationOptions {
  const { renderHeader } = useServices();
  const color = getThemeColor("foreground");
  // The family has one weight; with the default bold, Android would use the system font.
  const titleStyle = { fontFamily: "DM Serif Display", fontWeight: "400", color } as const;
  return {
    header: renderHeader,
    headerBackButtonDisplayMode: "minimal",
    headerLargeTitleStyle: titleStyle,
    headerShadowVisible: false,
    headerTintColor: color,
    headerTitleStyle: { ...titleStyle, fontSize: 20 },
    title: "",
  };
}
