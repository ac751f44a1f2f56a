import { isEqual } from "es-toolkit";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { getOtherList } from "@/core/library/library-filter";
import type { LibraryList } from "@/core/library/library-item";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { LIST_LABELS } from "@/lib/labels";
import {
  itemsByListAtom,
  libraryFilterAtom,
  libraryQueryAtom,
  NO_LIBRARY_FILTER,
  selectedListAtom,
  selectListAtom,
} from "@/store/library-view-atoms";

import { AddTitlesButtons } from "./add-titles-buttons";

const EMPTY_LIST_MESSAGES: Record<LibraryList, string> = {
  watched: "Movies and shows you’ve seen will collect here.",
  watchlist: "Save movies and shows here for when you have the time.",
};

function EmptyList({ list }: { list: LibraryList }): ReactNode {
  return (
    <EmptyState
      icon={list === "watched" ? "movie" : "bookmark"}
      title="Nothing here yet"
      message={EMPTY_LIST_MESSAGES[list]}
    >
      <AddTitlesButtons />
    </EmptyState>
  );
}

function NoMatchingItems({ list }: { list: LibraryList }): ReactNode {
  const query = useAtomValue(libraryQueryAtom).trim();
  const [filter, setFilter] = useAtom(libraryFilterAtom);
  const selectList = useSetAtom(selectListAtom);
  const isFiltered = !isEqual(filter, NO_LIBRARY_FILTER);
  const otherList = getOtherList(list);

  return (
    <EmptyState
      icon="search_off"
      title={query === "" ? "No matches" : `No matches for '${query}'`}
      message={`Nothing in ${LIST_LABELS[list]} fits ${isFiltered ? "these filters" : "this search"}.`}
    >
      {isFiltered ? (
        <Button
          label="Clear filters"
          variant="plain"
          onPress={() => setFilter(NO_LIBRARY_FILTER)}
        />
      ) : (
        <Button
          label={`Look in ${LIST_LABELS[otherList]}`}
          variant="plain"
          onPress={() => selectList(otherList)}
        />
      )}
    </EmptyState>
  );
}

export function LibraryEmptyState(): ReactNode {
  const list = useAtomValue(selectedListAtom);
  const hasItems = useFocusedAtomValue(itemsByListAtom)[list].length > 0;
  return hasItems ? <NoMatchingItems list={list} /> : <EmptyList list={list} />;
}
