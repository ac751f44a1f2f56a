import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import type { Statistics } from "@/core/history/statistics";
import { formatCount, formatNumber } from "@/lib/format-text";

export function StatisticCards({ statistics }: { statistics: Statistics }): ReactNode {
  const cards = [
    { icon: "movie", color: "accent", unit: "movie", count: statistics.movieCount },
    { icon: "tv", color: "watchlist", unit: "episode", count: statistics.episodeCount },
    { icon: "hourglass_empty", color: "watched", unit: "hour", count: statistics.hours },
  ] as const;

  return (
    <View className="flex-row gap-2 px-4 pt-2">
      {cards.map(({ icon, color, unit, count }) => (
        <Card
          key={unit}
          accessible
          aria-label={formatCount(count, unit)}
          className="flex-1 items-center rounded-2xl px-1 py-4"
        >
          <Icon name={icon} color={color} />
          <Text variant="title" className="mt-1.5" adjustsFontSizeToFit numberOfLines={1}>
            {formatNumber(count)}
          </Text>
          <Text variant="label" color="muted" adjustsFontSizeToFit numberOfLines={1}>
            {count === 1 ? unit : `${unit}s`}
          </Text>
        </Card>
      ))}
    </View>
  );
}
