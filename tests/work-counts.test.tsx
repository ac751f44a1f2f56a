import { act } from "expo-router/testing-library";

import { SwipeRow } from "@/components/ui/swipe-row";
import { MINUTE_MS } from "@/core/dates/durations";
import type { AppStore } from "@/store/app-store";
import { rateTitle } from "@/store/library-actions";
import { writeRecords } from "@/store/records/write-records";

import { advanceTime } from "./support/clock";
import { chooseMenuAction, pressButton, selectTab, typeInSearchBar } from "./support/interactions";
import { getLibraryTitles } from "./support/library-rows";
import { createMarkChanges } from "./support/record-fixtures";
import { renderApp } from "./support/render-app";
import { ARRIVAL, DARK } from "./support/title-fixtures";

// Counts the renders of the Library's rows.
jest.mock("@/components/ui/swipe-row", () => ({
  SwipeRow: jest.fn(jest.requireActual("@/components/ui/swipe-row").SwipeRow),
}));

test.each([
  ["a rating", "Arrival", (store: AppStore) => rateTitle(store, ARRIVAL, 3)],
  [
    "an episode mark",
    "Dark",
    (store: AppStore) => writeRecords(store, createMarkChanges(DARK.tmdbId, 1)),
  ],
])(
  "%s re-renders only the Library row of %s",
  async (_description, expectedTitle, changeLibrary) => {
    const library = [
      { name: "Arrival" },
      { name: "Heat" },
      { name: "Dark" },
      { name: "Andor", markCount: 3 },
    ];
    const app = await renderApp({ path: "/library", library });
    await advanceTime(MINUTE_MS);
    jest.mocked(SwipeRow).mockClear();

    act(() => void changeLibrary(app.getStore()));
    await advanceTime(MINUTE_MS);

    const renderedLabels = jest
      .mocked(SwipeRow)
      .mock.calls.map(([props]) => props.accessibilityLabel);
    expect(renderedLabels).toEqual([expect.stringContaining(expectedTitle)]);
  },
);

test("a change re-renders no row of a hidden Library", async () => {
  const app = await renderApp({ path: "/library", library: [{ name: "Arrival" }] });
  await selectTab("Settings");
  jest.mocked(SwipeRow).mockClear();

  act(() => void rateTitle(app.getStore(), ARRIVAL, 3));
  await advanceTime(MINUTE_MS);

  expect(SwipeRow).not.toHaveBeenCalled();
});

test("opening, sorting, filtering and searching the Library makes no catalog request", async () => {
  const { requests } = await renderApp({ path: "/settings", library: "sample" });
  await advanceTime(5 * MINUTE_MS);
  const backgroundRequestCount = requests.length;

  await selectTab("Library");
  await chooseMenuAction(/^Sort by/, "Rating");
  await pressButton("Shows");
  await typeInSearchBar("dark");
  await advanceTime(MINUTE_MS);
  expect(requests.slice(backgroundRequestCount)).toEqual([]);
});

test("a Library of 5,000 titles mounts fewer than 30 rows", async () => {
  await renderApp({ path: "/library", library: "large", isOnline: false });
  const rowCount = getLibraryTitles().length;
  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(30);
});
