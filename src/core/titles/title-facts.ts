import { median } from "es-toolkit";

import type { Timestamp } from "@/core/dates/calendar-date";
import { type EpisodeList, listRegularEpisodes, type Season } from "@/core/episodes/episode-list";
import type { Offers } from "@/core/offers/offers";

import type { TitleSummary } from "./title";
import type { TitleMetadata } from "./title-metadata";

/** A season as a show's detail response describes it. */
export interface SeasonSummary {
  season: number;
  /** Includes unaired episodes. An announced season can have 0. */
  episodeCount: number;
}

/** The part of a title's detail that background work reads. */
export interface TitleFacts extends TitleSummary {
  /** A movie's length, or the episode length that a show declares. Many shows declare none. */
  runtimeMinutes: number | null;
  /** Null if the title has no offer in the requested region. */
  offers: Offers | null;
}

export interface ShowFacts extends TitleFacts {
  /** True for an ended or cancelled show. */
  hasEnded: boolean;
  seasonSummaries: SeasonSummary[];
  /** The requested seasons. One that the response lacks has null `episodes`. */
  seasons: Season[];
}

/** Returns the median runtime, which a double-length finale does not affect. */
export function getTypicalRuntimeMinutes(episodeList: EpisodeList): number | null {
  const runtimes = listRegularEpisodes(episodeList).flatMap(
    (episode) => episode.runtimeMinutes ?? [],
  );
  return runtimes.length > 0 ? Math.round(median(runtimes)) : null;
}

/** `region` is the region of `facts.offers`, or null if no offers were requested. */
export function toTitleMetadata(
  facts: TitleFacts,
  region: string | null,
  fetchedAt: Timestamp,
): TitleMetadata {
  const { runtimeMinutes, genreIds, backdropPath, releaseDate, offers } = facts;
  const streaming =
    region === null
      ? null
      : { region, providers: offers?.stream ?? [], link: offers?.link ?? null };
  return { runtimeMinutes, genreIds, backdropPath, releaseDate, streaming, fetchedAt };
}

/** Returns the metadata of a title that TMDB has deleted: what was known, without offers. */
export function toDeletedTitleMetadata(
  previous: TitleMetadata | null,
  region: string,
  fetchedAt: Timestamp,
): TitleMetadata {
  const known = previous ?? {
    runtimeMinutes: null,
    genreIds: [],
    backdropPath: null,
    releaseDate: null,
  };
  return { ...known, streaming: { region, providers: [], link: null }, fetchedAt };
}
