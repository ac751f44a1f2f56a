import type { CalendarDate } from "@/core/dates/calendar-date";

import { COLLECTIONS } from "../catalog-data";
import type { Collection } from "../data-schemas";
import { isReleased, type Movie, type Title } from "../titles";
import type { ResponseBody } from "./response-body";
import { buildTitleDetails, buildTitleRow } from "./title-responses";

function buildCollectionSummary({ id, name }: Collection): ResponseBody {
  return {
    id,
    name,
    poster_path: `/poster-collection-${id}.jpg`,
    backdrop_path: `/backdrop-collection-${id}.jpg`,
  };
}

export function buildCollection(collection: Collection, titles: Title[]): ResponseBody {
  return {
    ...buildCollectionSummary(collection),
    overview: collection.overview,
    parts: titles
      .filter((title) => title.mediaType === "movie" && title.collectionId === collection.id)
      .map(buildTitleRow),
  };
}

export function buildMovieDetails(movie: Movie, today: CalendarDate): ResponseBody {
  const collection = COLLECTIONS.find(({ id }) => id === movie.collectionId);
  return {
    ...buildTitleDetails(movie),
    belongs_to_collection: collection ? buildCollectionSummary(collection) : null,
    imdb_id: movie.imdbId ?? null,
    runtime: movie.runtimeMinutes,
    status: isReleased(movie, today) ? "Released" : "Post Production",
  };
}
