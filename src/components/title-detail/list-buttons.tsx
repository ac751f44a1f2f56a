import type { ReactNode } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import type { LibraryList } from "@/core/library/library-item";
import type { TitleSnapshot } from "@/core/titles/title";
import { useLibraryItem } from "@/hooks/use-library-item";
import { useListActions } from "@/hooks/use-list-actions";
import { LIST_ICONS, LIST_LABELS } from "@/lib/labels";

interface ListButtonProps {
  title: TitleSnapshot;
  list: LibraryList;
}

/** Adds or moves the title to `list`. If it is already there, a press offers to remove it. */
function ListButton({ title, list }: ListButtonProps): ReactNode {
  const isSelected = useLibraryItem(title)?.list === list;
  const { addToList, confirmRemoval } = useListActions();
  return (
    <DoubleTapGuard actionKey={isSelected} className="min-w-[47%] grow">
      <Button
        label={LIST_LABELS[list]}
        icon={LIST_ICONS[list]}
        variant={isSelected ? list : "secondary"}
        isSelected={isSelected}
        className="grow px-3"
        onPress={() => (isSelected ? confirmRemoval(title) : addToList(title, list))}
      />
    </DoubleTapGuard>
  );
}

export function ListButtons({ title }: { title: TitleSnapshot }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <ListButton title={title} list="watchlist" />
      <ListButton title={title} list="watched" />
    </View>
  );
}
