import { DarkTheme, Stack, ThemeProvider } from "expo-router";
import type { ReactNode } from "react";

import { getThemeColor } from "@/lib/theme-colors";

import { useStackOptions } from "./use-stack-options";

/** Holds the tabs and every screen that is pushed over them. */
export function RootStack(): ReactNode {
  const background = getThemeColor("background");
  const primary = getThemeColor("accent");
  const colors = { ...DarkTheme.colors, background, card: background, primary };
  return (
    <ThemeProvider value={{ ...DarkTheme, colors }}>
      <Stack screenOptions={useStackOptions()}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: "Cuemark" }} />
        {/* After a long-press preview, iOS shows this screen before its own options apply. */}
        <Stack.Screen name="title/[mediaType]/[id]" options={{ headerTransparent: true }} />
      </Stack>
    </ThemeProvider>
  );
}
