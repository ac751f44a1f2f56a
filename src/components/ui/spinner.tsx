import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

export function Spinner({ className }: { className?: string }): ReactNode {
  return (
    <ActivityIndicator aria-label="Loading" colorClassName="accent-muted" className={className} />
  );
}
