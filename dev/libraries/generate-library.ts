import { mapValues, range } from "es-toolkit";

import { generateMovie, generateShow } from "../catalog/generated-titles";
import { listRegularEpisodes, type Show, type Title } from "../catalog/titles";
import { createRandom, type Random } from "../random";
import { SAMPLE_PROVIDER_IDS } from "./sample-library";
import type { Library, LibraryEntry } from "./write-library";

const LARGE_LIBRARY_COUNTS = { movies: 4700, shows: 300, marks: 50_000 };
const HISTORY_DAYS = 10 * 365;
const WATCHLIST_PROBABILITY = 0.2;
const RATING_PROBABILITY = 0.6;

function generateWatchedEntry(title: Title, maxDaysAgo: number, random: Random): LibraryEntry {
  const isRated = random.getBoolean(RATING_PROBABILITY);
  return {
    title,
    daysAgo: random.getNumber(0, maxDaysAgo),
    userRating: isRated ? Math.round(random.getNumber(3, 10)) : undefined,
  };
}

function generateMovieEntry(index: number, random: Random): LibraryEntry {
  const title = generateMovie(index);
  return random.getBoolean(WATCHLIST_PROBABILITY)
    ? { title, list: "watchlist", daysAgo: random.getNumber(0, HISTORY_DAYS) }
    : generateWatchedEntry(title, HISTORY_DAYS, random);
}

/** Gives each mark to a random unfinished show, so short shows end caught up and long ones do not. */
function generateShowEntries(
  shows: Show[],
  totalMarkCount: number,
  random: Random,
): LibraryEntry[] {
  const counters = shows.map((show) => ({
    show,
    episodeCount: listRegularEpisodes(show).length,
    markCount: 0,
  }));
  let remainingMarkCount = totalMarkCount;
  while (remainingMarkCount > 0) {
    const counter = random.pickItem(counters);
    if (counter.markCount < counter.episodeCount) {
      counter.markCount += 1;
      remainingMarkCount -= 1;
    }
  }
  return counters.map(({ show, markCount }) => ({
    ...generateWatchedEntry(show, 365, random),
    markCount,
  }));
}

/** Generates `scale` times 4,700 movies, 300 shows and 50,000 marks. `seed` decides the rest. */
export function generateLibrary(seed: string, scale = 1): Library {
  const random = createRandom(seed);
  const { movies, shows, marks } = mapValues(LARGE_LIBRARY_COUNTS, (count) =>
    Math.round(count * scale),
  );
  return {
    entries: [
      ...range(movies).map((index) => generateMovieEntry(index, random)),
      ...generateShowEntries(range(shows).map(generateShow), marks, random),
    ],
    settings: { providerIds: SAMPLE_PROVIDER_IDS },
  };
}
