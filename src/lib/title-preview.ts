import { atom } from "jotai";

import type { TitleSnapshot, TitleSummary } from "@/core/titles/title";

/** What a card or row knows about its title. */
export type TitlePreview = TitleSnapshot &
  Partial<TitleSummary> & {
    /** The width at which the poster is already in the image cache. */
    posterWidth?: number;
  };

/** The title last pressed, which Title Detail shows until its own request has finished. */
export const pressedTitleAtom = atom<TitlePreview | null>(null);
