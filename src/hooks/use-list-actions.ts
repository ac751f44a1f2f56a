import { onlineManager } from "@tanstack/react-query";
import { useStore } from "jotai";

import { getOtherList } from "@/core/library/library-filter";
import type { LibraryList } from "@/core/library/library-item";
import type { TitleSnapshot } from "@/core/titles/title";
import { LIST_LABELS } from "@/lib/labels";
import { useServices } from "@/lib/services";
import { actionToastAtom, showToast } from "@/lib/toasts";
import { showProgressAtom } from "@/store/episodes/show-progress-atoms";
import { addTitle, findLibraryItem, removeTitle } from "@/store/library-actions";

import { useLibraryWrite } from "./use-library-write";
import { useMarkAllEpisodes } from "./use-mark-all-episodes";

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
  const markAllEpisodes = useMarkAllEpisodes();

  function canMarkAllEpisodes({ mediaType, tmdbId }: TitleSnapshot): boolean {
    return (
      mediaType === "tv" &&
      onlineManager.isOnline() &&
      store.get(showProgressAtom(tmdbId)).status !== "caughtUp"
    );
  }

  function addToList(title: TitleSnapshot, list: LibraryList): void {
    const isMove = findLibraryItem(store, title)?.list === getOtherList(list);
    const message = `${isMove ? "Moved" : "Added"} to ${LIST_LABELS[list]}`;
    const isSaved = writeLibrary(() => addTitle(store, title, list), isMove ? message : undefined);
    if (!isSaved) return;

    if (list === "watched" && canMarkAllEpisodes(title)) {
      const action = { label: "Mark all episodes", onPress: () => void markAllEpisodes(title) };
      store.set(actionToastAtom, { message, action });
    } else if (!isMove) {
      showToast(message);
    }
  }

  function confirmRemoval(title: TitleSnapshot): void {
    showAlert(
      `Remove “${title.title}”?`,
      "Any rating and progress come back if you add it again.",
      [
        { text: "Cancel", style: "cancel" },
        {
          text: "Remove",
          style: "destructive",
          onPress: () => writeLibrary(() => removeTitle(store, title), `Removed ${title.title}`),
        },
      ],
    );
  }

  return { addToList, confirmRemoval };
}
