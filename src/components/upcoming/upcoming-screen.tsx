import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { OpenSearchButton } from "@/components/search/open-search-button";
import { EmptyState } from "@/components/ui/empty-state";
import { Notice } from "@/components/ui/notice";
import { ScreenList } from "@/components/ui/screen-list";
import { Text } from "@/components/ui/text";
import { type CalendarDate, toLocalNoon } from "@/core/dates/calendar-date";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { useIsOnline } from "@/hooks/use-is-online";
import { formatDate, formatRelativeDate } from "@/lib/format-date";
import { formatCount } from "@/lib/format-text";
import { todayAtom } from "@/store/environment";
import { upcomingReleasesAtom } from "@/store/episodes/upcoming-atoms";

import { ReleaseRow } from "./release-row";

interface DateHeadingProps {
  date: CalendarDate;
}

function DateHeading({ date }: DateHeadingProps): ReactNode {
  const today = useAtomValue(todayAtom);
  const dayCount = differenceInCalendarDays(toLocalNoon(date), toLocalNoon(today));
  return (
    <View
      accessible
      role="heading"
      className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pt-5 pb-1.5"
    >
      <Text variant="section">{formatRelativeDate(date, today)}</Text>
      <Text variant="metadata" color="muted">
        {dayCount > 1 ? `In ${formatCount(dayCount, "day")}` : formatDate(date)}
      </Text>
    </View>
  );
}

export function UpcomingScreen(): ReactNode {
  const releases = useFocusedAtomValue(upcomingReleasesAtom);
  const isOnline = useIsOnline();
  return (
    <>
      <Stack.Screen options={{ title: "Upcoming" }} />
      <ScreenList
        data={releases}
        keyExtractor={({ item, date }) => `${date}/${item.key}`}
        renderItem={({ item: release, index }) => (
          <View>
            {release.date !== releases[index - 1]?.date && <DateHeading date={release.date} />}
            <ReleaseRow release={release} />
          </View>
        )}
        ListHeaderComponent={
          isOnline ? null : (
            <Notice
              icon="wifi_off"
              title="Showing saved dates"
              message="They’ll update when you’re back online."
              className="mt-2"
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar_month"
            title="Nothing coming up"
            message="New episodes and Watchlist releases will appear here."
          >
            <OpenSearchButton />
          </EmptyState>
        }
      />
    </>
  );
}
