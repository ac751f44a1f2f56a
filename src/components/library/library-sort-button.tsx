import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Menu } from "@/components/ui/menu";
import { Text } from "@/components/ui/text";
import { sortFieldSchema } from "@/core/library/settings";
import { selectSortField } from "@/core/library/sort-library";
import { SORT_DIRECTION_OPTIONS, SORT_FIELD_LABELS } from "@/lib/labels";
import { librarySortAtom } from "@/store/library-view-atoms";

export function LibrarySortButton(): ReactNode {
  const [sort, setSort] = useAtom(librarySortAtom);
  const fieldLabel = SORT_FIELD_LABELS[sort.field];

  const fieldItems = sortFieldSchema.options.map((field) => ({
    label: SORT_FIELD_LABELS[field],
    isChecked: field === sort.field,
    onSelect: () => setSort(selectSortField(sort, field)),
  }));
  const directionItems = SORT_DIRECTION_OPTIONS.map(({ label, isDescending }) => ({
    label,
    isChecked: isDescending === sort.isDescending,
    onSelect: () => setSort({ ...sort, isDescending }),
  }));

  return (
    <Menu
      accessibilityLabel={`Sort by ${fieldLabel}, ${sort.isDescending ? "descending" : "ascending"}`}
      sections={[fieldItems, directionItems]}
    >
      <View className="min-h-11 flex-row items-center gap-1 pl-4">
        <Text variant="callout" color="accent">
          {fieldLabel}
        </Text>
        <Icon
          name={sort.isDescending ? "arrow_downward" : "arrow_upward"}
          size={16}
          color="accent"
        />
      </View>
    </Menu>
  );
}
