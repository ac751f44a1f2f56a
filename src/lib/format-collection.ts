import { uniq } from "es-toolkit";

import type { Collection } from "@/core/titles/collection";

import { formatCount, joinMetadata } from "./format-text";

/** Drops the word "Collection", with which TMDB ends almost every name. */
export function formatShortCollectionName(collection: Collection): string {
  return collection.name.replace(/ Collection$/, "");
}

/** Returns "3 movies · 2005–2012". */
export function formatCollectionFacts({ titles }: Collection): string {
  const years = titles.flatMap((title) => title.releaseYear ?? []);
  const yearRange = uniq([years.at(0), years.at(-1)]).join("–");
  return joinMetadata(formatCount(titles.length, "movie"), yearRange);
}
