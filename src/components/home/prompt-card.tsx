import { LinearGradient } from "expo-linear-gradient";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Poster } from "@/components/titles/poster";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ScalePressable } from "@/components/ui/scale-pressable";
import { Text } from "@/components/ui/text";
import { getTitleKey, type TitleSnapshot } from "@/core/titles/title";
import { getThemeColor } from "@/lib/theme-colors";

const MAX_POSTER_COUNT = 3;
const POSTER_WIDTH = 48;
const POSTER_ROTATION_DEGREES = 9;

function PosterStack({ titles }: { titles: TitleSnapshot[] }): ReactNode {
  const middleIndex = (titles.length - 1) / 2;
  return (
    <View className="flex-row pr-1 pl-5">
      {titles.map((title, index) => (
        <View
          key={getTitleKey(title)}
          className="-ml-4"
          style={{
            transform: [{ rotate: `${(index - middleIndex) * POSTER_ROTATION_DEGREES}deg` }],
          }}
        >
          <Poster title={title} width={POSTER_WIDTH} />
        </View>
      ))}
    </View>
  );
}

interface PromptCardProps {
  heading: string;
  message: string;
  /** The first few are shown as posters. */
  titles: TitleSnapshot[];
  href: Href;
}

/** A card that leads from Home to another screen. */
export function PromptCard({ heading, message, titles, href }: PromptCardProps): ReactNode {
  const accentColor = getThemeColor("accent");
  return (
    <View className="px-4 pt-6">
      <ScalePressable
        aria-label={heading}
        accessibilityHint={message}
        onPress={() => router.navigate(href)}
      >
        <Card className="min-h-26 flex-row items-center gap-2 p-4">
          <LinearGradient
            colors={[`${accentColor}2e`, `${accentColor}00`]}
            start={{ x: 0, y: 0 }}
            end={{ x: 0.8, y: 0.6 }}
            style={StyleSheet.absoluteFill}
          />
          <View className="flex-1 gap-0.5">
            <Text variant="section">{heading}</Text>
            <Text variant="metadata" color="secondary">
              {message}
            </Text>
          </View>
          {titles.length > 0 ? (
            <PosterStack titles={titles.slice(0, MAX_POSTER_COUNT)} />
          ) : (
            <Icon name="chevron_right" color="muted" />
          )}
        </Card>
      </ScalePressable>
    </View>
  );
}
