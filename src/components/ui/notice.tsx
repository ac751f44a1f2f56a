import type { ReactNode } from "react";
import { View } from "react-native";

import { mergeClassNames } from "@/lib/merge-class-names";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { TextButton, type TextButtonProps } from "./text-button";

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: TextButtonProps;
  className?: string;
}

/** A banner or an inline retry, shown among other content. It includes the screen margin. */
export function Notice({ icon, title, message, action, className }: NoticeProps): ReactNode {
  return (
    <Card className={mergeClassNames("mx-4 flex-row items-center gap-3 px-4", className)}>
      <Icon name={icon} color="accent" />
      <View accessible className="flex-1 py-3">
        <Text className="font-medium">{title}</Text>
        {message !== undefined && (
          <Text variant="metadata" color="muted">
            {message}
          </Text>
        )}
      </View>
      {action && <TextButton {...action} />}
    </Card>
  );
}
