import { NativeTabs, type NativeTabsProps } from "expo-router/unstable-native-tabs";
import type { ReactNode } from "react";

import { playSelectionHaptic } from "@/lib/haptics";
import { getThemeColor } from "@/lib/theme-colors";

const TABS = [
  { routeName: "(home)", label: "Home", sf: "house", md: "home" },
  { routeName: "(library)", label: "Library", sf: "play.square.stack", md: "video_library" },
  { routeName: "(search)", label: "Search", sf: "magnifyingglass", md: "search" },
  { routeName: "(settings)", label: "Settings", sf: "gearshape", md: "settings" },
] as const;

/** Android would take these colours from the wallpaper. iOS keeps its own material. */
function useAndroidColors(): NativeTabsProps | null {
  const backgroundColor = getThemeColor("card");
  const iconColor = getThemeColor("muted");
  const indicatorColor = getThemeColor("overlay");
  const rippleColor = getThemeColor("separator");
  if (process.env.EXPO_OS !== "android") return null;
  const labelStyle = { color: iconColor };
  return { backgroundColor, iconColor, indicatorColor, labelStyle, rippleColor };
}

export function TabBar(): ReactNode {
  return (
    <NativeTabs
      {...useAndroidColors()}
      tintColor={getThemeColor("accent")}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
      screenListeners={{ tabPress: playSelectionHaptic }}
    >
      {TABS.map(({ routeName, label, sf, md }) => (
        <NativeTabs.Trigger
          key={routeName}
          name={routeName}
          // Home's artwork runs under the status bar, so that screen applies its own insets.
          disableAutomaticContentInsets={routeName === "(home)" && process.env.EXPO_OS === "ios"}
        >
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
