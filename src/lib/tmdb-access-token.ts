import { z } from "zod";

const extraSchema = z.object({ tmdbReadAccessToken: z.string().trim().min(1) });

/** Reads the token from `extra`, the field of that name in app.config.ts. Throws if it is missing. */
export function getTmdbAccessToken(extra: unknown): string {
  const { data } = extraSchema.safeParse(extra);
  if (!data) {
    throw new Error(
      "TMDB_READ_ACCESS_TOKEN was missing or empty when the app was built. Copy .env.example to .env, set it to the API Read Access Token from themoviedb.org/settings/api, and rebuild.",
    );
  }
  return data.tmdbReadAccessToken;
}
