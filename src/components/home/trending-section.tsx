import type { ReactNode } from "react";

import { QuickAddCard } from "@/components/titles/quick-add-card";
import { QuickAddCardsSkeleton } from "@/components/titles/title-skeletons";
import { HorizontalList } from "@/components/ui/horizontal-list";
import { Section } from "@/components/ui/section";
import { getGenreNames } from "@/core/titles/genres";
import { getTitleKey, type MediaType, type TitleSummary } from "@/core/titles/title";

import type { FeedList } from "./feed-list";

const HEADINGS: Record<MediaType, string> = { movie: "Trending movies", tv: "Trending shows" };

interface TrendingSectionProps {
  trending: FeedList<TitleSummary>;
  mediaType: MediaType;
}

export function TrendingSection({ trending, mediaType }: TrendingSectionProps): ReactNode {
  const titles = trending.items.filter((title) => title.mediaType === mediaType);
  if (titles.length === 0 && !trending.isLoading) return null;

  return (
    <Section icon={mediaType} title={HEADINGS[mediaType]}>
      {trending.isLoading ? (
        <QuickAddCardsSkeleton />
      ) : (
        <HorizontalList
          items={titles}
          getKey={getTitleKey}
          renderItem={(title) => (
            <QuickAddCard title={title} caption={getGenreNames(title.genreIds)[0]} />
          )}
        />
      )}
    </Section>
  );
}
