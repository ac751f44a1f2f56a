import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Statistics } from "@/core/history/statistics";
import { formatCount } from "@/lib/format-text";

import { Footnote } from "./footnote";

export function GenresSection({ statistics }: { statistics: Statistics }): ReactNode {
  const { genres, unknownGenreTitleCount } = statistics;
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
