import type { TitleSummary } from "./title";

export interface CollectionSummary {
  collectionId: number;
  name: string;
  posterPath: string | null;
  backdropPath: string | null;
}

export interface Collection extends CollectionSummary {
  overview: string | null;
  /** In release order. */
  titles: TitleSummary[];
}
