import { chunk, difference } from "es-toolkit";

import type { CatalogClient } from "@/catalog/catalog-client";
import { getCatalogErrorKind } from "@/catalog/catalog-error";
import type { RequestOptions } from "@/catalog/request-scheduler";
import { fetchMovieFacts, fetchShowFacts, MAX_SEASONS_PER_REQUEST } from "@/catalog/title-facts";
import type { EpisodeList } from "@/core/episodes/episode-list";
import { getShowKey } from "@/core/episodes/library-show";
import {
  getResizedSeasons,
  getReusableSeasons,
  getSeasonsToRequest,
  mergeSeasons,
} from "@/core/episodes/season-refresh";
import type { LibraryItem } from "@/core/library/library-item";
import { type TitleSnapshot, toTitleSnapshot } from "@/core/titles/title";
import {
  getTypicalRuntimeMinutes,
  toDeletedTitleMetadata,
  toTitleMetadata,
} from "@/core/titles/title-facts";
import type { AppStore } from "@/store/app-store";
import { environmentAtom } from "@/store/environment";
import { settingsAtom } from "@/store/library-atoms";
import type { MetadataUpdate } from "@/store/metadata/save-title-metadata";
import { episodeListAtom, titleMetadataLookupAtom } from "@/store/metadata/title-metadata-atoms";

interface ShowMetadataUpdate extends MetadataUpdate {
  title: TitleSnapshot;
  episodeList: EpisodeList;
}

/**
 * Fetches a show and the seasons that can have changed, usually in one request, and saves nothing.
 * Rejects only if the first request fails: the seasons of a later one stay as they are stored.
 */
export async function fetchShowMetadata(
  store: AppStore,
  client: CatalogClient,
  tmdbId: number,
  options?: RequestOptions,
): Promise<ShowMetadataUpdate> {
  const now = store.get(environmentAtom).getCurrentTime();
  const { region } = store.get(settingsAtom);
  const storedSeasons = store.get(episodeListAtom(tmdbId))?.seasons ?? [];
  const fetchedAt = store.get(titleMetadataLookupAtom)(getShowKey(tmdbId))?.fetchedAt ?? now;

  const reusableSeasons = getReusableSeasons(storedSeasons, fetchedAt, now);
  const seasonNumbers = getSeasonsToRequest(reusableSeasons, fetchedAt, MAX_SEASONS_PER_REQUEST);
  const facts = await fetchShowFacts(client, { tmdbId, region, seasonNumbers }, options);

  const resizedSeasons = getResizedSeasons(reusableSeasons, facts.seasonSummaries);
  const remainingResults = await Promise.allSettled(
    chunk(difference(resizedSeasons, seasonNumbers), MAX_SEASONS_PER_REQUEST).map((numbers) =>
      fetchShowFacts(client, { tmdbId, region, seasonNumbers: numbers }, options),
    ),
  );
  const remainingSeasons = remainingResults.flatMap((result) =>
    result.status === "fulfilled" ? result.value.seasons : [],
  );

  const episodeList = {
    hasEnded: facts.hasEnded,
    seasons: mergeSeasons(
      storedSeasons,
      [...facts.seasons, ...remainingSeasons],
      facts.seasonSummaries,
    ),
  };
  const runtimeMinutes = getTypicalRuntimeMinutes(episodeList) ?? facts.runtimeMinutes;
  const metadata = toTitleMetadata({ ...facts, runtimeMinutes }, region, now);
  return { title: toTitleSnapshot(facts), metadata, episodeList };
}

/** Fetches a library title's metadata. A title that TMDB has deleted is a result, not a failure. */
export async function fetchItemMetadata(
  store: AppStore,
  client: CatalogClient,
  item: LibraryItem,
  options?: RequestOptions,
): Promise<MetadataUpdate> {
  const now = store.get(environmentAtom).getCurrentTime();
  const { region } = store.get(settingsAtom);
  try {
    if (item.mediaType === "tv") {
      return await fetchShowMetadata(store, client, item.tmdbId, options);
    }
    const offersRegion = item.list === "watchlist" ? region : null;
    const facts = await fetchMovieFacts(client, item.tmdbId, offersRegion, options);
    return { title: item, metadata: toTitleMetadata(facts, offersRegion, now), episodeList: null };
  } catch (error) {
    if (getCatalogErrorKind(error) !== "notFound") throw error;
    const previous = store.get(titleMetadataLookupAtom)(item.key);
    return {
      title: item,
      metadata: toDeletedTitleMetadata(previous, region, now),
      episodeList: null,
    };
  }
}
