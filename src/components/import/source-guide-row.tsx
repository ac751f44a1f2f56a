import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { Text } from "@/components/ui/text";

import type { SourceGuide } from "./source-guides";

interface SourceGuideRowProps {
  guide: SourceGuide;
  isExpanded: boolean;
  onToggle: () => void;
}

export function SourceGuideRow({ guide, isExpanded, onToggle }: SourceGuideRowProps): ReactNode {
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onToggle}
        className="flex-row items-center gap-3 px-4 py-2.5 active:bg-separator"
      >
        <IconCircle icon={guide.icon} color="accent" fill="accent" />
        <View className="flex-1">
          <Text variant="row">{guide.name}</Text>
          <Text variant="metadata" color="muted">
            {guide.contents}
          </Text>
        </View>
        <Icon name={isExpanded ? "keyboard_arrow_up" : "keyboard_arrow_down"} color="muted" />
      </Pressable>
      {isExpanded && (
        <View className="gap-2.5 px-4 pb-4">
          {guide.steps.map((step, index) => (
            <View key={step} accessible className="flex-row gap-3">
              <Text color="accent" className="w-11 text-center font-serif">
                {index + 1}
              </Text>
              <Text color="secondary" className="flex-1">
                {step}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
