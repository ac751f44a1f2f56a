import { clsx } from "clsx";
import type { ReactNode } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { StarText } from "@/components/ui/star-text";
import { Text } from "@/components/ui/text";
import { formatAverageRating, joinLabel } from "@/lib/format-text";

/** The screen width that a name needs per character to fit on one line at the hero size. */
const WIDTH_PER_CHARACTER = 24;

interface HeroPageProps {
  caption: string;
  name: string;
  facts: string;
  voteAverage?: number | null;
  onPress: () => void;
  /** The buttons below the text. */
  children: ReactNode;
}

/** The text and buttons of one slide. Everything above the buttons is one touch target. */
export function HeroPage({
  caption,
  name,
  facts,
  voteAverage = null,
  onPress,
  children,
}: HeroPageProps): ReactNode {
  const isLongName = name.length * WIDTH_PER_CHARACTER > useWindowDimensions().width;
  return (
    <>
      <Pressable
        role="button"
        aria-label={joinLabel(name, facts, caption)}
        onPress={onPress}
        className="flex-1 items-center justify-end gap-1 px-6 pb-3.5 active:opacity-70"
      >
        <View className="max-w-xl rounded-xl bg-background/60 px-2.5 py-1">
          <Text variant="label" color="accent" className="text-center" numberOfLines={2}>
            {caption}
          </Text>
        </View>
        <Text
          variant="hero"
          className={clsx("max-w-xl text-center", isLongName && "text-[30px] leading-[36px]")}
          numberOfLines={2}
        >
          {name}
        </Text>
        <View className="max-w-full flex-row items-center gap-2">
          <Text
            variant="callout"
            color="secondary"
            className="shrink font-normal"
            numberOfLines={1}
          >
            {facts}
          </Text>
          {voteAverage !== null && (
            <StarText color="secondary" className="font-normal">
              {formatAverageRating(voteAverage)}
            </StarText>
          )}
        </View>
      </Pressable>
      <View className="flex-row items-center justify-center gap-2.5 px-4 pb-7">{children}</View>
    </>
  );
}
