import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { fireEvent, screen } from "expo-router/testing-library";

import { addTitle, removeTitle } from "@/store/library-actions";

import { goBack, navigateTo, pressButton } from "./support/interactions";
import { createTitle } from "./support/recommendation-fixtures";
import { renderApp } from "./support/render-app";

const ARRIVAL = { name: "Arrival", list: "watched", userRating: 9, daysAgo: 1 };
const SEVERANCE = { name: "Severance", list: "watched", markCount: 12, daysAgo: 3 };

describe("History", () => {
  test("opens from Library and lists a movie under its day", async () => {
    await renderApp({ path: "/library", library: [ARRIVAL] });
    await pressButton("History");
    expect(screen.getByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Arrival, 2016 · Movie")).toBeOnTheScreen();
  });

  test.each([ARRIVAL, { ...SEVERANCE, markCount: 1 }])(
    "the watch date of $name can be changed",
    async (entry) => {
      await renderApp({ path: "/history", library: [entry] });
      await pressButton(/^Change date/);
      fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, new Date(2024, 2, 5));
      await pressButton(/^Watched on/);
      expect(screen.getByRole("heading", { name: "Mar 5, 2024" })).toBeOnTheScreen();
    },
  );

  test("a watch date can be set to unknown", async () => {
    await renderApp({ path: "/history", library: [ARRIVAL] });
    await pressButton(/^Change date/);
    await pressButton("I don’t remember");
    expect(screen.getByRole("heading", { name: "Date unknown" })).toBeOnTheScreen();
  });

  test("the marks of a removed show are hidden", async () => {
    await renderApp({
      path: "/history",
      library: [SEVERANCE],
      prepare: ({ store }) => removeTitle(store, { mediaType: "tv", tmdbId: 95_396 }),
    });
    expect(screen.getByText("Nothing watched yet")).toBeOnTheScreen();
  });

  test("the empty state leads to Search", async () => {
    await renderApp({ path: "/history" });
    await pressButton("Search for a title");
    expect(screen).toHavePathname("/search");
  });
});

describe("Statistics", () => {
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
});
