import type { CalendarDate } from "@/core/dates/calendar-date";
import type { Episode } from "@/core/episodes/episode";
import type { Offers } from "@/core/offers/offers";

import type { TitleSummary } from "./title";

export interface SeasonSummary {
  /** 0 holds the specials. */
  season: number;
  name: string;
  /** Includes unaired episodes. An announced season can have 0. */
  episodeCount: number;
  airDate: CalendarDate | null;
}

export interface ShowFacts {
  /** True for an ended or cancelled show. */
  hasEnded: boolean;
  seasons: SeasonSummary[];
  lastEpisode: Episode | null;
  nextEpisode: Episode | null;
}

/** The part of a title's detail that background work reads. */
export interface TitleFacts extends TitleSummary {
  /** A movie's length, or the episode length that a show declares. Many shows declare none. */
  runtimeMinutes: number | null;
  /** Null if the title has no offer in the requested region. */
  offers: Offers | null;
  /** Null for a movie. */
  show: ShowFacts | null;
}
