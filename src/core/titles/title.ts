import { z } from "zod";

import type { CalendarDate } from "@/core/dates/calendar-date";

export const mediaTypeSchema = z.enum(["movie", "tv"]);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const tmdbIdSchema = z.int().positive();

export const titleRefSchema = z.object({ mediaType: mediaTypeSchema, tmdbId: tmdbIdSchema });

/** Identifies a title. `tmdbId` alone does not: a movie and a show can share one. */
export type TitleRef = z.infer<typeof titleRefSchema>;

export const titleSnapshotSchema = titleRefSchema.extend({
  title: z.string(),
  posterPath: z.string().nullable(),
  releaseYear: z.int().nullable(),
  voteAverage: z.number().nullable(),
});

/** The catalog values that a record saves, so that the title can be shown without a request. */
export type TitleSnapshot = z.infer<typeof titleSnapshotSchema>;

/** A title as catalog lists describe it. */
export interface TitleSummary extends TitleSnapshot {
  backdropPath: string | null;
  releaseDate: CalendarDate | null;
  genreIds: number[];
  popularity: number;
  voteCount: number;
}

export type TitleKey = `${MediaType}-${number}`;

export function getTitleKey({ mediaType, tmdbId }: TitleRef): TitleKey {
  return `${mediaType}-${tmdbId}`;
}

/** Drops every field of `source` that is not part of a `TitleSnapshot`. */
export function toTitleSnapshot(source: TitleSnapshot): TitleSnapshot {
  const { mediaType, tmdbId, title, posterPath, releaseYear, voteAverage } = source;
  return { mediaType, tmdbId, title, posterPath, releaseYear, voteAverage };
}
