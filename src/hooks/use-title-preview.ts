import { useAtomValue, useStore } from "jotai";
import { useState } from "react";

import { getTitleKey, type TitleRef } from "@/core/titles/title";
import { pressedTitleAtom, type TitlePreview } from "@/lib/title-preview";
import { titleMetadataAtom } from "@/store/metadata/title-metadata-atoms";

import { useLibraryItem } from "./use-library-item";

/**
 * Returns what is known about a title without a request: the pressed card's data, or else its
 * library record. Key the calling component by the title.
 */
export function useTitlePreview(titleRef: TitleRef): TitlePreview | undefined {
  const store = useStore();
  const titleKey = getTitleKey(titleRef);
  const item = useLibraryItem(titleRef);
  const metadata = useAtomValue(titleMetadataAtom(titleKey));

  // Read once, so that pressing another card or removing the title does not clear it.
  const [initialPreview] = useState<TitlePreview | undefined>(() => {
    const pressedTitle = store.get(pressedTitleAtom);
    return pressedTitle && getTitleKey(pressedTitle) === titleKey ? pressedTitle : item;
  });

  const preview = initialPreview ?? item;
  if (!preview) return undefined;
  return { backdropPath: metadata?.backdropPath, genreIds: metadata?.genreIds, ...preview };
}
