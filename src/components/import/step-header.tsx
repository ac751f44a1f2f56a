import { type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

import { Text } from "@/components/ui/text";
import type { TitleSnapshot } from "@/core/titles/title";

import { PosterFan } from "./poster-fan";

interface StepHeaderProps {
  heading: string;
  message: string;
  titles?: TitleSnapshot[];
}

export function StepHeader({ heading, message, titles = [] }: StepHeaderProps): ReactNode {
  // The steps replace each other on one screen, which VoiceOver does not announce.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(heading);
  }, [heading]);

  return (
    <View className="items-center gap-1.5 px-6 pt-5">
      <PosterFan titles={titles} />
      <Text role="heading" variant="title" className="text-center">
        {heading}
      </Text>
      <Text color="muted" className="max-w-80 text-center">
        {message}
      </Text>
    </View>
  );
}
