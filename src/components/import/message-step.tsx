import { type ComponentProps, type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";

/** A step that says what happened, with buttons for what to do next. */
export function MessageStep(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { title } = props;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <ScreenScrollView>
      <EmptyState {...props} />
    </ScreenScrollView>
  );
}
