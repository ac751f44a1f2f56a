import { difference } from "es-toolkit";
import { z } from "zod";

import { type EpisodeList, episodeListSchema } from "@/core/episodes/episode-list";
import type { KeyValueStorage } from "@/core/key-value-storage";
import { type TitleKey, type TitleRef, titleRefSchema } from "@/core/titles/title";
import { type TitleMetadata, titleMetadataSchema } from "@/core/titles/title-metadata";
import { readCachedJson } from "@/store/storage/cached-json";

const compiledMetadataSchema = z.compile(titleMetadataSchema);
const compiledEpisodeListSchema = z.compile(episodeListSchema);

/** An episode list has its own key, so that reading a show's metadata parses no episodes. */
function getEpisodeListKey(titleKey: TitleKey): string {
  return `${titleKey}/episodes`;
}

function parseStorageKey(key: string): TitleRef | undefined {
  const [mediaType, tmdbId] = key.split(/[-/]/);
  return titleRefSchema.safeParse({ mediaType, tmdbId: Number(tmdbId) }).data;
}

/** The stored metadata and episode lists of one library. Metadata is parsed once, on first use. */
export class MetadataTable {
  private readonly storage: KeyValueStorage;
  private readonly loadedMetadata = new Map<TitleKey, TitleMetadata | null>();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  getMetadata(titleKey: TitleKey): TitleMetadata | null {
    let metadata = this.loadedMetadata.get(titleKey);
    if (metadata === undefined) {
      metadata = readCachedJson(this.storage, titleKey, compiledMetadataSchema);
      this.loadedMetadata.set(titleKey, metadata);
    }
    return metadata;
  }

  setMetadata(titleKey: TitleKey, metadata: TitleMetadata): void {
    this.storage.set(titleKey, JSON.stringify(metadata));
    this.loadedMetadata.set(titleKey, metadata);
  }

  readEpisodeList(titleKey: TitleKey): EpisodeList | null {
    return readCachedJson(this.storage, getEpisodeListKey(titleKey), compiledEpisodeListSchema);
  }

  isEpisodeListStored(titleKey: TitleKey, episodeList: EpisodeList): boolean {
    return this.storage.getString(getEpisodeListKey(titleKey)) === JSON.stringify(episodeList);
  }

  writeEpisodeList(titleKey: TitleKey, episodeList: EpisodeList): void {
    this.storage.set(getEpisodeListKey(titleKey), JSON.stringify(episodeList));
  }

  /** Returns the title of each stored value that belongs to none of `titleKeys`. */
  listTitlesExcept(titleKeys: TitleKey[]): TitleRef[] {
    const excludedKeys = [...titleKeys, ...titleKeys.map(getEpisodeListKey)];
    return difference(this.storage.getAllKeys(), excludedKeys).flatMap(
      (key) => parseStorageKey(key) ?? [],
    );
  }

  removeTitle(titleKey: TitleKey): void {
    this.storage.remove(titleKey);
    this.loadedMetadata.delete(titleKey);
    this.storage.remove(getEpisodeListKey(titleKey));
  }
}
