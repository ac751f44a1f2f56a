import type { ReactElement, ReactNode } from "react";
import { FlatList } from "react-native";

interface HorizontalListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualized row of cards. It includes the screen margin. */
export function HorizontalList<Item>({
  items,
  getKey,
  renderItem,
}: HorizontalListProps<Item>): ReactNode {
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
      contentContainerClassName="gap-3 px-4"
    />
  );
}
