import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { mergeClassNames } from "@/lib/merge-class-names";

export function Card({ className, style, ...props }: ViewProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        "overflow-hidden rounded-xl border border-border bg-card",
        className,
      )}
      style={[{ borderCurve: "continuous" }, style]}
      {...props}
    />
  );
}
