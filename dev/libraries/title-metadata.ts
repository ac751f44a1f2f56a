import { z } from "zod";

import { offersSchema } from "@/catalog/schemas/offer-schemas";
import { type CalendarDate, type Timestamp, toCalendarDate } from "@/core/dates/calendar-date";
import type { EpisodeList } from "@/core/episodes/episode-list";
import type { TitleSummary } from "@/core/titles/title";
import { toTitleMetadata } from "@/core/titles/title-facts";
import type { MetadataUpdate } from "@/store/metadata/save-title-metadata";

import { GENRE_IDS_BY_NAME } from "../catalog/catalog-data";
import { buildOffers } from "../catalog/responses/offer-responses";
import { getStillPath } from "../catalog/responses/show-responses";
import { getImagePath } from "../catalog/responses/title-responses";
import { hasAired, type Show, type Title } from "../catalog/titles";

const offersResponseSchema = z.object({ results: z.record(z.string(), z.unknown()) });

export function toTitleSummary(title: Title): TitleSummary {
  return {
    mediaType: title.mediaType,
    tmdbId: title.id,
    title: title.name,
    posterPath: getImagePath(title, "poster"),
    backdropPath: getImagePath(title, "backdrop"),
    releaseDate: title.releaseDate,
    releaseYear: title.releaseDate === null ? null : Number(title.releaseDate.slice(0, 4)),
    genreIds: title.genres.flatMap((name) => GENRE_IDS_BY_NAME[name] ?? []),
    popularity: title.popularity,
    voteAverage: title.voteCount > 0 ? title.voteAverage : null,
    voteCount: title.voteCount,
  };
}

function toEpisodeList(show: Show, today: CalendarDate): EpisodeList {
  return {
    hasEnded: show.status !== "Returning Series",
    seasons: show.seasons.map((season) => ({
      season: season.number,
      episodes: season.episodes.map((episode) => ({
        season: season.number,
        episode: episode.number,
        episodeId: episode.id,
        name: episode.name,
        airDate: episode.airDate,
        runtimeMinutes: hasAired(episode, today) ? episode.runtimeMinutes : null,
        stillPath: getStillPath(show, episode, today),
      })),
    })),
  };
}

/** Returns what the metadata job would fetch for `title`, without making a request. */
export function toMetadataUpdate(title: Title, region: string, now: Timestamp): MetadataUpdate {
  const today = toCalendarDate(now);
  const { results } = offersResponseSchema.parse(buildOffers(title, today));
  const facts = {
    ...toTitleSummary(title),
    runtimeMinutes: title.runtimeMinutes || null,
    offers: offersSchema.parse(results[region]),
  };
  return {
    title: facts,
    metadata: toTitleMetadata(facts, region, now),
    episodeList: title.mediaType === "tv" ? toEpisodeList(title, today) : null,
  };
}
