import type { ReactNode } from "react";

import { IconCircle } from "@/components/ui/icon-circle";
import { Menu, type MenuItem } from "@/components/ui/menu";
import type { LibraryItem } from "@/core/library/library-item";
import type { TitleSnapshot } from "@/core/titles/title";
import { useLibraryItem } from "@/hooks/use-library-item";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { useMarkAllEpisodes } from "@/hooks/use-mark-all-episodes";
import { setShowStopped } from "@/store/episodes/episode-actions";

interface TrackerMenuProps {
  show: TitleSnapshot;
}

export function TrackerMenu({ show }: TrackerMenuProps): ReactNode {
  const libraryItem = useLibraryItem(show);
  const writeLibrary = useLibraryWrite();
  const markAllEpisodes = useMarkAllEpisodes();

  function createStopItem(item: LibraryItem): MenuItem {
    const { isStopped, title } = item;
    return {
      label: isStopped ? "Resume watching" : "Stop watching",
      icon: isStopped ? "play_circle" : "stop_circle",
      onSelect: () =>
        writeLibrary(
          (store) => setShowStopped(store, item, !isStopped),
          isStopped ? `Resumed ${title}` : `Stopped watching ${title}`,
        ),
    };
  }

  const markAllItem: MenuItem = {
    label: "Mark all episodes",
    icon: "done_all",
    onSelect: () => void markAllEpisodes(show),
  };

  return (
    <Menu
      accessibilityLabel="Episode actions"
      sections={[[markAllItem], libraryItem ? [createStopItem(libraryItem)] : []]}
    >
      <IconCircle icon="more_horiz" fill="none" />
    </Menu>
  );
}
