import { atomFamily } from "jotai-family";
import { atom } from "jotai/vanilla";

import { type EpisodeMark, isLiveRecord } from "@/core/records/record";
import type { TitleKey } from "@/core/titles/title";
import { getMarkGroupKey } from "@/store/storage/storage-keys";

import {
  allMarksWriteCountAtom,
  dismissalsStateAtom,
  itemsStateAtom,
  markWriteCountAtom,
  openCountAtom,
  recordTableAtom,
  settingsStateAtom,
  storageIdStateAtom,
} from "./library-state";

/** Every title in the library. An item keeps its identity until it changes. */
export const libraryItemsAtom = atom((get) => get(itemsStateAtom));

export const libraryItemAtom = atomFamily((titleKey: TitleKey) =>
  atom((get) => get(itemsStateAtom).get(titleKey)),
);

export const dismissalsAtom = atom((get) => get(dismissalsStateAtom));

export const settingsAtom = atom((get) => get(settingsStateAtom));

/** The current account's storage, for local values that belong to its library. */
export const libraryStorageAtom = atom((get) => get(recordTableAtom).storage);

export const libraryStorageIdAtom = atom((get) => get(storageIdStateAtom));

/** Increases when the show's marks change or another library opens. It reads no marks. */
export const markRevisionAtom = atomFamily((tmdbId: number) =>
  atom((get) => get(openCountAtom) + get(markWriteCountAtom(tmdbId))),
);

/** Like `markRevisionAtom`, for the marks of any show. */
export const allMarksRevisionAtom = atom((get) => get(openCountAtom) + get(allMarksWriteCountAtom));

/** The show's live marks, in no particular order. They are read from storage on first use. */
export const episodeMarksAtom = atomFamily((tmdbId: number) =>
  atom((get): readonly EpisodeMark[] => {
    get(markRevisionAtom(tmdbId));
    return get(recordTableAtom)
      .getGroup(getMarkGroupKey(tmdbId))
      .map((stored) => stored.record)
      .filter((record) => isLiveRecord(record, "episodeMark"));
  }),
);
