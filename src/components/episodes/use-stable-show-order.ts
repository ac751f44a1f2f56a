import { sortBy } from "es-toolkit";
import { useIsFocused } from "expo-router";
import { useState } from "react";

import type { LibraryShow } from "@/core/episodes/library-show";
import type { TitleKey } from "@/core/titles/title";

/**
 * Keeps the order that `shows` had when the screen gained focus, with new shows first. Otherwise a
 * check would move its card to the front and put another show's button under the user's finger.
 */
export function useStableShowOrder(shows: LibraryShow[]): LibraryShow[] {
  const isFocused = useIsFocused();
  const [indexByKey, setIndexByKey] = useState<ReadonlyMap<TitleKey, number> | null>(null);
  if (isFocused && !indexByKey) {
    setIndexByKey(new Map(shows.map(({ item }, index) => [item.key, index])));
  } else if (!isFocused && indexByKey) {
    setIndexByKey(null);
  }
  return indexByKey ? sortBy(shows, [({ item }) => indexByKey.get(item.key) ?? -1]) : shows;
}
