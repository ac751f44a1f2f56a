import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";

const MAX_COLUMN_HEIGHT = 104;
const MIN_COLUMN_HEIGHT = 3;

interface Column {
  label: string;
  value: number;
  /** Unique within the chart. */
  accessibilityLabel: string;
}

/** VoiceOver reads each column as one element. */
export function ColumnChart({ columns }: { columns: Column[] }): ReactNode {
  const maxValue = Math.max(1, ...columns.map(({ value }) => value));
  return (
    <Card className="mx-4 min-h-44 flex-row items-end rounded-2xl px-2 pt-4 pb-3">
      {columns.map(({ label, value, accessibilityLabel }) => (
        <View
          key={accessibilityLabel}
          accessible
          aria-label={accessibilityLabel}
          className="flex-1 items-center gap-1"
        >
          <Text
            variant="caption"
            color={value === maxValue ? "accent" : "secondary"}
            adjustsFontSizeToFit
            numberOfLines={1}
          >
            {value > 0 && value}
          </Text>
          <View
            className={clsx(
              "w-2/3 max-w-8 rounded",
              value === 0 && "bg-separator",
              value > 0 && value < maxValue && "bg-accent/55",
              value === maxValue && "bg-accent",
            )}
            style={{ height: Math.max(MIN_COLUMN_HEIGHT, (value / maxValue) * MAX_COLUMN_HEIGHT) }}
          />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
