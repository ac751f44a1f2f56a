import { router, Stack } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";

import { Chip, ChipRow, ChoiceChips } from "@/components/ui/chip";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { ScreenList } from "@/components/ui/screen-list";
import { Text } from "@/components/ui/text";
import type { HistoryEntry } from "@/core/history/history";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { formatRelativeDate } from "@/lib/format-date";
import { MEDIA_TYPE_OPTIONS } from "@/lib/labels";
import { todayAtom } from "@/store/environment";
import {
  createHistoryAtom,
  editedEntryAtom,
  hasHistoryAtom,
  type HistoryQuery,
} from "@/store/history/history-atoms";

import { describeEntry } from "./describe-entry";
import { HistoryEntryRow } from "./history-entry-row";
import { NothingWatchedState } from "./nothing-watched-state";

const INITIAL_QUERY: HistoryQuery = { mediaType: null, isUndatedOnly: false, pageCount: 1 };

export function HistoryScreen(): ReactNode {
  const [query, setQuery] = useState(INITIAL_QUERY);
  // jotai requires a stable atom, so this memoization is not left to React Compiler.
  const { entries, hasNextPage } = useFocusedAtomValue(
    useMemo(() => createHistoryAtom(query), [query]),
  );
  const hasHistory = useFocusedAtomValue(hasHistoryAtom);
  const today = useAtomValue(todayAtom);
  const setEditedEntry = useSetAtom(editedEntryAtom);

  function editDate(entry: HistoryEntry): void {
    setEditedEntry(entry);
    router.navigate("/watch-date");
  }

  function renderEntry(entry: HistoryEntry, index: number): ReactElement {
    return (
      <>
        {entry.date !== entries[index - 1]?.date && (
          <Text role="heading" variant="section" className="px-4 pt-4 pb-1">
            {entry.date === null ? "Date unknown" : formatRelativeDate(entry.date, today)}
          </Text>
        )}
        <HistoryEntryRow
          entry={entry}
          control={
            <IconButton
              icon="edit_calendar"
              color="muted"
              fill="none"
              accessibilityLabel={`Change date of ${entry.item.title}, ${describeEntry(entry)}`}
              onPress={() => editDate(entry)}
            />
          }
        />
      </>
    );
  }

  const filterChips = (
    <ChipRow>
      <ChoiceChips
        options={MEDIA_TYPE_OPTIONS}
        value={query.mediaType}
        onChange={(mediaType) => setQuery({ ...query, mediaType, pageCount: 1 })}
      />
      <Chip
        label="No date"
        isSelected={query.isUndatedOnly}
        onPress={() => setQuery({ ...query, isUndatedOnly: !query.isUndatedOnly, pageCount: 1 })}
      />
    </ChipRow>
  );

  return (
    <>
      <Stack.Screen options={{ title: "History" }} />
      <ScreenList
        data={entries}
        keyExtractor={(entry) => `${entry.item.key}/${describeEntry(entry)}`}
        renderItem={({ item, index }) => renderEntry(item, index)}
        onEndReached={
          hasNextPage ? () => setQuery({ ...query, pageCount: query.pageCount + 1 }) : undefined
        }
        ListHeaderComponent={hasHistory ? filterChips : null}
        ListEmptyComponent={
          hasHistory ? (
            <EmptyState
              icon="search_off"
              title="No matches"
              message="Nothing that you’ve watched fits these filters."
            />
          ) : (
            <NothingWatchedState
              icon="history"
              message="Movies and episodes will be listed here by the day you watched them."
            />
          )
        }
      />
    </>
  );
}
