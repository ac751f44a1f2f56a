import { atom } from "jotai/vanilla";

import { openCountAtom } from "./library-state";

/** Increases when the library is erased, from this device or from another. */
export const eraseCountAtom = atom(0);

/**
 * Increases when the library is erased or another account's is opened. Changes that were prepared
 * before that, such as those of an Undo, must not be written after it.
 */
export const libraryGenerationAtom = atom((get) => get(openCountAtom) + get(eraseCountAtom));
