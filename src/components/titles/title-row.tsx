import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Text } from "@/components/ui/text";
import type { TitleSnapshot } from "@/core/titles/title";

import { Poster } from "./poster";

export const ROW_POSTER_WIDTH = 48;

interface TitleRowProps {
  title: TitleSnapshot;
  accessibilityLabel: string;
  onPress: () => void;
  /** The lines below the title. */
  children: ReactNode;
  /** A badge or a date at the end of the pressable area. */
  detail?: ReactNode;
  /** A separate control, outside the pressable area so that VoiceOver can reach it. */
  control?: ReactNode;
}

/** A list row with a small poster. It includes the screen margin. */
export function TitleRow({
  title,
  accessibilityLabel,
  onPress,
  children,
  detail,
  control,
}: TitleRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4">
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-1.5 active:opacity-60"
      >
        <Poster title={title} width={ROW_POSTER_WIDTH} />
        <View className="flex-1 gap-0.5">
          <Text variant="row" numberOfLines={2}>
            {title.title}
          </Text>
          {children}
        </View>
        {detail}
      </Pressable>
      {control}
    </View>
  );
}
