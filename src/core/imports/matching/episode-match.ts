import { groupBy, maxBy, uniqBy } from "es-toolkit";

import type { Episode } from "@/core/episodes/episode";
import type { SourceEpisode } from "@/core/imports/import-row";

export type CatalogEpisode = Pick<Episode, "episodeId" | "season" | "episode">;

/** The catalog's episode for each `getSourceEpisodeKey`. An episode without one is absent. */
export type EpisodeMatches = ReadonlyMap<string, CatalogEpisode>;

/** Resolves to the TMDB episode id for a TVDB episode id, or to null if TMDB has none. */
type FindEpisodeId = (tvdbId: number) => Promise<number | null>;

interface EpisodeIndex {
  byId: ReadonlyMap<number | null | undefined, CatalogEpisode>;
  byNumber: ReadonlyMap<string, CatalogEpisode>;
}

function getNumberKey({ season, episode }: SourceEpisode): string {
  return `${season}-${episode}`;
}

export function getSourceEpisodeKey(source: SourceEpisode): string {
  return `${getNumberKey(source)}-${source.tmdbId}-${source.tvdbId}`;
}

/** Matches one season of the source, with a single look-up if both number it alike. */
async function matchSeason(
  sources: SourceEpisode[],
  index: EpisodeIndex,
  findEpisodeId: FindEpisodeId,
): Promise<[SourceEpisode, CatalogEpisode | undefined][]> {
  const idMatches = new Map(sources.map((source) => [source, index.byId.get(source.tmdbId)]));
  const getNumberMatch = (source: SourceEpisode): CatalogEpisode | undefined =>
    index.byNumber.get(getNumberKey(source));
  let isRenumbered = [...idMatches].some(
    ([source, match]) => match && match !== getNumberMatch(source),
  );

  async function lookUpEpisode(source: SourceEpisode): Promise<void> {
    const episodeId = source.tvdbId ? await findEpisodeId(source.tvdbId) : null;
    idMatches.set(source, index.byId.get(episodeId));
    const idByNumber = getNumberMatch(source)?.episodeId;
    if (episodeId !== null && idByNumber !== null && episodeId !== idByNumber) isRenumbered = true;
  }

  // An inserted or removed episode shifts every later number, so the last one reveals it.
  const unverifiedSources = sources.filter((source) => source.tvdbId && !idMatches.get(source));
  const lastSource = maxBy(unverifiedSources, (source) => source.episode ?? 0);
  if (lastSource) await lookUpEpisode(lastSource);

  // Specials have no common order.
  const hasUnreliableNumbers = sources.some(
    (source) => source.season === 0 || !getNumberMatch(source),
  );
  if (isRenumbered || hasUnreliableNumbers) {
    for (const source of unverifiedSources) {
      if (source !== lastSource) await lookUpEpisode(source);
    }
  }
  return sources.map((source) => [
    source,
    idMatches.get(source) ?? (isRenumbered ? undefined : getNumberMatch(source)),
  ]);
}

/**
 * Matches by episode id, then by season and episode number. Numbers are not trusted in a season
 * where an id has shown that they differ. Only members of `catalogEpisodes` are returned.
 */
export async function matchEpisodes(
  sources: SourceEpisode[],
  catalogEpisodes: CatalogEpisode[],
  findEpisodeId: FindEpisodeId,
): Promise<EpisodeMatches> {
  const episodesWithId = catalogEpisodes.filter((episode) => episode.episodeId !== null);
  const index: EpisodeIndex = {
    byId: new Map(episodesWithId.map((episode) => [episode.episodeId, episode])),
    byNumber: new Map(catalogEpisodes.map((episode) => [getNumberKey(episode), episode])),
  };
  const seasons = groupBy(uniqBy(sources, getSourceEpisodeKey), (source) => String(source.season));
  const matches = new Map<string, CatalogEpisode>();
  for (const seasonSources of Object.values(seasons)) {
    for (const [source, match] of await matchSeason(seasonSources, index, findEpisodeId)) {
      if (match) matches.set(getSourceEpisodeKey(source), match);
    }
  }
  return matches;
}
