import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconCircle } from "@/components/ui/icon-circle";
import { Menu, type MenuItem } from "@/components/ui/menu";
import type { TitleSnapshot } from "@/core/titles/title";
import { useLibraryItem } from "@/hooks/use-library-item";

import { useListMenuItems } from "./use-list-menu-items";

interface QuickAddButtonProps {
  title: TitleSnapshot;
  isOverArtwork?: boolean;
  extraMenuItems?: MenuItem[];
}

/** Offers both lists. Its plus becomes a checkmark in the colour of the title's list. */
export function QuickAddButton({
  title,
  isOverArtwork = false,
  extraMenuItems,
}: QuickAddButtonProps): ReactNode {
  const list = useLibraryItem(title)?.list;
  const icon = list ? "check" : "add";
  return (
    <Menu
      accessibilityLabel={`Add ${title.title}`}
      sections={[useListMenuItems(title), extraMenuItems ?? []]}
    >
      {isOverArtwork ? (
        <View className="size-11 items-center justify-center">
          <View className="size-7.5 items-center justify-center rounded-full border border-foreground/15 bg-background/70">
            <Icon name={icon} size={18} color={list} />
          </View>
        </View>
      ) : (
        <IconCircle icon={icon} color={list ?? "accent"} fill={list} />
      )}
    </Menu>
  );
}
