import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/components/ui/card";
import { Separator } from "@/components/ui/separator";
import { Text } from "@/components/ui/text";
import { getImportTotals, type ImportPlan } from "@/core/imports/import-plan";
import { formatCount, formatNumber, joinLabel, joinMetadata } from "@/lib/format-text";
import type { ContentColor } from "@/lib/theme-colors";

interface TotalProps {
  label: string;
  count: number;
  color: ContentColor;
}

function Total({ label, count, color }: TotalProps): ReactNode {
  return (
    <View
      accessible
      aria-label={joinLabel(label, formatNumber(count))}
      className="grow items-center px-1"
    >
      <Text variant="title" color={count > 0 ? color : "muted"}>
        {formatNumber(count)}
      </Text>
      <Text variant="metadata" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function TotalsCard({ plan }: { plan: ImportPlan }): ReactNode {
  const { watchedCount, watchlistCount, ratingCount, episodeCount } = getImportTotals(plan);
  const dismissalCount = plan.dismissalChanges.length;
  const settingCount = plan.settingChanges.length;
  const otherChanges = joinMetadata(
    dismissalCount > 0 && `${formatNumber(dismissalCount)} marked Not interested`,
    settingCount > 0 && `Includes ${formatCount(settingCount, "setting")}`,
  );
  return (
    <Card className="mx-4 mt-5">
      <View className="flex-row flex-wrap gap-y-3 px-1 py-3.5">
        <View className="grow flex-row">
          <Total label="Watched" count={watchedCount} color="watched" />
          <Total label="Watchlist" count={watchlistCount} color="watchlist" />
        </View>
        <View className="grow flex-row">
          <Total label="Ratings" count={ratingCount} color="accent" />
          <Total label="Episodes" count={episodeCount} color="foreground" />
        </View>
      </View>
      {otherChanges !== "" && (
        <>
          <Separator className="mx-4" />
          <Text variant="metadata" color="muted" className="px-4 py-3 text-center">
            {otherChanges}
          </Text>
        </>
      )}
    </Card>
  );
}
