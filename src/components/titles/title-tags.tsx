import type { ReactNode } from "react";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Text } from "@/components/ui/text";
import type { TitleSnapshot } from "@/core/titles/title";
import { MEDIA_TYPE_LABELS } from "@/lib/labels";

interface TitleTagsProps {
  title: TitleSnapshot;
  /** Further badges. */
  children?: ReactNode;
}

/** A title's year and type badge. */
export function TitleTags({ title, children }: TitleTagsProps): ReactNode {
  return (
    <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {title.releaseYear !== null && (
        <Text variant="metadata" color="muted">
          {title.releaseYear}
        </Text>
      )}
      <Badge label={MEDIA_TYPE_LABELS[title.mediaType]} />
      {children}
    </View>
  );
}
