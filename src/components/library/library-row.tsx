import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ShowProgressLine } from "@/components/episodes/show-progress-line";
import { ShowStatusBadge } from "@/components/episodes/show-status-badge";
import { Poster } from "@/components/titles/poster";
import { getRatingLabel, Rating } from "@/components/titles/rating";
import { TitleTags } from "@/components/titles/title-tags";
import { Separator } from "@/components/ui/separator";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";
import { getOtherList } from "@/core/library/library-filter";
import type { LibraryItem } from "@/core/library/library-item";
import { useListActions } from "@/hooks/use-list-actions";
import { useOpenTitle } from "@/hooks/use-open-title";
import { describeProgress } from "@/lib/format-progress";
import { joinLabel } from "@/lib/format-text";
import { describeTitle } from "@/lib/format-title";
import { LIST_ICONS, LIST_LABELS } from "@/lib/labels";
import { showProgressAtom } from "@/store/episodes/show-progress-atoms";

interface LibraryRowProps {
  item: LibraryItem;
}

interface ItemRowProps extends LibraryRowProps {
  progressLabel?: string | null;
}

function ItemRow({ item, progressLabel }: ItemRowProps): ReactNode {
  const openTitle = useOpenTitle();
  const { addToList, confirmRemoval } = useListActions();
  const otherList = getOtherList(item.list);
  const isShow = item.mediaType === "tv";

  return (
    <SwipeRow
      itemKey={item.key}
      accessibilityLabel={joinLabel(describeTitle(item), getRatingLabel(item), progressLabel)}
      onPress={() => openTitle(item)}
      actions={[
        {
          label: `Move to ${LIST_LABELS[otherList]}`,
          icon: LIST_ICONS[otherList],
          color: otherList,
          onPress: () => addToList(item, otherList),
        },
        {
          label: "Remove",
          icon: "delete",
          color: "destructive",
          onPress: () => confirmRemoval(item),
        },
      ]}
    >
      <View className="flex-row gap-3 px-4 py-2">
        <Poster title={item} width={56} />
        <View className="flex-1 justify-center gap-1">
          <View className="flex-row items-start gap-3">
            <Text variant="row" className="flex-1" numberOfLines={2}>
              {item.title}
            </Text>
            <Rating userRating={item.userRating} voteAverage={item.voteAverage} />
          </View>
          <TitleTags title={item}>{isShow && <ShowStatusBadge tmdbId={item.tmdbId} />}</TitleTags>
          {isShow && <ShowProgressLine tmdbId={item.tmdbId} />}
        </View>
      </View>
      <Separator className="mr-4 ml-21" />
    </SwipeRow>
  );
}

function ShowRow({ item }: LibraryRowProps): ReactNode {
  const progress = useAtomValue(showProgressAtom(item.tmdbId));
  return <ItemRow item={item} progressLabel={describeProgress(progress, item.isStopped)} />;
}

export function LibraryRow({ item }: LibraryRowProps): ReactNode {
  return item.mediaType === "tv" ? <ShowRow item={item} /> : <ItemRow item={item} />;
}
