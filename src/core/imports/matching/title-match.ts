import { uniqBy } from "es-toolkit";

import type { SourceTitle } from "@/core/imports/import-row";
import { foldText } from "@/core/text/search-text";
import type { TitleSearchResult } from "@/core/titles/search-result";
import { getTitleKey, type TitleSnapshot, toTitleSnapshot } from "@/core/titles/title";

const DOMINANT_VOTE_RATIO = 10;
const MIN_DOMINANT_VOTE_COUNT = 50;

export type TitleMatch =
  | { status: "matched"; title: TitleSnapshot }
  /** `candidates` are ordered by vote count, highest first. */
  | { status: "ambiguous"; candidates: TitleSnapshot[] }
  | { status: "unmatched" }
  /** The id belongs to an episode, which must not stand for its show. */
  | { status: "episode" }
  /** The catalog did not answer, so the title may still have a match. */
  | { status: "failed" };

/** Spaces, punctuation and symbols. The letters and digits of every script remain. */
const NON_WORD_CHARACTERS = /[^a-z0-9\u00c0-\u1fff\u3040-\ufffd]|[×÷ʼ・]/g;

/** Removes the differences between two spellings of a title: case, accents and punctuation. */
function normalizeTitle(title: string): string {
  const foldedTitle = foldText(title.normalize("NFKC")).replaceAll("&", "and");
  return foldedTitle.replace(NON_WORD_CHARACTERS, "") || foldedTitle;
}

/** Rows with equal keys share one look-up. */
export function getSourceKey(title: SourceTitle): string {
  if (title.tmdbId) return `tmdb-${title.mediaType}-${title.tmdbId}`;
  if (title.imdbId) return `imdb-${title.imdbId}`;
  if (title.tvdbId) return `tvdb-${title.tvdbId}`;
  if (title.name === "") return `tvdb-episode-${title.tvdbEpisodeId}`;
  return `name-${title.mediaType ?? "any"}-${title.year ?? "any"}-${title.name.toLowerCase()}`;
}

/** Returns the search results with an equal normalized title and a year within one. */
export function filterCandidates(
  source: SourceTitle,
  results: TitleSearchResult[],
): TitleSearchResult[] {
  const name = normalizeTitle(source.name);
  return uniqBy(results, getTitleKey).filter(({ mediaType, releaseYear, title, originalTitle }) => {
    if (source.mediaType && source.mediaType !== mediaType) return false;
    if (source.year && (releaseYear === null || Math.abs(releaseYear - source.year) > 1)) {
      return false;
    }
    return normalizeTitle(title) === name || normalizeTitle(originalTitle ?? "") === name;
  });
}

/** Takes the only candidate, or one whose vote count is dominant. Without a year, votes never decide. */
export function chooseCandidate(source: SourceTitle, candidates: TitleSearchResult[]): TitleMatch {
  const ranked = [...candidates].sort((left, right) => right.voteCount - left.voteCount);
  const [first, second] = ranked;
  if (!first) return { status: "unmatched" };

  const requiredVoteCount = Math.max(
    MIN_DOMINANT_VOTE_COUNT,
    (second?.voteCount ?? 0) * DOMINANT_VOTE_RATIO,
  );
  const isDominant = source.year !== undefined && first.voteCount >= requiredVoteCount;
  return !second || isDominant
    ? { status: "matched", title: toTitleSnapshot(first) }
    : { status: "ambiguous", candidates: ranked.map(toTitleSnapshot) };
}
