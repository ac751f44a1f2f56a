import type { ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

import { useScrollPadding } from "./use-scroll-padding";

/** The counterpart of `ScreenList` for content of a fixed length. */
export function ScreenScrollView(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={useScrollPadding()}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
