import type { ReactNode } from "react";

import { TitleRow } from "@/components/titles/title-row";
import { Text } from "@/components/ui/text";
import { formatEpisodeCode } from "@/core/episodes/episode";
import type { UpcomingRelease } from "@/core/episodes/upcoming";
import { useOpenTitle } from "@/hooks/use-open-title";
import { formatCount, joinLabel, joinMetadata } from "@/lib/format-text";

function describeRelease({ episodes }: UpcomingRelease): string {
  const [firstEpisode] = episodes;
  if (!firstEpisode) return "Movie release";
  const code = formatEpisodeCode(firstEpisode);
  if (episodes.length > 1) return joinMetadata(code, formatCount(episodes.length, "episode"));
  if (firstEpisode.episode !== 1) return joinMetadata(code, firstEpisode.name);
  return joinMetadata(code, firstEpisode.season === 1 ? "Series premiere" : "Season premiere");
}

interface ReleaseRowProps {
  release: UpcomingRelease;
  /** When the release is due, shown at the end of the row. */
  dateLabel?: string;
}

export function ReleaseRow({ release, dateLabel }: ReleaseRowProps): ReactNode {
  const openTitle = useOpenTitle();
  const description = describeRelease(release);
  return (
    <TitleRow
      title={release.item}
      accessibilityLabel={joinLabel(release.item.title, description, dateLabel)}
      onPress={() => openTitle(release.item)}
      detail={
        dateLabel !== undefined && (
          <Text variant="metadata" color="muted" className="max-w-1/3 text-right">
            {dateLabel}
          </Text>
        )
      }
    >
      <Text variant="metadata" color="muted" numberOfLines={1}>
        {description}
      </Text>
    </TitleRow>
  );
}
