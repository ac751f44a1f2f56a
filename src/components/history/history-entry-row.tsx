import type { ReactNode } from "react";

import { Rating } from "@/components/titles/rating";
import { TitleRow } from "@/components/titles/title-row";
import { Text } from "@/components/ui/text";
import type { HistoryEntry } from "@/core/history/history";
import { useOpenTitle } from "@/hooks/use-open-title";
import { joinLabel } from "@/lib/format-text";

import { describeEntry } from "./describe-entry";

interface HistoryEntryRowProps {
  entry: HistoryEntry;
  control?: ReactNode;
}

export function HistoryEntryRow({ entry, control }: HistoryEntryRowProps): ReactNode {
  const { item } = entry;
  const openTitle = useOpenTitle();
  return (
    <TitleRow
      title={item}
      accessibilityLabel={joinLabel(item.title, describeEntry(entry))}
      onPress={() => openTitle(item)}
      detail={
        item.mediaType === "movie" && <Rating userRating={item.userRating} voteAverage={null} />
      }
      control={control}
    >
      <Text variant="metadata" color="muted" numberOfLines={2}>
        {describeEntry(entry)}
      </Text>
    </TitleRow>
  );
}
