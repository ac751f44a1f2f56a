import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { Text } from "./text";

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

/** An inline action at the end of a row, such as "See all" or "Undo". */
export function TextButton({ label, onPress, accessibilityLabel }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-11 max-w-1/2 min-w-11 justify-center active:opacity-60"
    >
      <Text variant="callout" color="accent" className="text-right">
        {label}
      </Text>
    </Pressable>
  );
}
