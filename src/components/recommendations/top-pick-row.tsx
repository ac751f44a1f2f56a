import type { ReactNode } from "react";

import { QuickAddButton } from "@/components/titles/quick-add-button";
import { TitleRow } from "@/components/titles/title-row";
import { Text } from "@/components/ui/text";
import { formatReason } from "@/core/recommendations/reasons";
import type { Recommendation } from "@/core/recommendations/recommendation";
import { getGenreNames } from "@/core/titles/genres";
import { useOpenTitle } from "@/hooks/use-open-title";
import { joinLabel, joinMetadata } from "@/lib/format-text";
import { MEDIA_TYPE_LABELS } from "@/lib/labels";

import { useNotInterestedItem } from "./use-not-interested-item";

export function TopPickRow({ pick }: { pick: Recommendation }): ReactNode {
  const { title, seedItem } = pick;
  const openTitle = useOpenTitle();
  const notInterestedItem = useNotInterestedItem(title);
  const facts = [
    title.releaseYear,
    MEDIA_TYPE_LABELS[title.mediaType],
    getGenreNames(title.genreIds)[0],
  ];
  const reason = formatReason(seedItem);

  return (
    <TitleRow
      title={title}
      accessibilityLabel={joinLabel(title.title, ...facts, reason)}
      onPress={() => openTitle(title)}
      control={<QuickAddButton title={title} extraMenuItems={[notInterestedItem]} />}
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
