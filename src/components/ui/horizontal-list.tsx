import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";

import { useContentLayout } from "@/hooks/use-content-layout";

const SCREEN_MARGIN = 16;

interface HorizontalListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized row of cards. It includes the screen margin, and scrolls to the window's edges. */
export function HorizontalList<Item>({
  items,
  getKey,
  renderItem,
}: HorizontalListProps<Item>): ReactNode {
  const { sideInset } = useContentLayout();
  return (
    <FlatList
      horizontal
      data={items}
      keyExtractor={getKey}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-3"
      style={{ marginHorizontal: -sideInset }}
      contentContainerStyle={{ paddingHorizontal: sideInset + SCREEN_MARGIN }}
    />
  );
}
