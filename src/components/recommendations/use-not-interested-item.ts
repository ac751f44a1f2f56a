import type { MenuItem } from "@/components/ui/menu";
import type { TitleSnapshot } from "@/core/titles/title";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { dismissTitle } from "@/store/library-actions";

export function useNotInterestedItem(title: TitleSnapshot): MenuItem {
  const writeLibrary = useLibraryWrite();
  return {
    label: "Not interested",
    icon: "visibility_off",
    onSelect: () => writeLibrary((store) => dismissTitle(store, title), `Dismissed ${title.title}`),
  };
}
