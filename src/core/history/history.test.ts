import { createMarks } from "#tests/support/episode-fixtures";
import { createItem } from "#tests/support/title-fixtures";
import type { EpisodeMark } from "@/core/records/record";

import { getHistoryEntries, listTitleMonths, takeWholeMonths } from "./history";
import { getShowWatchTotals } from "./watch-totals";

const SHOW = createItem(1, { mediaType: "tv" });

/** Returns each entry as its date and its episode numbers. */
function getShowHistory(...markLists: EpisodeMark[][]) {
  const resolvedMarks = markLists.flat().map((mark) => ({ mark, episode: null }));
  const titleMonths = listTitleMonths([
    { item: SHOW, totals: getShowWatchTotals(resolvedMarks), genreIds: [] },
  ]);
  return getHistoryEntries(titleMonths, () => resolvedMarks).map(({ date, marks }) => [
    date,
    marks.map(({ mark }) => mark.episode),
  ]);
}

function takeMonths(months: (string | null)[], count: number) {
  return takeWholeMonths(
    months.map((month) => ({ item: SHOW, month })),
    count,
  ).map(({ month }) => month);
}

test("consecutive episodes of one day form one entry", () => {
  expect(getShowHistory(createMarks(1, [3, 1, 2], { watchedAt: "2026-05-01" }))).toEqual([
    ["2026-05-01", [1, 2, 3]],
  ]);
});

test("a skipped episode splits the entry", () => {
  expect(getShowHistory(createMarks(1, [1, 2, 4], { watchedAt: "2026-05-01" }))).toEqual([
    ["2026-05-01", [4]],
    ["2026-05-01", [1, 2]],
  ]);
});

test("entries are newest first, with unknown dates last", () => {
  const history = getShowHistory(
    createMarks(1, [1], { watchedAt: "2026-06-01" }),
    createMarks(1, [2], { watchedAt: null }),
    createMarks(1, [3], { watchedAt: "2026-05-31" }),
  );
  expect(history).toEqual([
    ["2026-06-01", [1]],
    ["2026-05-31", [3]],
    [null, [2]],
  ]);
});

test("a timestamp falls on its day in the device's time zone", () => {
  const watchedAt = new Date(2026, 4, 31, 23, 59).getTime();
  expect(getShowHistory(createMarks(1, [1], { watchedAt }))).toEqual([["2026-05-31", [1]]]);
});

test("a page extends to the end of its last month", () => {
  expect(takeMonths(["2026-06", "2026-05", "2026-05", "2026-04"], 2)).toEqual([
    "2026-06",
    "2026-05",
    "2026-05",
  ]);
});

test("a page can end among the unknown dates", () => {
  expect(takeMonths(["2026-06", null, null], 2)).toEqual(["2026-06", null]);
});
