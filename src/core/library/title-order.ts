import { memoize } from "es-toolkit";

import { foldText } from "@/core/text/search-text";

const IGNORED_PREFIX_PATTERN = /^[\p{P}\s]*(?:(?:the|a) [\p{P}\s]*)?/u;
const NUMBER_PATTERN = /\d+/g;
const PADDED_NUMBER_LENGTH = 12;

/**
 * Returns a key whose code-unit order is the order of titles: without case, accents, leading
 * punctuation and a leading "The" or "A", and with numbers compared by value.
 */
export const getTitleSortKey = memoize((title: string): string =>
  foldText(title)
    .replace(IGNORED_PREFIX_PATTERN, "")
    .replace(NUMBER_PATTERN, (digits) => digits.padStart(PADDED_NUMBER_LENGTH, "0")),
);
