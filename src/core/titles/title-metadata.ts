import type { CalendarDate, Timestamp } from "@/core/dates/calendar-date";
import type { Provider } from "@/core/offers/offers";

/** Catalog facts about one library title, kept on the device outside the evictable cache. */
export interface TitleMetadata {
  /** A movie's length, or the typical length of a show's episode. */
  runtimeMinutes: number | null;
  genreIds: number[];
  backdropPath: string | null;
  releaseDate: CalendarDate | null;
  /** Subscription and free offers in one region. Null when unknown. */
  streaming: { region: string; providers: Provider[] } | null;
  fetchedAt: Timestamp;
}
