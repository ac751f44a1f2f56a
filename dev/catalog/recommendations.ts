import { intersection, orderBy } from "es-toolkit";

import { listRelatedGeneratedTitles } from "./generated-titles";
import type { Title } from "./titles";

const SIMILARITY_WEIGHTS = { theme: 3, genre: 2, person: 1 };
/** Stops a sequel's shared cast from outweighing everything else. */
const MAX_SHARED_PEOPLE = 3;
const MAX_RECOMMENDATION_COUNT = { movie: 20, tv: 10 };

function listPersonNames(title: Title): string[] {
  return Object.keys({ ...title.cast, ...title.crew });
}

function getSimilarity(source: Title, candidate: Title): number {
  const sharedPeople = intersection(listPersonNames(source), listPersonNames(candidate));
  return (
    SIMILARITY_WEIGHTS.theme * intersection(source.themes, candidate.themes).length +
    SIMILARITY_WEIGHTS.genre * intersection(source.genres, candidate.genres).length +
    SIMILARITY_WEIGHTS.person * Math.min(sharedPeople.length, MAX_SHARED_PEOPLE)
  );
}

/** Returns the titles most similar to `source`. As on TMDB, all have its media type. */
export function listRecommendations(source: Title, titles: Title[]): Title[] {
  const candidates = [...titles, ...listRelatedGeneratedTitles(source)]
    .filter((title) => title.mediaType === source.mediaType && title.id !== source.id)
    .map((title) => ({ title, similarity: getSimilarity(source, title) }))
    .filter(({ similarity }) => similarity > 0);
  return orderBy(candidates, ["similarity", ({ title }) => title.popularity], ["desc", "desc"])
    .slice(0, MAX_RECOMMENDATION_COUNT[source.mediaType])
    .map(({ title }) => title);
}
