import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";

import { getShowKey } from "@/core/episodes/library-show";
import type { TitleKey } from "@/core/titles/title";
import type { TitleMetadata } from "@/core/titles/title-metadata";

import {
  episodeListWriteCountAtom,
  metadataTableAtom,
  metadataWriteCountAtom,
} from "./metadata-state";

/** Reads many titles through one dependency. The function's identity changes with each save. */
export const titleMetadataLookupAtom = atom((get) => {
  get(metadataWriteCountAtom);
  const table = get(metadataTableAtom);
  return (titleKey: TitleKey): TitleMetadata | null => table.getMetadata(titleKey);
});

export const titleMetadataAtom = atomFamily((titleKey: TitleKey) =>
  atom((get) => get(titleMetadataLookupAtom)(titleKey)),
);

/** Null until the show's episodes have been fetched. */
export const episodeListAtom = atomFamily((tmdbId: number) =>
  atom((get) => {
    get(episodeListWriteCountAtom(tmdbId));
    return get(metadataTableAtom).readEpisodeList(getShowKey(tmdbId));
  }),
);
