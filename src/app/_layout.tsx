import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ActionToast } from "@/components/navigation/action-toast";
import { RootStack } from "@/components/navigation/root-stack";
import { useBackgroundWork } from "@/hooks/use-background-work";
import { useDeviceState } from "@/hooks/use-device-state";
import { useLibraryReplacement } from "@/hooks/use-library-replacement";

/** A screen that a link opens gets the tabs beneath it, so that it has a back button. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  useDeviceState();
  useLibraryReplacement();
  useBackgroundWork();
  return (
    <GestureHandlerRootView>
      {/* Preloading can flash the keyboard at launch (react-native-keyboard-controller#1077). */}
      <KeyboardProvider preload={false}>
        <StatusBar style="light" />
        <RootStack />
        <ActionToast />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
