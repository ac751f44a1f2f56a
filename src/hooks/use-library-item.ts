import { useAtomValue } from "jotai";

import type { LibraryItem } from "@/core/library/library-item";
import { getTitleKey, type TitleRef } from "@/core/titles/title";
import { libraryItemAtom } from "@/store/library-atoms";

/** Returns undefined for a title outside the library. Re-renders only when this title changes. */
export function useLibraryItem(title: TitleRef): LibraryItem | undefined {
  return useAtomValue(libraryItemAtom(getTitleKey(title)));
}
