import type { ReactNode } from "react";

import { useNotInterestedItem } from "@/components/recommendations/use-not-interested-item";
import { useListMenuItems } from "@/components/titles/use-list-menu-items";
import { DoubleTapGuard } from "@/components/ui/double-tap-guard";
import { IconCircle } from "@/components/ui/icon-circle";
import { Menu } from "@/components/ui/menu";
import { PillButton } from "@/components/ui/pill-button";
import { getGenreNames } from "@/core/titles/genres";
import type { TitleSummary } from "@/core/titles/title";
import { useLibraryItem } from "@/hooks/use-library-item";
import { useListActions } from "@/hooks/use-list-actions";
import { useOpenTitle } from "@/hooks/use-open-title";
import { joinMetadata } from "@/lib/format-text";
import { LIST_LABELS } from "@/lib/labels";

import { HeroPage } from "./hero-page";
import type { TitleSlide } from "./hero-sections";

function WatchlistButton({ title }: { title: TitleSummary }): ReactNode {
  const list = useLibraryItem(title)?.list;
  const { addToList, confirmRemoval } = useListActions();

  return (
    <DoubleTapGuard actionKey={list}>
      {list ? (
        <PillButton
          label={LIST_LABELS[list]}
          accessibilityLabel={`Remove ${title.title} from ${LIST_LABELS[list]}`}
          icon="check"
          variant={list}
          className="min-w-38"
          onPress={() => confirmRemoval(title)}
        />
      ) : (
        <PillButton
          label={LIST_LABELS.watchlist}
          accessibilityLabel={`Add ${title.title} to Watchlist`}
          icon="add"
          className="min-w-38"
          onPress={() => addToList(title, "watchlist")}
        />
      )}
    </DoubleTapGuard>
  );
}

export function HeroTitlePage({ slide }: { slide: TitleSlide }): ReactNode {
  const title = slide.subject;
  const openTitle = useOpenTitle();
  const listMenuItems = useListMenuItems(title);
  const notInterestedItem = useNotInterestedItem(title);

  return (
    <HeroPage
      caption={slide.caption}
      name={title.title}
      facts={joinMetadata(title.releaseYear, getGenreNames(title.genreIds)[0])}
      voteAverage={title.voteAverage}
      onPress={() => openTitle(title)}
    >
      <WatchlistButton title={title} />
      <Menu
        accessibilityLabel={`More options for ${title.title}`}
        sections={[listMenuItems, slide.kind === "recommendation" ? [notInterestedItem] : []]}
      >
        <IconCircle icon="more_horiz" />
      </Menu>
    </HeroPage>
  );
}
