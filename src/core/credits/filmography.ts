import type { LibraryItem } from "@/core/library/library-item";
import { sortByReleaseDate } from "@/core/titles/release-order";
import { getTitleKey, type MediaType, type TitleKey, type TitleSummary } from "@/core/titles/title";

import { appendRole } from "./roles";

/** One character or job of a person in one title. */
export interface TitleCredit {
  title: TitleSummary;
  role: string | null;
}

export interface FilmographyEntry extends TitleSummary {
  roles: readonly string[];
}

/** Returns one entry per title, newest first, with undated titles last. */
export function buildFilmography(credits: readonly TitleCredit[]): FilmographyEntry[] {
  const entriesByKey = new Map<TitleKey, FilmographyEntry>();
  for (const { title, role } of credits) {
    const titleKey = getTitleKey(title);
    const entry = entriesByKey.get(titleKey) ?? { ...title, roles: [] };
    entry.roles = appendRole(entry.roles, role);
    entriesByKey.set(titleKey, entry);
  }
  return sortByReleaseDate(entriesByKey.values(), "descending");
}

export type FilmographyFilter = "all" | MediaType | "library";

export function filterFilmography(
  entries: readonly FilmographyEntry[],
  filter: FilmographyFilter,
  libraryItems: ReadonlyMap<TitleKey, LibraryItem>,
): readonly FilmographyEntry[] {
  if (filter === "all") return entries;
  if (filter === "library") return entries.filter((entry) => libraryItems.has(getTitleKey(entry)));
  return entries.filter((entry) => entry.mediaType === filter);
}
