import { router } from "expo-router";
import type { ReactNode } from "react";

import { RecommendationCard } from "@/components/recommendations/recommendation-card";
import { QuickAddCardsSkeleton } from "@/components/titles/title-skeletons";
import { HorizontalList } from "@/components/ui/horizontal-list";
import { Section } from "@/components/ui/section";
import type { Recommendation } from "@/core/recommendations/recommendation";

import { canShowItems, type FeedList } from "./feed-list";

const MAX_CARD_COUNT = 12;

export function TopPicksSection({ topPicks }: { topPicks: FeedList<Recommendation> }): ReactNode {
  if (!canShowItems(topPicks)) return null;
  return (
    <Section
      icon="thumb_up"
      title="Top picks"
      action={{
        label: "See all",
        accessibilityLabel: "See all top picks",
        onPress: () => router.navigate("/for-you"),
      }}
    >
      {topPicks.items.length === 0 ? (
        <QuickAddCardsSkeleton />
      ) : (
        <HorizontalList
          items={topPicks.items.slice(0, MAX_CARD_COUNT)}
          getKey={({ key }) => key}
          renderItem={({ title, seedItem }) => (
            <RecommendationCard title={title} caption={`Like ${seedItem.title}`} />
          )}
        />
      )}
    </Section>
  );
}
