import { sortByReleaseDate } from "@/core/titles/release-order";
import { getTitleKey, type TitleKey, type TitleSummary } from "@/core/titles/title";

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
