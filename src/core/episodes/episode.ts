import { z } from "zod";

export const episodeRefSchema = z.object({ season: z.int(), episode: z.int() });
export type EpisodeRef = z.infer<typeof episodeRefSchema>;

export const storedEpisodeSchema = episodeRefSchema.extend({
  /** TMDB's id, which survives renumbering. Null when unknown. */
  episodeId: z.int().nullable(),
  name: z.string(),
  airDate: z.string().nullable(),
  runtimeMinutes: z.number().nullable(),
  stillPath: z.string().nullable(),
});
export type Episode = z.infer<typeof storedEpisodeSchema>;

/** TMDB files specials under this season number. They never count towards progress. */
export const SPECIALS_SEASON = 0;

export function isSpecial({ season }: Pick<EpisodeRef, "season">): boolean {
  return season === SPECIALS_SEASON;
}

export function compareEpisodes(first: EpisodeRef, second: EpisodeRef): number {
  return first.season - second.season || first.episode - second.episode;
}

/** Returns a code such as "S2E4", which is unique within a show. */
export function formatEpisodeCode({ season, episode }: EpisodeRef): string {
  return `S${season}E${episode}`;
}
