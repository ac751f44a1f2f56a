import type { MenuItem } from "@/components/ui/menu";
import type { LibraryList } from "@/core/library/library-item";
import type { TitleSnapshot } from "@/core/titles/title";
import { useLibraryItem } from "@/hooks/use-library-item";
import { useListActions } from "@/hooks/use-list-actions";
import { LIST_ICONS, LIST_LABELS } from "@/lib/labels";

const MENU_LISTS: LibraryList[] = ["watchlist", "watched"];

/** Returns the "Watchlist" and "Watched" menu items, with the title's current list checked. */
export function useListMenuItems(title: TitleSnapshot): MenuItem[] {
  const currentList = useLibraryItem(title)?.list;
  const { addToList } = useListActions();
  return MENU_LISTS.map((list) => ({
    label: LIST_LABELS[list],
    icon: LIST_ICONS[list],
    isChecked: list === currentList,
    onSelect: () => addToList(title, list),
  }));
}
