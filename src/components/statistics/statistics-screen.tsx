import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";

import { NothingWatchedState } from "@/components/history/nothing-watched-state";
import { ChipRow, ChoiceChips } from "@/components/ui/chip";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { getStatistics, getWatchYears } from "@/core/history/statistics";
import type { WatchedTitle } from "@/core/history/watch-totals";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { formatCount } from "@/lib/format-text";
import { todayAtom } from "@/store/environment";
import { watchedTitlesAtom } from "@/store/history/watched-title-atoms";

import { Footnote } from "./footnote";
import { GenresSection } from "./genres-section";
import { MonthsSection } from "./months-section";
import { RatingsSection } from "./ratings-section";
import { StatisticCards } from "./statistic-cards";

function StatisticsContent({ titles }: { titles: WatchedTitle[] }): ReactNode {
  const [year, setYear] = useState<number | null>(null);
  const statistics = getStatistics(titles, year, useAtomValue(todayAtom));
  const yearOptions = [null, ...getWatchYears(titles)].map((value) => ({
    value,
    label: String(value ?? "All time"),
  }));

  return (
    <>
      <ChipRow>
        <ChoiceChips options={yearOptions} value={year} onChange={setYear} />
      </ChipRow>
      <StatisticCards statistics={statistics} />
      {statistics.unknownRuntimeCount > 0 && (
        <Footnote>
          The length of{" "}
          {formatCount(statistics.unknownRuntimeCount, "movie or episode", "movies or episodes")}{" "}
          isn’t known yet.
        </Footnote>
      )}
      <MonthsSection
        statistics={statistics}
        title={year === null ? "Hours in the last 12 months" : "Hours by month"}
      />
      <RatingsSection statistics={statistics} />
      <GenresSection statistics={statistics} />
    </>
  );
}

export function StatisticsScreen(): ReactNode {
  const titles = useFocusedAtomValue(watchedTitlesAtom);
  return (
    <>
      <Stack.Screen options={{ title: "Statistics" }} />
      <ScreenScrollView>
        {titles.length > 0 ? (
          <StatisticsContent titles={titles} />
        ) : (
          <NothingWatchedState
            icon="bar_chart"
            message="Your hours, ratings and favourite genres will add up here."
          />
        )}
      </ScreenScrollView>
    </>
  );
}
