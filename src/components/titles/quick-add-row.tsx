import type { ReactNode } from "react";

import { useLibraryItem } from "@/hooks/use-library-item";
import { useOpenTitle } from "@/hooks/use-open-title";
import { joinLabel } from "@/lib/format-text";
import { describeTitle } from "@/lib/format-title";
import { LIST_LABELS } from "@/lib/labels";
import type { TitlePreview } from "@/lib/title-preview";

import { ListBadge } from "./list-badge";
import { QuickAddButton } from "./quick-add-button";
import { TitleRow } from "./title-row";
import { TitleTags } from "./title-tags";

/** A catalog title with its year, type, current list and quick-add button. */
export function QuickAddRow({ title }: { title: TitlePreview }): ReactNode {
  const list = useLibraryItem(title)?.list;
  const openTitle = useOpenTitle();
  return (
    <TitleRow
      title={title}
      accessibilityLabel={joinLabel(describeTitle(title), list && LIST_LABELS[list])}
      onPress={() => openTitle(title)}
      control={<QuickAddButton title={title} />}
    >
      <TitleTags title={title}>
        <ListBadge list={list} />
      </TitleTags>
    </TitleRow>
  );
}
