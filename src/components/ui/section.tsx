import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TextButton, type TextButtonProps } from "./text-button";

interface SectionProps {
  icon: IconName;
  title: string;
  action?: TextButtonProps;
  children?: ReactNode;
}

/** A titled part of a screen, with the gap above it. `children` add their own screen margin. */
export function Section({ icon, title, action, children }: SectionProps): ReactNode {
  return (
    <View className="gap-1 pt-4">
      <View className="min-h-11 flex-row items-center gap-2 px-4">
        <Icon name={icon} color="accent" />
        <Text role="heading" variant="section" className="flex-1" numberOfLines={2}>
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      {children}
    </View>
  );
}
