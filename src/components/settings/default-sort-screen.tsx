import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import { RESET } from "jotai/utils";
import type { ReactNode } from "react";

import { CheckRow } from "@/components/ui/row";
import { RowGroup } from "@/components/ui/row-group";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { sortFieldSchema } from "@/core/library/settings";
import { type LibrarySort, selectSortField } from "@/core/library/sort-library";
import { useLibraryWrite } from "@/hooks/use-library-write";
import { SORT_DIRECTION_OPTIONS, SORT_FIELD_LABELS } from "@/lib/labels";
import { updateSettings } from "@/store/library-actions";
import { defaultSortAtom, librarySortAtom } from "@/store/library-view-atoms";

export function DefaultSortScreen(): ReactNode {
  const sort = useAtomValue(defaultSortAtom);
  const writeLibrary = useLibraryWrite();

  function saveSort({ field, isDescending }: LibrarySort): void {
    writeLibrary((store) => {
      // A sort that was selected in Library would otherwise hide the new default until relaunch.
      store.set(librarySortAtom, RESET);
      return updateSettings(store, { defaultSort: field, sortDescending: isDescending });
    });
  }

  return (
    <>
      <Stack.Screen options={{ title: "Default sort" }} />
      <ScreenScrollView>
        <RowGroup title="Sort by">
          {sortFieldSchema.options.map((field) => (
            <CheckRow
              key={field}
              label={SORT_FIELD_LABELS[field]}
              isChecked={field === sort.field}
              onPress={() => saveSort(selectSortField(sort, field))}
            />
          ))}
        </RowGroup>
        <RowGroup title="Order" footer="Your Library starts in this order when Cuemark opens.">
          {SORT_DIRECTION_OPTIONS.map(({ label, isDescending }) => (
            <CheckRow
              key={label}
              label={label}
              isChecked={isDescending === sort.isDescending}
              onPress={() => saveSort({ ...sort, isDescending })}
            />
          ))}
        </RowGroup>
      </ScreenScrollView>
    </>
  );
}
