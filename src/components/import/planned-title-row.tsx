import type { ReactNode } from "react";

import { ListBadge } from "@/components/titles/list-badge";
import { getRatingLabel, Rating } from "@/components/titles/rating";
import { TitleRow } from "@/components/titles/title-row";
import { TitleTags } from "@/components/titles/title-tags";
import { Text } from "@/components/ui/text";
import type { ItemPlan } from "@/core/imports/item-plan";
import { useOpenTitle } from "@/hooks/use-open-title";
import { formatCount, joinLabel, joinMetadata } from "@/lib/format-text";
import { describeTitle } from "@/lib/format-title";
import { LIST_LABELS } from "@/lib/labels";

function describeChanges({ itemChange, newRating, newMarks }: ItemPlan): string {
  const isAdded = itemChange === "added";
  return joinMetadata(
    itemChange === "movedToWatched" && "Moves from your Watchlist",
    itemChange === "dated" && "Adds the watch date",
    !isAdded && newRating !== null && "Adds your rating",
    newMarks.length > 0 && formatCount(newMarks.length, isAdded ? "episode" : "more episode"),
  );
}

export function PlannedTitleRow({ itemPlan }: { itemPlan: ItemPlan }): ReactNode {
  const openTitle = useOpenTitle();
  const { item, newRating } = itemPlan;
  const ratings = { userRating: newRating, voteAverage: null };
  const changes = describeChanges(itemPlan);
  return (
    <TitleRow
      title={item}
      accessibilityLabel={joinLabel(
        describeTitle(item),
        LIST_LABELS[item.list],
        getRatingLabel(ratings),
        changes,
      )}
      onPress={() => openTitle(item)}
      detail={<Rating {...ratings} />}
    >
      <TitleTags title={item}>
        <ListBadge list={item.list} />
      </TitleTags>
      {changes !== "" && (
        <Text variant="metadata" color="muted">
          {changes}
        </Text>
      )}
    </TitleRow>
  );
}
