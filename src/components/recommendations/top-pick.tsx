import type { ReactNode } from "react";
import { View } from "react-native";

import { QuickAddButton } from "@/components/titles/quick-add-button";
import { TitleRow } from "@/components/titles/title-row";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { formatReason } from "@/core/recommendations/reasons";
import type { Recommendation } from "@/core/recommendations/recommendation";
import { getGenreNames } from "@/core/titles/genres";
import { useOpenTitle } from "@/hooks/use-open-title";
import { joinLabel, joinMetadata } from "@/lib/format-text";
import { MEDIA_TYPE_LABELS } from "@/lib/labels";

import { BackdropPick } from "./backdrop-pick";
import { useNotInterestedItem } from "./use-not-interested-item";

interface TopPickProps {
  pick: Recommendation;
  /** The best pick is a card with its backdrop, and the others are rows. */
  isBest: boolean;
}

export function TopPick({ pick, isBest }: TopPickProps): ReactNode {
  const { title, seedItem } = pick;
  const openTitle = useOpenTitle();
  const notInterestedItem = useNotInterestedItem(title);
  const facts = [
    title.releaseYear,
    MEDIA_TYPE_LABELS[title.mediaType],
    getGenreNames(title.genreIds)[0],
  ];
  const reason = formatReason(seedItem);
  const quickAddButton = (
    <QuickAddButton title={title} isOverArtwork={isBest} extraMenuItems={[notInterestedItem]} />
  );

  if (isBest) {
    return (
      <Card className="mx-4 mb-1.5 rounded-2xl">
        <BackdropPick title={title} facts={joinMetadata(...facts)} reason={reason} />
        <View className="absolute top-1 right-1">{quickAddButton}</View>
      </Card>
    );
  }
  return (
    <TitleRow
      title={title}
      accessibilityLabel={joinLabel(title.title, ...facts, reason)}
      onPress={() => openTitle(title)}
      control={quickAddButton}
    >
      <Text variant="metadata" color="muted" numberOfLines={1}>
        {joinMetadata(...facts)}
      </Text>
      <Text variant="metadata" color="accent" numberOfLines={2}>
        {reason}
      </Text>
    </TitleRow>
  );
}
