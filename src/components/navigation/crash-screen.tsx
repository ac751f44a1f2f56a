import { hide as hideSplashScreen } from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";
import type { FallbackProps } from "react-error-boundary";
import { ScrollView } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { RetryButton } from "@/components/ui/retry-button";
import { Text } from "@/components/ui/text";
import { NewerStorageError } from "@/store/storage/device-state";

const CRASH_TEXT = {
  title: "Something went wrong",
  message: "Cuemark couldn’t show this screen. Your library is still saved.",
};
const NEWER_STORAGE_TEXT = {
  title: "Update Cuemark",
  message: "A newer version saved your library. Install the latest one to open it.",
};

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  // After an error at launch, the router never gets to hide the splash screen.
  useEffect(() => hideSplashScreen(), []);

  return (
    <ScrollView className="bg-background" contentContainerClassName="grow justify-center pb-20">
      <EmptyState
        icon="error"
        {...(error instanceof NewerStorageError ? NEWER_STORAGE_TEXT : CRASH_TEXT)}
      >
        <RetryButton onPress={() => resetErrorBoundary()} />
      </EmptyState>
      <Text selectable variant="metadata" color="muted" className="px-8 text-center">
        {String(error)}
      </Text>
    </ScrollView>
  );
}
