import { clsx } from "clsx";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

export function Separator({ className }: { className?: string }): ReactNode {
  return (
    <View
      className={clsx("bg-separator", className)}
      style={{ height: StyleSheet.hairlineWidth }}
    />
  );
}
