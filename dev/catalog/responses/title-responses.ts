import { GENRE_IDS_BY_NAME } from "../catalog-data";
import { offsetDate, type Title } from "../titles";
import type { ResponseBody } from "./response-body";

/** As on TMDB, the newest video comes first and is not a trailer. */
const VIDEOS = [
  { type: "Featurette", name: "Meet the Cast", daysBeforeRelease: 70 },
  { type: "Trailer", name: "Official Trailer", daysBeforeRelease: 90 },
  { type: "Teaser", name: "Teaser", daysBeforeRelease: 180 },
];

export function getImagePath(title: Title, kind: "poster" | "backdrop"): string | null {
  return title.missing.includes(kind) ? null : `/${kind}-${title.mediaType}-${title.id}.jpg`;
}

function buildCommonFields(title: Title): ResponseBody {
  const { name, originalName = name } = title;
  const date = title.releaseDate ?? "";
  return {
    id: title.id,
    ...(title.mediaType === "movie"
      ? { title: name, original_title: originalName, release_date: date, video: false }
      : { name, original_name: originalName, first_air_date: date }),
    adult: false,
    softcore: false,
    original_language: title.language,
    overview: title.overview,
    poster_path: getImagePath(title, "poster"),
    backdrop_path: getImagePath(title, "backdrop"),
    popularity: title.popularity,
    vote_average: title.voteAverage,
    vote_count: title.voteCount,
  };
}

/** Builds a title as it appears in a list. */
export function buildTitleRow(title: Title): ResponseBody {
  return {
    ...buildCommonFields(title),
    media_type: title.mediaType,
    genre_ids: title.genres.map((name) => GENRE_IDS_BY_NAME[name]),
  };
}

/** Builds the fields that the details of movies and shows share. */
export function buildTitleDetails(title: Title): ResponseBody {
  return {
    ...buildCommonFields(title),
    genres: title.genres.map((name) => ({ id: GENRE_IDS_BY_NAME[name], name })),
    homepage: "",
    tagline: title.tagline,
  };
}

export function buildVideos({ mediaType, id, releaseDate, missing }: Title): ResponseBody {
  if (releaseDate === null || missing.includes("videos")) return { results: [] };
  return {
    results: VIDEOS.map(({ type, name, daysBeforeRelease }, index) => ({
      id: `video-${mediaType}-${id}-${index}`,
      key: `${mediaType}-${id}-${type.toLowerCase()}`,
      name,
      type,
      site: "YouTube",
      size: 1080,
      official: true,
      iso_639_1: "en",
      iso_3166_1: "US",
      published_at: `${offsetDate(releaseDate, -daysBeforeRelease)}T14:00:00.000Z`,
    })),
  };
}
