import { router } from "expo-router";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { PillButton } from "@/components/ui/pill-button";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";

export function NotFoundScreen(): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="link_off"
        title="Page not found"
        message="This link is incomplete, or what it pointed to is gone."
      >
        <PillButton label="Go to Home" icon="home" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </ScreenScrollView>
  );
}
