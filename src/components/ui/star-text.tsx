import type { ReactNode } from "react";
import { View } from "react-native";

import type { ContentColor } from "@/lib/theme-colors";

import { Icon } from "./icon";
import { Text, type TextProps } from "./text";

interface StarTextProps extends TextProps {
  starColor?: ContentColor;
  starSize?: number;
}

/** A star followed by the text of a rating. */
export function StarText({
  starColor = "accent",
  starSize = 13,
  ...textProps
}: StarTextProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="star_filled" size={starSize} color={starColor} />
      <Text variant="callout" {...textProps} />
    </View>
  );
}
