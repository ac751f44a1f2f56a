import { isLiquidGlassAvailable } from "expo-glass-effect";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import { useStackOptions } from "./use-stack-options";

/** The stack of one tab. Its large title collapses as the screen scrolls. */
export function LargeTitleStack({ title }: { title: string }): ReactNode {
  return (
    <Stack
      screenOptions={{
        ...useStackOptions(),
        title,
        headerLargeTitleEnabled: true,
        headerLargeStyle: { backgroundColor: "transparent" },
        // With Liquid Glass, iOS blurs the content under the header by itself.
        headerBlurEffect: isLiquidGlassAvailable() ? undefined : "systemChromeMaterialDark",
      }}
    />
  );
}
