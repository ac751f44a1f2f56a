import type { CalendarDate } from "@/core/dates/calendar-date";

export interface EpisodeRef {
  season: number;
  episode: number;
}

export interface Episode extends EpisodeRef {
  /** TMDB's id, which survives renumbering. */
  episodeId: number;
  name: string;
  airDate: CalendarDate | null;
  runtimeMinutes: number | null;
  stillPath: string | null;
}
