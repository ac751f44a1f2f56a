import { subMonths } from "date-fns/subMonths";
import { countBy, mean, range, rangeRight, sumBy } from "es-toolkit";

import {
  type CalendarDate,
  getCalendarMonth,
  toCalendarDate,
  toLocalNoon,
} from "@/core/dates/calendar-date";
import { getGenreNames } from "@/core/titles/genres";

import type { WatchedTitle, WatchTotal } from "./watch-totals";

const MONTHS_PER_YEAR = 12;
const MAX_GENRE_COUNT = 8;

export interface Statistics {
  movieCount: number;
  episodeCount: number;
  hours: number;
  /** Twelve months in order: those of the year or, for all time, the latest. */
  months: { month: string; hours: number }[];
  /** One entry for each rating from 1 to 10. */
  ratings: { userRating: number; titleCount: number }[];
  averageRating: number | null;
  /** The most frequent genres, in descending order. */
  genres: { name: string; titleCount: number }[];
  /** Movies and episodes that count in the totals and in no month. */
  undatedCount: number;
  unknownRuntimeCount: number;
  unknownGenreTitleCount: number;
}

/** Returns the years in which something was watched, newest first. */
export function getWatchYears(titles: WatchedTitle[]): number[] {
  const years = new Set<number>();
  for (const { totals } of titles) {
    for (const { month } of totals) if (month !== null) years.add(Number.parseInt(month, 10));
  }
  return [...years].sort((first, second) => second - first);
}

function restrictToYear(titles: WatchedTitle[], year: number): WatchedTitle[] {
  const monthPrefix = `${year}-`;
  return titles.flatMap((title) => {
    const totals = title.totals.filter(({ month }) => month?.startsWith(monthPrefix));
    return totals.length > 0 ? { ...title, totals } : [];
  });
}

function roundToHours(minutes: number): number {
  return Math.round(minutes / 60);
}

function getMonths(totals: WatchTotal[], lastDate: CalendarDate): Statistics["months"] {
  const minutesByMonth = new Map<string | null, number>();
  for (const { month, minutes } of totals) {
    minutesByMonth.set(month, (minutesByMonth.get(month) ?? 0) + minutes);
  }
  return rangeRight(MONTHS_PER_YEAR).map((monthOffset) => {
    const month = getCalendarMonth(
      toCalendarDate(subMonths(toLocalNoon(lastDate), monthOffset).getTime()),
    );
    return { month, hours: roundToHours(minutesByMonth.get(month) ?? 0) };
  });
}

function getRatings(userRatings: number[]): Statistics["ratings"] {
  const titleCounts = countBy(userRatings, (userRating) => userRating);
  return range(1, 11).map((userRating) => ({
    userRating,
    titleCount: titleCounts[userRating] ?? 0,
  }));
}

function getGenres(titles: WatchedTitle[]): Statistics["genres"] {
  const names = getGenreNames(titles.flatMap(({ genreIds }) => genreIds ?? []));
  return Object.entries(countBy(names, (name) => name))
    .map(([name, titleCount]) => ({ name, titleCount }))
    .sort((first, second) => second.titleCount - first.titleCount)
    .slice(0, MAX_GENRE_COUNT);
}

/** Summarizes what was watched in `year`, or at any time if it is null. */
export function getStatistics(
  allTitles: WatchedTitle[],
  year: number | null,
  today: CalendarDate,
): Statistics {
  const titles = year === null ? allTitles : restrictToYear(allTitles, year);
  const totals = titles.flatMap((title) => title.totals);
  const movieCount = titles.filter(({ item }) => item.mediaType === "movie").length;
  const userRatings = titles.map(({ item }) => item.userRating).filter((rating) => rating !== null);
  return {
    movieCount,
    episodeCount: sumBy(totals, ({ count }) => count) - movieCount,
    hours: roundToHours(sumBy(totals, ({ minutes }) => minutes)),
    months: getMonths(totals, year === null ? today : `${year}-12-31`),
    ratings: getRatings(userRatings),
    averageRating: userRatings.length > 0 ? mean(userRatings) : null,
    genres: getGenres(titles),
    undatedCount: sumBy(totals, ({ month, count }) => (month === null ? count : 0)),
    unknownRuntimeCount: sumBy(totals, ({ unknownRuntimeCount }) => unknownRuntimeCount),
    unknownGenreTitleCount: titles.filter(({ genreIds }) => genreIds === null).length,
  };
}
