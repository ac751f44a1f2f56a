import { useStore } from "jotai";

import type { LibraryList } from "@/core/library/library-item";
import { getTitleKey, type TitleSnapshot } from "@/core/titles/title";
import { LIST_LABELS } from "@/lib/labels";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toasts";
import { addTitle, removeTitle } from "@/store/library-actions";
import { libraryItemsAtom } from "@/store/library-atoms";

import { useLibraryWrite } from "./use-library-write";

interface ListActions {
  /** Adds `title` to `list`, or moves it there, and confirms with a toast. */
  addToList: (title: TitleSnapshot, list: LibraryList) => void;
  /** Asks first, and offers Undo afterwards. */
  confirmRemoval: (title: TitleSnapshot) => void;
}

export function useListActions(): ListActions {
  const store = useStore();
  const { showAlert } = useServices();
  const writeLibrary = useLibraryWrite();

  function addToList(title: TitleSnapshot, list: LibraryList): void {
    const previousList = store.get(libraryItemsAtom).get(getTitleKey(title))?.list;
    if (previousList !== undefined && previousList !== list) {
      writeLibrary(() => addTitle(store, title, list), `Moved to ${LIST_LABELS[list]}`);
    } else if (writeLibrary(() => addTitle(store, title, list))) {
      showToast(`Added to ${LIST_LABELS[list]}`);
    }
  }

  function confirmRemoval(title: TitleSnapshot): void {
    showAlert(`Remove “${title.title}”?`, "It will leave your library on all your devices.", [
      { text: "Cancel", style: "cancel" },
      {
        text: "Remove",
        style: "destructive",
        onPress: () => writeLibrary(() => removeTitle(store, title), `Removed ${title.title}`),
      },
    ]);
  }

  return { addToList, confirmRemoval };
}
