import { type ComponentProps, type ReactNode, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";

import { useChooseFiles } from "./use-choose-files";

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

export function ChooseFilesButton(): ReactNode {
  const chooseFiles = useChooseFiles();
  return (
    <Button
      label="Choose files"
      icon="folder_open"
      className="rounded-full"
      onPress={chooseFiles}
    />
  );
}

export function RetryButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button label="Try again" icon="refresh" className="rounded-full" onPress={onPress} />;
}
