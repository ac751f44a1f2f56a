import type { ReactNode } from "react";
import { View } from "react-native";

import { HeroTitle } from "@/components/detail/hero-title";
import { StarText } from "@/components/ui/star-text";
import { Text } from "@/components/ui/text";
import { getGenreNames } from "@/core/titles/genres";
import type { TitleSnapshot } from "@/core/titles/title";
import type { TitleDetail } from "@/core/titles/title-detail";
import { formatCount, formatRuntime, formatAverageRating, joinMetadata } from "@/lib/format-text";

function CommunityRating({ voteAverage }: { voteAverage: number }): ReactNode {
  const ratingText = formatAverageRating(voteAverage);
  return (
    <View accessible aria-label={`Community rating ${ratingText} out of 10`}>
      <StarText starSize={14} color="accent">
        {ratingText}
      </StarText>
    </View>
  );
}

interface TitleHeadingProps {
  title: TitleSnapshot & Partial<TitleDetail>;
}

/** The lines below the title have a fixed height, so it does not move when details arrive. */
export function TitleHeading({ title }: TitleHeadingProps): ReactNode {
  const { tagline, voteAverage, releaseYear, runtimeMinutes, seasonCount, genreIds = [] } = title;
  return (
    <View className="gap-1">
      {tagline && (
        <Text color="secondary" className="leading-5" numberOfLines={2}>
          {tagline}
        </Text>
      )}
      <HeroTitle title={title.title} />
      <View className="min-h-5 flex-row items-center gap-2.5">
        {voteAverage !== null && <CommunityRating voteAverage={voteAverage} />}
        <Text variant="callout" color="secondary" className="shrink">
          {joinMetadata(
            releaseYear,
            runtimeMinutes && formatRuntime(runtimeMinutes),
            seasonCount && formatCount(seasonCount, "season"),
          )}
        </Text>
      </View>
      <Text variant="metadata" color="muted" className="min-h-4.5">
        {getGenreNames(genreIds).join(", ")}
      </Text>
    </View>
  );
}
