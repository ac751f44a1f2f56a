import { router } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";

export function NotFoundScreen(): ReactNode {
  return (
    <ScreenScrollView>
      <EmptyState
        icon="link_off"
        title="Page not found"
        message="This link is incomplete, or what it pointed to is gone."
      >
        <Button
          label="Go to Home"
          icon="home"
          className="rounded-full"
          onPress={() => router.dismissTo("/")}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
