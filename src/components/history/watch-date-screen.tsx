import { endOfDay } from "date-fns/endOfDay";
import { router, Stack } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { type CalendarDate, toCalendarDate, toLocalNoon } from "@/core/dates/calendar-date";
import type { HistoryEntry } from "@/core/history/history";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { formatDate } from "@/lib/format-date";
import { useServices } from "@/lib/services";
import { getThemeColor } from "@/lib/theme-colors";
import { todayAtom } from "@/store/environment";
import { setWatchDate } from "@/store/history/history-actions";

import { HistoryEntryRow } from "./history-entry-row";

export function WatchDateScreen({ entry }: { entry: HistoryEntry }): ReactNode {
  const { DateTimePicker } = useServices();
  const today = useAtomValue(todayAtom);
  const [selectedDate, setSelectedDate] = useState(entry.date ?? today);
  const writeLibrary = useLibraryWrite();

  function saveDate(date: CalendarDate | null): void {
    const message = `Date set to ${date === null ? "unknown" : formatDate(date)}`;
    if (writeLibrary((store) => setWatchDate(store, entry, date), message)) {
      router.dismissTo("/history");
    }
  }

  return (
    <>
      <Stack.Screen options={{ title: "Watch date" }} />
      <ScreenScrollView>
        <HistoryEntryRow entry={entry} />
        <View className="gap-3 px-4 pt-2">
          <Card className="rounded-2xl p-1">
            <DateTimePicker
              display="inline"
              presentation="inline"
              themeVariant="dark"
              accentColor={getThemeColor("accent")}
              value={new Date(toLocalNoon(selectedDate))}
              maximumDate={endOfDay(toLocalNoon(today))}
              onValueChange={(_event, date) => setSelectedDate(toCalendarDate(date.getTime()))}
            />
          </Card>
          <Button
            label={`Watched on ${formatDate(selectedDate)}`}
            onPress={() => saveDate(selectedDate)}
          />
          <Button label="I don’t remember" variant="secondary" onPress={() => saveDate(null)} />
        </View>
      </ScreenScrollView>
    </>
  );
}
