import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useHeaderHeight } from "expo-router/react-navigation";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";

import { ScreenList } from "./screen-list";

interface SearchableListProps<Item> extends FlashListProps<Item> {
  query: string | null;
}

/** The `ScreenList` under a header's search bar. It scrolls to its top when `query` changes. */
export function SearchableList<Item>({ query, ...props }: SearchableListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const headerHeight = useHeaderHeight();

  const scrollToTop = useEffectEvent(() => {
    const list = listRef.current;
    if (!list || list.getAbsoluteLastScrollOffset() <= 0) return;
    // On iOS the list extends under the header, so its top is at a negative offset.
    const offset = process.env.EXPO_OS === "ios" ? -headerHeight : 0;
    list.scrollToOffset({ offset, animated: false });
  });
  useEffect(() => scrollToTop(), [query]);

  // Without `scrollToOverflowEnabled`, iOS clamps a negative offset to 0.
  return <ScreenList ref={listRef} scrollToOverflowEnabled {...props} />;
}
