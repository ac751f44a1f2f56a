import type { Timestamp } from "@/core/dates/calendar-date";

import { createCatalog } from "../catalog/catalog";
import { type NamedEntry, resolveEntries } from "./named-entries";
import type { Library } from "./write-library";

/** Netflix, Amazon Prime Video and Apple TV. */
export const SAMPLE_PROVIDER_IDS = [8, 9, 350];

const WATCHED_MOVIES: NamedEntry[] = [
  { name: "Arrival", daysAgo: 2, userRating: 9 },
  { name: "Sicario", daysAgo: 5 },
  { name: "Blade Runner 2049", daysAgo: 9, userRating: 8 },
  { name: "The Holdovers", daysAgo: 15, userRating: 8 },
  { name: "Paddington 2", daysAgo: 16, userRating: 9 },
  { name: "Her", daysAgo: 24, userRating: 9 },
  { name: "Anatomy of a Fall", daysAgo: 33, userRating: 8 },
  { name: "Knives Out", daysAgo: 41 },
  { name: "The Thing", daysAgo: 69, userRating: 8 },
  { name: "Get Out", daysAgo: 70, userRating: 7 },
  { name: "Alien", daysAgo: 76, userRating: 9 },
  { name: "Parasite", daysAgo: 98, userRating: 10 },
  { name: "Ex Machina", daysAgo: 112, userRating: 8 },
  { name: "Poor Things", daysAgo: 127, userRating: 6 },
  { name: "Heat", daysAgo: 139 },
  { name: "Jaws", daysAgo: 171, userRating: 7 },
  { name: "Mad Max: Fury Road", daysAgo: 178, userRating: 9 },
  { name: "Barbie", daysAgo: 186, userRating: 6 },
  { name: "Oppenheimer", daysAgo: 187, userRating: 8 },
  { name: "Spirited Away", daysAgo: 214, userRating: 10 },
  { name: "The Empire Strikes Back", daysAgo: 248, userRating: 9 },
  { name: "Star Wars", daysAgo: 249, userRating: 8 },
  { name: "Whiplash", daysAgo: 271, userRating: 9 },
  { name: "The Matrix Resurrections", daysAgo: 297, userRating: 4 },
  { name: "The Matrix", daysAgo: 304, userRating: 9 },
  { name: "Amélie", daysAgo: 328 },
  { name: "Groundhog Day", daysAgo: 340, userRating: 8 },
  { name: "The Godfather", daysAgo: 377, userRating: 10 },
  { name: "The Grand Budapest Hotel", daysAgo: 395, userRating: 8 },
  { name: "Se7en", daysAgo: 436 },
  { name: "American Hustle", daysAgo: 470, userRating: 5 },
  { name: "Inception", daysAgo: 512, userRating: 8 },
  { name: "Jurassic Park", daysAgo: 548 },
  { name: "Lady Bird", daysAgo: 590, userRating: 7 },
  { name: "WALL·E", daysAgo: 633, userRating: 9 },
  { name: "No Country for Old Men", daysAgo: 671, userRating: 9 },
  { name: "La La Land", daysAgo: 715, userRating: 7 },
];

const WATCHED_SHOWS: NamedEntry[] = [
  { name: "Severance", daysAgo: 1, markCount: 12, userRating: 9 },
  { name: "Shōgun", daysAgo: 3, markCount: 6 },
  { name: "Slow Horses", daysAgo: 4, markCount: Infinity, userRating: 8 },
  { name: "Dark", daysAgo: 7, markCount: Infinity, userRating: 10 },
  { name: "The Last of Us", daysAgo: 8, markCount: 17 },
  { name: "The Good Place", daysAgo: 58, markCount: 31 },
  { name: "The Bear", daysAgo: 120, markCount: 38, userRating: 8 },
  { name: "Andor", daysAgo: 195, markCount: 15 },
  { name: "Ted Lasso", daysAgo: 215, markCount: Infinity, userRating: 7 },
  { name: "Chernobyl", daysAgo: 236, markCount: Infinity, userRating: 10 },
  { name: "Succession", daysAgo: 280, markCount: Infinity, userRating: 9 },
  { name: "Game of Thrones", daysAgo: 410, markCount: 23, userRating: 6, isStopped: true },
  { name: "Fleabag", daysAgo: 495, markCount: Infinity, userRating: 9 },
  { name: "Breaking Bad", daysAgo: 600, markCount: Infinity, userRating: 10 },
];

const WATCHLIST: NamedEntry[] = [
  { name: "Past Lives", list: "watchlist", daysAgo: 6 },
  { name: "Silo", list: "watchlist", daysAgo: 12 },
  { name: "Dune: Part Three", list: "watchlist", daysAgo: 19 },
  { name: "Perfect Days", list: "watchlist", daysAgo: 27 },
  { name: "Sharp Objects", list: "watchlist", daysAgo: 44 },
  { name: "The Batman: Part II", list: "watchlist", daysAgo: 52 },
  { name: "Prisoners", list: "watchlist", daysAgo: 80 },
  { name: "My Neighbor Totoro", list: "watchlist", daysAgo: 105 },
  { name: "The Queen's Gambit", list: "watchlist", daysAgo: 133 },
  { name: "Aftersun", list: "watchlist", daysAgo: 160 },
  { name: "Fargo", list: "watchlist", daysAgo: 201 },
  {
    name: "Dr. Strangelove or: How I Learned to Stop Worrying and Love the Bomb",
    list: "watchlist",
    daysAgo: 242,
  },
  { name: "Nocturnal Animals", list: "watchlist", daysAgo: 300 },
  { name: "1917", list: "watchlist", daysAgo: 385 },
];

/** Returns two years of one viewer's movies and shows, in every state that the app has. */
export function createSampleLibrary(getCurrentTime: () => Timestamp): Library {
  const titles = createCatalog(getCurrentTime).listTitles();
  return {
    entries: resolveEntries([...WATCHED_MOVIES, ...WATCHED_SHOWS, ...WATCHLIST], titles),
    settings: { providerIds: SAMPLE_PROVIDER_IDS },
  };
}
