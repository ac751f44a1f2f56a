import { atom } from "jotai/vanilla";
import { atomWithDefault } from "jotai/vanilla/utils";
import { z } from "zod";

import { type KeyValueStorage, removeKeys } from "@/core/key-value-storage";
import type {
  RecommendationCache,
  RecommendationList,
} from "@/core/recommendations/recommendation";
import {
  getTitleKey,
  mediaTypeSchema,
  type TitleKey,
  titleSnapshotSchema,
  type TitleSummary,
} from "@/core/titles/title";
import type { AppStore } from "@/store/app-store";
import { environmentAtom } from "@/store/environment";
import { readCachedJson } from "@/store/storage/cached-json";

// A list holds title keys only. Each title is stored once, and read only if it ranks highly.
const LIST_KEY_PREFIX = "list/";
const TITLE_KEY_PREFIX = "title/";

const titleKeySchema = z.templateLiteral([mediaTypeSchema, "-", z.int()]);

const storedListSchema = z.compile(
  z.object({
    sourceKey: titleKeySchema,
    titleKeys: z.array(titleKeySchema),
    fetchedAt: z.number(),
  }),
);

const storedTitleSchema = z.compile(
  titleSnapshotSchema.extend({
    backdropPath: z.string().nullable(),
    releaseDate: z.string().nullable(),
    genreIds: z.array(z.number()),
    popularity: z.number(),
    voteCount: z.number(),
  }),
);

/** The titles that the catalog recommends for the title with `sourceKey`. */
export interface FetchedList {
  sourceKey: TitleKey;
  titles: TitleSummary[];
}

const storageAtom = atom((get) => get(environmentAtom).openStorage("recommendations"));

const listsAtom = atomWithDefault((get): ReadonlyMap<TitleKey, RecommendationList> => {
  const storage = get(storageAtom);
  const lists = storage
    .getAllKeys()
    .filter((key) => key.startsWith(LIST_KEY_PREFIX))
    .flatMap((key) => readCachedJson(storage, key, storedListSchema) ?? []);
  return new Map(lists.map((list) => [list.sourceKey, list]));
});

export const recommendationCacheAtom = atom((get): RecommendationCache => {
  const storage = get(storageAtom);
  return {
    lists: get(listsAtom),
    findTitle: (key) => readCachedJson(storage, TITLE_KEY_PREFIX + key, storedTitleSchema),
  };
});

/** Removes every stored value except `lists` and the titles that they hold. */
function removeUnusedValues(storage: KeyValueStorage, lists: RecommendationCache["lists"]): void {
  const usedKeys = new Set<string>();
  for (const [sourceKey, { titleKeys }] of lists) {
    usedKeys.add(LIST_KEY_PREFIX + sourceKey);
    for (const titleKey of titleKeys) usedKeys.add(TITLE_KEY_PREFIX + titleKey);
  }
  removeKeys(storage, (key) => !usedKeys.has(key));
}

export function saveRecommendationLists(store: AppStore, fetchedLists: FetchedList[]): void {
  if (fetchedLists.length === 0) return;
  const storage = store.get(storageAtom);
  const fetchedAt = store.get(environmentAtom).getCurrentTime();
  const lists = new Map(store.get(listsAtom));
  const hasReplacedList = fetchedLists.some(({ sourceKey }) => lists.has(sourceKey));

  for (const { sourceKey, titles } of fetchedLists) {
    for (const title of titles) {
      storage.set(TITLE_KEY_PREFIX + getTitleKey(title), JSON.stringify(title));
    }
    const list = { sourceKey, titleKeys: titles.map(getTitleKey), fetchedAt };
    storage.set(LIST_KEY_PREFIX + sourceKey, JSON.stringify(list));
    lists.set(sourceKey, list);
  }
  store.set(listsAtom, lists);
  if (hasReplacedList) removeUnusedValues(storage, lists);
}

/** Removes the lists of `sourceKeys`, and those of their titles that no other list holds. */
export function evictRecommendationLists(store: AppStore, sourceKeys: TitleKey[]): void {
  if (sourceKeys.length === 0) return;
  const lists = new Map(store.get(listsAtom));
  for (const sourceKey of sourceKeys) lists.delete(sourceKey);
  store.set(listsAtom, lists);
  removeUnusedValues(store.get(storageAtom), lists);
}

export function clearRecommendationCache(store: AppStore): void {
  store.set(listsAtom, new Map());
  removeKeys(store.get(storageAtom), () => true);
}
