import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SyncBanner } from "@/components/sync/sync-banner";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { libraryListSchema } from "@/core/library/library-item";
import { useFocusedAtomValue } from "@/hooks/use-focused-atom-value";
import { formatCount, formatNumber, joinMetadata } from "@/lib/format-text";
import { LIST_LABELS } from "@/lib/labels";
import {
  itemsByListAtom,
  selectedListAtom,
  selectListAtom,
  visibleItemsAtom,
} from "@/store/library-view-atoms";

import { LibraryFilterChips } from "./library-filter-chips";
import { LibrarySortButton } from "./library-sort-button";

/** Everything above the Library's rows. */
export function LibraryControls(): ReactNode {
  const itemsByList = useFocusedAtomValue(itemsByListAtom);
  const selectedList = useAtomValue(selectedListAtom);
  const selectList = useSetAtom(selectListAtom);
  const visibleCount = useFocusedAtomValue(visibleItemsAtom).length;

  const listOptions = libraryListSchema.options.map((list) => {
    const itemCount = itemsByList[list].length;
    const label = joinMetadata(LIST_LABELS[list], itemCount > 0 && formatNumber(itemCount));
    return { value: list, label };
  });

  return (
    <View className="gap-2">
      <View className="px-4 pt-1">
        <SegmentedControl options={listOptions} value={selectedList} onChange={selectList} />
      </View>
      <SyncBanner />
      {itemsByList[selectedList].length > 0 && (
        <View>
          <LibraryFilterChips list={selectedList} />
          <View className="-mb-1.5 flex-row items-center justify-between px-4">
            <Text variant="metadata" color="muted">
              {formatCount(visibleCount, "title")}
            </Text>
            <LibrarySortButton />
          </View>
        </View>
      )}
    </View>
  );
}
