import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import { POSTER_ASPECT_RATIO } from "@/components/titles/poster";
import { ROW_POSTER_WIDTH } from "@/components/titles/title-row";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { joinLabel } from "@/lib/format-text";

const ROW_CLASS_NAME = "flex-row items-center gap-3 px-4 py-1.5";

interface ReasonRowProps {
  icon: IconName;
  name: string;
  reason: string;
  detail?: string;
  onPress?: () => void;
}

/** A file, row or title that the import omits, with the reason. */
export function ReasonRow({ icon, name, reason, detail, onPress }: ReasonRowProps): ReactNode {
  const label = joinLabel(name, reason, detail);
  const content = (
    <>
      <Card
        className="items-center justify-center rounded-lg"
        style={{ width: ROW_POSTER_WIDTH, aspectRatio: POSTER_ASPECT_RATIO }}
      >
        <Icon name={icon} size={22} color={onPress ? "accent" : "muted"} />
      </Card>
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="metadata" color="secondary" numberOfLines={8}>
          {reason}
        </Text>
        {detail !== undefined && (
          <Text variant="metadata" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} className={ROW_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`${ROW_CLASS_NAME} active:opacity-60`}
    >
      {content}
      <Icon name="chevron_right" color="muted" />
    </Pressable>
  );
}
