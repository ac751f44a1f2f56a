import { screen } from "expo-router/testing-library";

import { addTitle } from "@/store/library-actions";

import type { NamedEntry } from "../dev/libraries/named-entries";
import { goBack, navigateTo, pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";
import { createTitle } from "./support/title-fixtures";

const ARRIVAL: NamedEntry = { name: "Arrival", list: "watched", userRating: 9, daysAgo: 1 };
const SEVERANCE: NamedEntry = { name: "Severance", list: "watched", markCount: 12, daysAgo: 3 };

test("a Watchlist movie does not count", async () => {
  await renderApp({
    path: "/statistics",
    library: [ARRIVAL, { name: "Her", list: "watchlist" }],
  });
  expect(screen.getByLabelText("1 movie")).toBeOnTheScreen();
});

test.each(["January 2026, 2 hours", "Rated 9, 1 title", "Science Fiction, 1 title"])(
  "VoiceOver reads the chart value %s",
  async (label) => {
    await renderApp({ path: "/statistics", library: [ARRIVAL] });
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  },
);

test("a new mark replaces the stored totals", async () => {
  await renderApp({ path: "/statistics", library: [SEVERANCE] });
  await navigateTo("/episodes/95396");
  await pressButton("Mark S2E4 watched");
  await goBack();
  expect(screen.getByLabelText("13 episodes")).toBeOnTheScreen();
});

test("says when runtimes and genres are unknown", async () => {
  await renderApp({
    path: "/statistics",
    isOnline: false,
    prepare: ({ store }) => addTitle(store, createTitle(1), "watched"),
  });
  expect(screen.getByText("The length of 1 movie or episode isn’t known yet.")).toBeOnTheScreen();
  expect(screen.getByText("The genres of 1 title aren’t known yet.")).toBeOnTheScreen();
});
