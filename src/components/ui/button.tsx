import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { mergeClassNames } from "@/lib/merge-class-names";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const VARIANTS = {
  primary: { className: "bg-accent", contentColor: "on-accent" },
  secondary: { className: "bg-separator", contentColor: "foreground" },
  plain: { className: "", contentColor: "accent" },
  destructive: { className: "bg-destructive-solid", contentColor: "foreground" },
  watchlist: { className: "border border-watchlist/40 bg-watchlist/15", contentColor: "watchlist" },
  watched: { className: "border border-watched/40 bg-watched/15", contentColor: "watched" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isSelected?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isSelected,
  accessibilityLabel,
  className,
}: ButtonProps): ReactNode {
  const { contentColor } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={mergeClassNames(
        "min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-5 py-2 active:opacity-70",
        VARIANTS[variant].className,
        isDisabled && "opacity-40",
        className,
      )}
      style={{ borderCurve: "continuous" }}
    >
      {icon && <Icon name={icon} color={contentColor} />}
      <Text variant="row" color={contentColor} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
