import { useSegments } from "expo-router";
import { useAtom } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, Pressable, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { Text } from "@/components/ui/text";
import { TextButton } from "@/components/ui/text-button";
import { SECOND_MS } from "@/core/dates/durations";
import { useContentLayout } from "@/hooks/use-content-layout";
import { useKeyboardHeight } from "@/hooks/use-keyboard-height";
import { useServices } from "@/lib/services";
import { actionToastAtom } from "@/lib/toasts";

const VISIBLE_DURATION_MS = 5 * SECOND_MS;
/** Long enough to hear the message and then move the focus to the button. */
const SCREEN_READER_DURATION_MS = 30 * SECOND_MS;
/** Native tabs do not report their height. */
const TAB_BAR_HEIGHT = process.env.EXPO_OS === "android" ? 80 : 49;

/** Returns the height of whatever covers the bottom of the window. */
function useBottomInset(): number {
  const safeArea = useSafeAreaInsets();
  const hasTabBar = useSegments()[0] === "(tabs)";
  const keyboardHeight = useKeyboardHeight();
  return Math.max(keyboardHeight, safeArea.bottom + (hasTabBar ? TAB_BAR_HEIGHT : 0));
}

function useVisibleDurationMs(): number {
  const { subscribeToScreenReaderState } = useServices();
  const [hasScreenReader, setHasScreenReader] = useState(false);
  useEffect(() => subscribeToScreenReaderState(setHasScreenReader), [subscribeToScreenReaderState]);
  return hasScreenReader ? SCREEN_READER_DURATION_MS : VISIBLE_DURATION_MS;
}

/** Shows `actionToastAtom` above every screen. A new toast replaces the previous one. */
export function ActionToast(): ReactNode {
  const [toast, setToast] = useAtom(actionToastAtom);
  const { sideInset } = useContentLayout();
  const bottom = useBottomInset();
  const durationMs = useVisibleDurationMs();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(
      `${toast.message}. ${toast.action.label} is at the bottom of the screen.`,
    );
    const timeoutId = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast, setToast, durationMs]);

  function runAction(): void {
    setToast(null);
    toast?.action.onPress();
  }

  // The guard outlasts the toast, so that a second tap cannot reach the row beneath it.
  return (
    <DoubleTapGuard
      actionKey={toast?.message}
      className="absolute min-h-16 justify-end"
      style={{ bottom, left: sideInset, right: sideInset }}
    >
      {toast && (
        <Animated.View entering={FadeInDown.duration(180)}>
          <View className="mx-5 mb-2.5 min-h-13 flex-row items-center gap-3 rounded-[26px] border border-border bg-overlay px-5 shadow-lg shadow-background">
            <Pressable
              accessibilityHint="Dismisses this message"
              onPress={() => setToast(null)}
              className="min-h-11 flex-1 justify-center py-2"
            >
              <Text numberOfLines={2}>{toast.message}</Text>
            </Pressable>
            <TextButton label={toast.action.label} onPress={runAction} />
          </View>
        </Animated.View>
      )}
    </DoubleTapGuard>
  );
}
