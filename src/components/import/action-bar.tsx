import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Separator } from "@/components/ui/separator";
import { useContentLayout } from "@/hooks/use-content-layout";

/** Keeps a step's buttons below its scrolling content, clear of the home indicator. */
export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { sideInset } = useContentLayout();
  return (
    <View className="bg-background" style={{ paddingBottom: Math.max(bottom, 12) }}>
      <Separator />
      <View className="flex-row gap-3 px-4 pt-3" style={{ marginHorizontal: sideInset }}>
        {children}
      </View>
    </View>
  );
}
