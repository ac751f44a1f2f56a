import { z } from "zod";

import { mediaTypeSchema, type TitleRef, tmdbIdSchema } from "@/core/titles/title";

export const idParamsSchema = z.object({
  id: z.string().regex(/^\d+$/).transform(Number).pipe(tmdbIdSchema),
});

export const titleParamsSchema = idParamsSchema
  .extend({ mediaType: mediaTypeSchema })
  .transform(({ mediaType, id }): TitleRef => ({ mediaType, tmdbId: id }));
