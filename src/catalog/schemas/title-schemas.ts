import { uniqBy } from "es-toolkit";
import { z } from "zod";

import { getTitleKey, type TitleSummary, tmdbIdSchema } from "@/core/titles/title";

import {
  createListSchema,
  createResultsSchema,
  optionalDateSchema,
  optionalTextSchema,
} from "./field-schemas";

const commonFields = {
  id: tmdbIdSchema,
  poster_path: optionalTextSchema,
  backdrop_path: optionalTextSchema,
  popularity: z.number().catch(0),
  vote_average: z.number().catch(0),
  vote_count: z.number().catch(0),
};

const movieSchema = z.object({
  ...commonFields,
  title: z.string().min(1),
  release_date: optionalDateSchema,
});

const showSchema = z.object({
  ...commonFields,
  name: z.string().min(1),
  first_air_date: optionalDateSchema,
});

const rowFields = {
  // An adult title is an invalid row, so every list drops it.
  adult: z.literal(false).nullish(),
  genre_ids: z.array(z.number()).catch([]),
};

const detailFields = {
  genres: createListSchema(z.object({ id: z.number() })).catch([]),
};

export const movieRowSchema = movieSchema.extend(rowFields);
export const showRowSchema = showSchema.extend(rowFields);
export const movieResponseSchema = movieSchema.extend(detailFields);
export const showResponseSchema = showSchema.extend(detailFields);

// Rows of lists that mix media types.
export const taggedMovieRowSchema = movieRowSchema.extend({ media_type: z.literal("movie") });
export const taggedShowRowSchema = showRowSchema.extend({ media_type: z.literal("tv") });

type TmdbTitle = z.infer<
  | typeof movieRowSchema
  | typeof showRowSchema
  | typeof movieResponseSchema
  | typeof showResponseSchema
>;

export function toTitleSummary(source: TmdbTitle): TitleSummary {
  const isMovie = "title" in source;
  const releaseDate = isMovie ? source.release_date : source.first_air_date;
  return {
    mediaType: isMovie ? "movie" : "tv",
    tmdbId: source.id,
    title: isMovie ? source.title : source.name,
    posterPath: source.poster_path,
    backdropPath: source.backdrop_path,
    releaseDate,
    releaseYear: releaseDate === null ? null : Number(releaseDate.slice(0, 4)),
    genreIds: "genres" in source ? source.genres.map((genre) => genre.id) : source.genre_ids,
    popularity: source.popularity,
    voteAverage: source.vote_count > 0 ? source.vote_average : null,
    voteCount: source.vote_count,
  };
}

export const titleSummarySchema = z
  .discriminatedUnion("media_type", [taggedMovieRowSchema, taggedShowRowSchema])
  .transform(toTitleSummary);

export const titleResultsSchema = createResultsSchema(titleSummarySchema).transform((titles) =>
  uniqBy(titles, getTitleKey),
);
