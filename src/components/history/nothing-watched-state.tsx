import type { ReactNode } from "react";

import { AddTitlesButtons } from "@/components/library/add-titles-buttons";
import { EmptyState } from "@/components/ui/empty-state";
import type { IconName } from "@/components/ui/icon";

interface NothingWatchedStateProps {
  icon: IconName;
  message: string;
}

export function NothingWatchedState({ icon, message }: NothingWatchedStateProps): ReactNode {
  return (
    <EmptyState icon={icon} title="Nothing watched yet" message={message}>
      <AddTitlesButtons />
    </EmptyState>
  );
}
