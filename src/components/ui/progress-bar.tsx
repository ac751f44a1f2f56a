import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/lib/merge-class-names";

interface ProgressBarProps {
  value: number;
  total: number;
  className?: string;
}

/** Turns green when complete. It is hidden from VoiceOver, so state the figures in text too. */
export function ProgressBar({ value, total, className }: ProgressBarProps): ReactNode {
  const fraction = total > 0 ? value / total : 0;
  return (
    <View
      aria-hidden
      className={mergeClassNames("h-1 overflow-hidden rounded-full bg-separator", className)}
    >
      <View
        className={clsx("h-full", fraction >= 1 ? "bg-watched" : "bg-accent")}
        style={{ width: `${fraction * 100}%` }}
      />
    </View>
  );
}
