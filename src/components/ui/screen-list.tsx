import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

import { ListCell } from "./list-cell";
import { useScrollPadding } from "./use-scroll-padding";

interface ScreenListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/**
 * A screen's virtualized content, clear of the header and tab bar and centred on an iPad.
 * iOS collapses a large title only if this is the screen's first view.
 */
export function ScreenList<Item>(props: ScreenListProps<Item>): ReactNode {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={useScrollPadding()}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default, FlashList keeps a row that is inserted at index 0 above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
