import { attempt } from "es-toolkit";
import { atom } from "jotai/vanilla";
import { atomWithDefault } from "jotai/vanilla/utils";
import { z } from "zod";

import { deviceStorageAtom } from "./environment";
import { readStoredJson } from "./stored-json";

const RECENT_SEARCHES_KEY = "recentSearches";

const recentSearchesStateAtom = atomWithDefault(
  (get) => readStoredJson(get(deviceStorageAtom), RECENT_SEARCHES_KEY, z.array(z.string())) ?? [],
);

/** The latest search queries, newest first. They never leave the device. */
export const recentSearchesAtom = atom(
  (get) => get(recentSearchesStateAtom),
  (get, set, update: (queries: string[]) => string[]) => {
    const queries = update(get(recentSearchesStateAtom));
    set(recentSearchesStateAtom, queries);
    // Search keeps working when the device's storage is full.
    attempt(() => get(deviceStorageAtom).set(RECENT_SEARCHES_KEY, JSON.stringify(queries)));
  },
);
