import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./text";

const FILL_CLASS_NAMES = {
  muted: "bg-separator",
  accent: "bg-accent/15",
  watchlist: "bg-watchlist/15",
  watched: "bg-watched/15",
};

interface BadgeProps {
  label: string;
  color?: keyof typeof FILL_CLASS_NAMES;
}

export function Badge({ label, color = "muted" }: BadgeProps): ReactNode {
  return (
    <View className={clsx("rounded-full px-2 py-0.5", FILL_CLASS_NAMES[color])}>
      <Text variant="caption" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
