import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";

import { environmentAtom } from "./environment";
import { MetadataTable } from "./metadata-table";

/** Separate from the library's storage, which keeps the episode lists out of the launch path. */
export const metadataTableAtom = atom(
  (get) => new MetadataTable(get(environmentAtom).openStorage("library-metadata")),
);

export const metadataWriteCountAtom = atom(0);
export const episodeListWriteCountAtom = atomFamily((_tmdbId: number) => atom(0));
