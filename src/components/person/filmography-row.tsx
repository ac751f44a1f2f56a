import type { ReactNode } from "react";

import { ListBadge } from "@/components/titles/list-badge";
import { TitleRow } from "@/components/titles/title-row";
import { Text } from "@/components/ui/text";
import type { FilmographyEntry } from "@/core/credits/filmography";
import { formatRoles } from "@/core/credits/roles";
import { useLibraryItem } from "@/hooks/use-library-item";
import { useOpenTitle } from "@/hooks/use-open-title";
import { joinLabel, joinMetadata } from "@/lib/format-text";
import { LIST_LABELS, MEDIA_TYPE_LABELS } from "@/lib/labels";

export function FilmographyRow({ entry }: { entry: FilmographyEntry }): ReactNode {
  const list = useLibraryItem(entry)?.list;
  const openTitle = useOpenTitle();
  const facts = [
    entry.releaseYear,
    entry.mediaType === "tv" && MEDIA_TYPE_LABELS.tv,
    formatRoles(entry.roles),
  ];
  return (
    <TitleRow
      title={entry}
      accessibilityLabel={joinLabel(entry.title, ...facts, list && LIST_LABELS[list])}
      onPress={() => openTitle(entry)}
      detail={<ListBadge list={list} />}
    >
      <Text variant="metadata" color="muted" numberOfLines={2}>
        {joinMetadata(...facts)}
      </Text>
    </TitleRow>
  );
}
