import { CatalogError, getCatalogErrorKind } from "@/catalog/catalog-error";
import { fetchExternalIdMatches } from "@/catalog/external-ids";
import type { RequestOptions } from "@/catalog/request-scheduler";
import { fetchSearchPage } from "@/catalog/search";
import { fetchMovieFacts } from "@/catalog/title-facts";
import { DAY_MS } from "@/core/dates/durations";
import { getRegularSeasons, listEpisodes } from "@/core/episodes/episode-list";
import type { SourceTitle } from "@/core/imports/import-row";
import type { CatalogEpisode } from "@/core/imports/matching/episode-match";
import {
  chooseCandidate,
  filterCandidates,
  getSourceKey,
  type TitleMatch,
} from "@/core/imports/matching/title-match";
import { type TitleSnapshot, toTitleSnapshot } from "@/core/titles/title";
import { toTitleMetadata } from "@/core/titles/title-facts";
import { fetchShowMetadata } from "@/jobs/fetch-title-metadata";
import { environmentAtom } from "@/store/environment";
import { settingsAtom } from "@/store/library-atoms";

import { retainFetchedMetadata } from "./fetched-metadata";
import type { StepContext } from "./import-context";

/** A year cannot be sent, so a title with a common name can be on a later page. */
const MAX_SEARCH_PAGE_COUNT = 3;

interface ExternalIdLookup {
  titles: TitleSnapshot[];
  episode: { showId: number; episodeId: number | null } | null;
}

interface ShowLookup {
  title: TitleSnapshot;
  episodes: CatalogEpisode[];
}

/** Returns the result of `fetchValue` from the catalog cache, unless it is more than a day old. */
async function getCachedValue<Value>(
  { store, queryClient, signal }: StepContext,
  key: string,
  fetchValue: (options: RequestOptions) => Promise<Value>,
): Promise<Value> {
  const { getCurrentTime } = store.get(environmentAtom);
  const query = {
    queryKey: ["import", key],
    queryFn: async () => ({
      value: await fetchValue({ signal, priority: "background" }),
      fetchedAt: getCurrentTime(),
    }),
    gcTime: 0,
  };
  // With a finite `staleTime`, the persister would return the expired entry and refetch it later.
  const cached = await queryClient.fetchQuery({ ...query, staleTime: Infinity });
  if (getCurrentTime() - cached.fetchedAt < DAY_MS) return cached.value;
  return (await queryClient.fetchQuery({ ...query, staleTime: 0 })).value;
}

function ignoreNotFound(error: unknown): null {
  if (getCatalogErrorKind(error) !== "notFound") throw error;
  return null;
}

export function lookUpExternalId(
  context: StepContext,
  source: "imdb" | "tvdb",
  id: string | number,
): Promise<ExternalIdLookup> {
  return getCachedValue(context, `${source}-${id}`, async (options) => {
    const externalId = { source, id: String(id) };
    const matches = await fetchExternalIdMatches(context.client, externalId, options).catch(
      ignoreNotFound,
    );
    if (!matches) return { titles: [], episode: null };
    const [episode] = matches.episodes;
    return {
      titles: [...matches.movies, ...matches.shows].map(toTitleSnapshot),
      episode: episode ? { showId: episode.showId, episodeId: episode.episodeId } : null,
    };
  });
}

export function lookUpName(context: StepContext, source: SourceTitle): Promise<TitleMatch> {
  const query = source.name.normalize("NFC").replace(/\s+/g, " ");
  return getCachedValue(context, getSourceKey(source), async (options): Promise<TitleMatch> => {
    for (let page = 1; page <= MAX_SEARCH_PAGE_COUNT; page++) {
      const { results, nextPage } = await fetchSearchPage(context.client, query, page, options);
      const titles = results.filter((result) => result.mediaType !== "person");
      const candidates = filterCandidates(source, titles);
      if (candidates.length > 0) return chooseCandidate(source, candidates);
      if (nextPage === null) break;
    }
    return { status: "unmatched" };
  });
}

/** Resolves to null if TMDB has deleted the movie. */
export function lookUpMovie(context: StepContext, tmdbId: number): Promise<TitleSnapshot | null> {
  const { store, client } = context;
  return getCachedValue(context, `movie-${tmdbId}`, async (options) => {
    const { region } = store.get(settingsAtom);
    const facts = await fetchMovieFacts(client, tmdbId, region, options).catch(ignoreNotFound);
    if (!facts) return null;
    const title = toTitleSnapshot(facts);
    const metadata = toTitleMetadata(facts, region, store.get(environmentAtom).getCurrentTime());
    retainFetchedMetadata(store, { title, metadata, episodeList: null });
    return title;
  });
}

/** Resolves to null if TMDB has deleted the show. */
export function lookUpShow(context: StepContext, tmdbId: number): Promise<ShowLookup | null> {
  const { store, client } = context;
  return getCachedValue(context, `tv-${tmdbId}`, async (options) => {
    const update = await fetchShowMetadata(store, client, tmdbId, options).catch(ignoreNotFound);
    if (!update) return null;
    // The episodes of a season that did not load must not be reported as unknown to the catalog.
    if (getRegularSeasons(update.episodeList).some((season) => season.episodes === null)) {
      throw new CatalogError("invalidResponse", `A season of show ${tmdbId} did not load`);
    }
    retainFetchedMetadata(store, update);
    const episodes = listEpisodes(update.episodeList).map(({ season, episode, episodeId }) => ({
      season,
      episode,
      episodeId,
    }));
    return { title: update.title, episodes };
  });
}
