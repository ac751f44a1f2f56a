import type { CreditedPerson } from "@/core/credits/credits";
import type { PersonSummary } from "@/core/credits/person";
import type { Offers } from "@/core/offers/offers";

import type { CollectionSummary } from "./collection";
import type { TitleSummary } from "./title";
import type { Video } from "./trailers";

export interface TitleDetail extends TitleSummary {
  tagline: string | null;
  overview: string | null;
  /** Movies only. */
  runtimeMinutes: number | null;
  /** Movies only. */
  collection: CollectionSummary | null;
  /** Shows only. Excludes specials and announced seasons without episodes. */
  seasonCount: number | null;
  /** A movie's directors or a show's creators. They are also in `credits`. */
  creators: PersonSummary[];
  credits: CreditedPerson[];
  trailers: Video[];
  recommendations: TitleSummary[];
  offersByRegion: Record<string, Offers | null>;
}
