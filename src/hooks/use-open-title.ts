import { router } from "expo-router";
import { atom, useSetAtom } from "jotai";

import type { TitleRef, TitleSnapshot, TitleSummary } from "@/core/titles/title";

/** What a card or row knows about its title. */
export type TitlePreview = TitleSnapshot &
  Partial<TitleSummary> & {
    /** The width at which the poster is already in the image cache. */
    posterWidth?: number;
  };

/** The title last pressed, which Title Detail shows until its own request has finished. */
export const pressedTitleAtom = atom<TitlePreview | null>(null);

export function getTitlePath({ mediaType, tmdbId }: TitleRef): string {
  return `/title/${mediaType}/${tmdbId}`;
}

export function useOpenTitle(): (title: TitlePreview) => void {
  const setPressedTitle = useSetAtom(pressedTitleAtom);
  return (title) => {
    setPressedTitle(title);
    // Unlike `push`, `navigate` opens one screen for a double tap.
    router.navigate(getTitlePath(title));
  };
}
