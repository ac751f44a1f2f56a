import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

/** Below this height, a full top margin would push the buttons under the tab bar. */
const SHORT_WINDOW_HEIGHT = 750;
const CARD_CLASS_NAME = "absolute h-27 w-18 rounded-xl border border-border bg-card";

function CardStack({ icon }: { icon: IconName }): ReactNode {
  return (
    <View className="h-32 w-48 items-center">
      <View className={`${CARD_CLASS_NAME} top-2 left-3 -rotate-10`} />
      <View className={`${CARD_CLASS_NAME} top-2 right-3 rotate-10`} />
      <View className="h-27 w-18 rounded-xl bg-card">
        <View className="flex-1 items-center justify-center rounded-xl border border-accent/30 bg-accent/10">
          <Icon name={icon} size={32} color="accent" />
        </View>
      </View>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has no content to show: empty, offline or failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <View className={clsx("items-center px-6 pb-8", isShortWindow ? "pt-4" : "pt-20")}>
      <CardStack icon={icon} />
      <Text
        role="heading"
        variant="title"
        className="mt-3 max-w-full text-center"
        numberOfLines={3}
      >
        {title}
      </Text>
      <Text color="muted" className="mt-1.5 max-w-68 text-center">
        {message}
      </Text>
      <View className="mt-5 gap-1">{children}</View>
    </View>
  );
}
