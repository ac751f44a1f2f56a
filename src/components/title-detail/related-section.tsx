import type { ReactNode } from "react";

import { QuickAddCard } from "@/components/titles/quick-add-card";
import { HorizontalList } from "@/components/ui/horizontal-list";
import { Section } from "@/components/ui/section";
import { getTitleKey, type TitleSummary } from "@/core/titles/title";

export function RelatedSection({ titles }: { titles: readonly TitleSummary[] }): ReactNode {
  if (titles.length === 0) return null;
  return (
    <Section icon="thumb_up" title="More like this">
      <HorizontalList
        items={titles}
        getKey={getTitleKey}
        renderItem={(title) => <QuickAddCard title={title} />}
      />
    </Section>
  );
}
