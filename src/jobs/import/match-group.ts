import { getCatalogErrorKind } from "@/catalog/catalog-error";
import type { SourceTitle } from "@/core/imports/import-row";
import { matchEpisodes } from "@/core/imports/matching/episode-match";
import type { MatchedGroup, RowGroup } from "@/core/imports/matching/row-group";
import type { TitleMatch } from "@/core/imports/matching/title-match";
import { type TitleRef, toTitleSnapshot } from "@/core/titles/title";
import { findLibraryItem } from "@/store/library-actions";

import { lookUpExternalId, lookUpMovie, lookUpName, lookUpShow } from "./catalog-lookups";
import type { StepContext } from "./import-context";

async function matchTmdbId(context: StepContext, ref: TitleRef): Promise<TitleMatch | null> {
  const title =
    findLibraryItem(context.store, ref) ??
    (ref.mediaType === "movie"
      ? await lookUpMovie(context, ref.tmdbId)
      : (await lookUpShow(context, ref.tmdbId))?.title);
  return title ? { status: "matched", title: toTitleSnapshot(title) } : null;
}

async function matchImdbId(context: StepContext, imdbId: string): Promise<TitleMatch | null> {
  const {
    titles: [title],
    episode,
  } = await lookUpExternalId(context, "imdb", imdbId);
  if (title) return { status: "matched", title };
  return episode ? { status: "episode" } : null;
}

async function matchTvdbId(context: StepContext, tvdbId: number): Promise<TitleMatch | null> {
  const { titles } = await lookUpExternalId(context, "tvdb", tvdbId);
  const title = titles.find(({ mediaType }) => mediaType === "tv");
  return title ? { status: "matched", title } : null;
}

async function matchTvdbEpisodeId(
  context: StepContext,
  tvdbEpisodeId: number,
): Promise<TitleMatch | null> {
  const { episode } = await lookUpExternalId(context, "tvdb", tvdbEpisodeId);
  return episode && matchTmdbId(context, { mediaType: "tv", tmdbId: episode.showId });
}

/** Tries each id in turn. If the catalog knows none of them, a title of the same name is another one. */
async function matchTitle(context: StepContext, source: SourceTitle): Promise<TitleMatch> {
  const { mediaType, tmdbId, imdbId, tvdbId, tvdbEpisodeId } = source;
  if (!tmdbId && !imdbId && !tvdbId && !tvdbEpisodeId) return lookUpName(context, source);

  let match: TitleMatch | null = null;
  if (tmdbId && mediaType) match = await matchTmdbId(context, { mediaType, tmdbId });
  if (imdbId) match ??= await matchImdbId(context, imdbId);
  if (tvdbId && mediaType === "tv") match ??= await matchTvdbId(context, tvdbId);
  if (tvdbEpisodeId) match ??= await matchTvdbEpisodeId(context, tvdbEpisodeId);
  return match ?? { status: "unmatched" };
}

async function addEpisodeMatches(context: StepContext, group: MatchedGroup): Promise<MatchedGroup> {
  const { match, rows } = group;
  const sources = rows.flatMap((row) => row.episode ?? []);
  if (match.status !== "matched" || match.title.mediaType !== "tv" || sources.length === 0) {
    return group;
  }

  const show = await lookUpShow(context, match.title.tmdbId);
  const episodeMatches = await matchEpisodes(sources, show?.episodes ?? [], async (tvdbId) => {
    const { episode } = await lookUpExternalId(context, "tvdb", tvdbId);
    return episode?.episodeId ?? null;
  });
  return { ...group, episodeMatches };
}

/**
 * Matches the group's title, unless the user has picked one, and then its episodes.
 * A catalog error resolves to the status "failed".
 */
export async function matchGroup(context: StepContext, group: RowGroup): Promise<MatchedGroup> {
  const { chosenTitle } = group;
  try {
    const match: TitleMatch = chosenTitle
      ? { status: "matched", title: toTitleSnapshot(chosenTitle) }
      : await matchTitle(context, group.source);
    return await addEpisodeMatches(context, { ...group, match });
  } catch (error) {
    if (context.signal.aborted || getCatalogErrorKind(error) === null) throw error;
    return { ...group, match: { status: "failed" } };
  }
}
