import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { useContentLayout } from "@/hooks/use-content-layout";

/** The counterpart of `ScreenList` for content of a fixed length. */
export function ScreenScrollView(props: ScrollViewProps): ReactNode {
  const { sideInset } = useContentLayout();
  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={{ paddingHorizontal: sideInset, paddingBottom: 32 }}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
