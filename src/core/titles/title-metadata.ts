import { z } from "zod";

import { providerSchema } from "@/core/offers/offers";

export const titleMetadataSchema = z.object({
  /** A movie's length, or the typical length of a show's episode. */
  runtimeMinutes: z.number().nullable(),
  genreIds: z.array(z.number()),
  backdropPath: z.string().nullable(),
  releaseDate: z.string().nullable(),
  /** Subscription and free offers in one region. Null when unknown. */
  streaming: z
    .object({ region: z.string(), providers: z.array(providerSchema), link: z.string().nullable() })
    .nullable(),
  fetchedAt: z.number(),
});

/** Catalog facts about one library title, kept on the device outside the evictable cache. */
export type TitleMetadata = z.infer<typeof titleMetadataSchema>;
