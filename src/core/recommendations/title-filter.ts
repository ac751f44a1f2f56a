import { countBy } from "es-toolkit";

import { getGenreName } from "@/core/titles/genres";
import type { MediaType } from "@/core/titles/title";

/** A null field accepts every title. */
export interface TitleFilter {
  mediaType: MediaType | null;
  genreId: number | null;
}

export const NO_TITLE_FILTER: TitleFilter = { mediaType: null, genreId: null };

interface FilterableTitle {
  mediaType: MediaType;
  genreIds: number[];
}

export interface Genre {
  id: number;
  name: string;
}

export function matchesTitleFilter(title: FilterableTitle, filter: TitleFilter): boolean {
  return (
    (filter.mediaType === null || title.mediaType === filter.mediaType) &&
    (filter.genreId === null || title.genreIds.includes(filter.genreId))
  );
}

/** Returns the genres that occur in `titles`, most frequent first. */
export function listGenres(titles: FilterableTitle[]): Genre[] {
  const titleCounts = countBy(
    titles.flatMap((title) => title.genreIds),
    (genreId) => genreId,
  );
  return Object.entries(titleCounts)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .flatMap(([genreId]) => {
      const id = Number(genreId);
      const name = getGenreName(id);
      return name ? { id, name } : [];
    });
}
