import { z } from "zod";

import type { CollectionSummary } from "@/core/titles/collection";
import { tmdbIdSchema } from "@/core/titles/title";

import { optionalTextSchema } from "./field-schemas";

export const collectionRowSchema = z.object({
  id: tmdbIdSchema,
  name: z.string().min(1),
  poster_path: optionalTextSchema,
  backdrop_path: optionalTextSchema,
});

export function toCollectionSummary(row: z.infer<typeof collectionRowSchema>): CollectionSummary {
  return {
    collectionId: row.id,
    name: row.name,
    posterPath: row.poster_path,
    backdropPath: row.backdrop_path,
  };
}
