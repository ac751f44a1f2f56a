import type { ReactNode } from "react";

import { HorizontalList } from "@/components/ui/horizontal-list";
import { Section } from "@/components/ui/section";
import type { ForYouPage } from "@/core/recommendations/for-you-page";
import { formatReason } from "@/core/recommendations/reasons";
import { LIST_ICONS } from "@/lib/labels";

import { RecommendationCard } from "./recommendation-card";
import { TopPick } from "./top-pick";

export function ForYouSections({ topPicks, becauseRows }: ForYouPage): ReactNode {
  return (
    <>
      <Section icon="thumb_up" title="Top picks">
        {topPicks.map((pick, index) => (
          <TopPick key={pick.key} pick={pick} isBest={index === 0} />
        ))}
      </Section>
      {becauseRows.map(({ seedItem, recommendations }) => (
        <Section key={seedItem.key} icon={LIST_ICONS[seedItem.list]} title={formatReason(seedItem)}>
          <HorizontalList
            items={recommendations}
            getKey={({ key }) => key}
            renderItem={({ title }) => <RecommendationCard title={title} />}
          />
        </Section>
      ))}
    </>
  );
}
