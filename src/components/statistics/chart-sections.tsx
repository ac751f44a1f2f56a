import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Statistics } from "@/core/history/statistics";
import { formatMonth, formatMonthInitial } from "@/lib/format-date";
import { formatCount, formatAverageRating } from "@/lib/format-text";

import { ColumnChart } from "./column-chart";
import { Footnote } from "./footnote";

interface ChartSectionProps {
  statistics: Statistics;
}

export function MonthsSection({
  statistics,
  title,
}: ChartSectionProps & { title: string }): ReactNode {
  const columns = statistics.months.map(({ month, hours }) => ({
    label: formatMonthInitial(month),
    value: hours,
    accessibilityLabel: `${formatMonth(month)}, ${formatCount(hours, "hour")}`,
  }));
  return (
    <Section icon="calendar_month" title={title}>
      <ColumnChart columns={columns} />
      {statistics.undatedCount > 0 && (
        <Footnote>
          Leaves out{" "}
          {formatCount(statistics.undatedCount, "movie or episode", "movies or episodes")} without a
          watch date.
        </Footnote>
      )}
    </Section>
  );
}

export function RatingsSection({
  statistics: { ratings, averageRating },
}: ChartSectionProps): ReactNode {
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

export function GenresSection({
  statistics: { genres, unknownGenreTitleCount },
}: ChartSectionProps): ReactNode {
  const [topGenre] = genres;
  if (!topGenre && unknownGenreTitleCount === 0) return null;
  return (
    <Section icon="category" title="Genres">
      {topGenre && (
        <Card className="mx-4 gap-3.5 rounded-2xl p-4">
          {genres.map(({ name, titleCount }) => (
            <View
              key={name}
              accessible
              aria-label={`${name}, ${formatCount(titleCount, "title")}`}
              className="gap-1.5"
            >
              <View className="flex-row items-baseline gap-3">
                <Text variant="callout" className="flex-1">
                  {name}
                </Text>
                <Text variant="metadata" color="muted">
                  {formatCount(titleCount, "title")}
                </Text>
              </View>
              <View
                className="h-1.5 rounded-full bg-accent"
                style={{ width: `${(titleCount / topGenre.titleCount) * 100}%` }}
              />
            </View>
          ))}
        </Card>
      )}
      {unknownGenreTitleCount > 0 && (
        <Footnote>
          The genres of {formatCount(unknownGenreTitleCount, "title")} aren’t known yet.
        </Footnote>
      )}
    </Section>
  );
}
