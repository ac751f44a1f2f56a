import type { ReactNode } from "react";

import { PillButton } from "./pill-button";

export function RetryButton({ onPress }: { onPress: () => void }): ReactNode {
  return <PillButton label="Try again" icon="refresh" onPress={onPress} />;
}
