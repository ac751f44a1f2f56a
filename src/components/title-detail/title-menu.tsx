import type { ReactNode } from "react";

import { useListMenuItems } from "@/components/titles/use-list-menu-items";
import { IconCircle } from "@/components/ui/icon-circle";
import { Menu, type MenuItem } from "@/components/ui/menu";
import type { TitleSnapshot } from "@/core/titles/title";
import { useLibraryItem } from "@/hooks/use-library-item";
import { useListActions } from "@/hooks/use-list-actions";
import { shareTitle } from "@/lib/external-links";

export function TitleMenu({ title }: { title: TitleSnapshot }): ReactNode {
  const isInLibrary = useLibraryItem(title) !== undefined;
  const { confirmRemoval } = useListActions();
  const listItems = useListMenuItems(title);
  const shareItem: MenuItem = {
    label: "Share",
    icon: "ios_share",
    onSelect: () => shareTitle(title),
  };
  const removeItem: MenuItem = {
    label: "Remove",
    icon: "delete",
    isDestructive: true,
    onSelect: () => confirmRemoval(title),
  };

  return (
    <Menu
      accessibilityLabel="More actions"
      sections={[listItems, [shareItem], isInLibrary ? [removeItem] : []]}
    >
      <IconCircle icon="more_horiz" fill="none" />
    </Menu>
  );
}
