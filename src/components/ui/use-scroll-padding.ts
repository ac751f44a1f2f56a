import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useContentLayout } from "@/hooks/use-content-layout";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";

const BOTTOM_MARGIN = 32;

/**
 * Returns the padding that centres a screen's content and lets its end scroll into view.
 * `automaticallyAdjustKeyboardInsets` cannot replace it: that prop clamps the scroll offset to 0,
 * which moves the first rows under a large title or a search bar.
 */
export function useScrollPadding(): ViewStyle {
  const { sideInset } = useContentLayout();
  const keyboardHeight = useKeyboardHeight();
  const safeArea = useSafeAreaInsets();
  // `contentInsetAdjustmentBehavior` applies the safe area on iOS only.
  const systemBarHeight = process.env.EXPO_OS === "android" ? safeArea.bottom : 0;
  return {
    paddingHorizontal: sideInset,
    paddingBottom: Math.max(keyboardHeight, systemBarHeight) + BOTTOM_MARGIN,
  };
}
