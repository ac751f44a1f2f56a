import type { ReactNode } from "react";
import { Pressable } from "react-native";

import { IconCircle, type IconCircleProps } from "./icon-circle";

interface IconButtonProps extends IconCircleProps {
  accessibilityLabel: string;
  onPress: () => void;
}

export function IconButton({
  accessibilityLabel,
  onPress,
  ...circleProps
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="active:opacity-60"
    >
      <IconCircle {...circleProps} />
    </Pressable>
  );
}
