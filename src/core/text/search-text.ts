import { deburr } from "es-toolkit";

const NON_ASCII_PATTERN = /[^ -~]/;
/** Punctuation that people leave out when they type a name, or that the keyboard replaces. */
const OPTIONAL_PUNCTUATION_PATTERN = /['‘’"“”.,:·-]/g;

/** Lowercases `text` and removes its accents. */
export function foldText(text: string): string {
  return (NON_ASCII_PATTERN.test(text) ? deburr(text) : text).toLowerCase();
}

/** Returns the form of `text` that a matcher from `createSearchMatcher` expects. */
export function toSearchText(text: string): string {
  return foldText(text).replace(OPTIONAL_PUNCTUATION_PATTERN, "");
}

/** Returns a predicate that accepts search text containing every word of `query`, in any order. */
export function createSearchMatcher(query: string): (searchText: string) => boolean {
  const words = toSearchText(query).trim().split(/\s+/);
  return (searchText) => words.every((word) => searchText.includes(word));
}
