import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";

import { environmentAtom } from "@/store/environment";
import { libraryStorageIdAtom } from "@/store/library-atoms";

import { MetadataTable } from "./metadata-table";

/** Separate from the library's storage, which keeps the episode lists out of the launch path. */
export const metadataTableAtom = atom((get) => {
  const storage = get(environmentAtom).openStorage(`${get(libraryStorageIdAtom)}-metadata`);
  return new MetadataTable(storage);
});

export const metadataWriteCountAtom = atom(0);
export const allEpisodeListsWriteCountAtom = atom(0);
export const episodeListWriteCountAtom = atomFamily((_tmdbId: number) => atom(0));
