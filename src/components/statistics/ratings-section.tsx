import type { ReactNode } from "react";

import { Section } from "@/components/ui/section";
import type { Statistics } from "@/core/history/statistics";
import { formatCount, formatAverageRating } from "@/lib/format-text";

import { ColumnChart } from "./column-chart";
import { Footnote } from "./footnote";

export function RatingsSection({ statistics }: { statistics: Statistics }): ReactNode {
  const { ratings, averageRating } = statistics;
  if (averageRating === null) return null;
  const columns = ratings.map(({ userRating, titleCount }) => ({
    label: String(userRating),
    value: titleCount,
    accessibilityLabel: `Rated ${userRating}, ${formatCount(titleCount, "title")}`,
  }));
  return (
    <Section icon="star" title="Your ratings">
      <ColumnChart columns={columns} />
      <Footnote>Your average is {formatAverageRating(averageRating)}.</Footnote>
    </Section>
  );
}
