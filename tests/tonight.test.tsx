import { screen } from "expo-router/testing-library";
import { openBrowserAsync } from "expo-web-browser";

import { DAY_MS, MINUTE_MS } from "@/core/dates/durations";

import type { NamedEntry } from "../dev/libraries/named-entries";
import { advanceTime } from "./support/clock";
import { chooseMenuAction, goBack, pressButton, pressElement } from "./support/interactions";
import { renderApp, type RenderedApp } from "./support/render-app";

const NETFLIX_ID = 8;
const APPLE_TV_STORE_ID = 2;

const LIBRARY: NamedEntry[] = [
  { name: "Severance", markCount: 12, daysAgo: 1 },
  ...["Prisoners", "Past Lives", "Sicario", "Primer"].map((name) => ({
    name,
    list: "watchlist" as const,
  })),
];

function renderTonight(providerIds: number[] = [], library = LIBRARY): Promise<RenderedApp> {
  return renderApp({ path: "/tonight", library, settings: { region: "GB", providerIds } });
}

function getPickTitles(): string[] {
  return screen
    .queryAllByLabelText(/Ends/)
    .map(({ props }) => props.accessibilityLabel.split(",")[0]);
}

describe("picks", () => {
  test("three picks mix the Watchlist with a next episode", async () => {
    await renderTonight();
    expect(getPickTitles()).toEqual(["Prisoners", "Severance", "Past Lives"]);
  });

  test("they keep their order while recommendation lists load", async () => {
    await renderApp({ path: "/tonight", library: "sample" });
    const initialTitles = getPickTitles();
    await advanceTime(MINUTE_MS);
    expect(initialTitles).toHaveLength(3);
    expect(getPickTitles()).toEqual(initialTitles);
  });

  test("they need no connection", async () => {
    await renderApp({ path: "/tonight", library: LIBRARY, isOnline: false });
    expect(getPickTitles()).toHaveLength(3);
  });

  test("a pick shows its length, end time, service and reason", async () => {
    await renderTonight();
    expect(
      screen.getByLabelText(
        /^Severance, S2E4 · 50m · Ends .+, On Apple TV, You watched S2E3 yesterday$/,
      ),
    ).toBeOnTheScreen();
  });

  test("the next page continues the list", async () => {
    await renderTonight();
    await pressButton("Show two more");
    expect(getPickTitles()).toEqual(["Sicario", "Primer"]);
  });

  test("the last page leads back to the first", async () => {
    await renderTonight();
    await pressButton("Show two more");
    await pressButton("Start over");
    expect(getPickTitles()[0]).toBe("Prisoners");
  });

  test("Where to watch opens the offer link", async () => {
    await renderTonight();
    await pressButton("Where to watch");
    expect(jest.mocked(openBrowserAsync).mock.lastCall?.[0]).toBe(
      "https://www.themoviedb.org/movie/146233/watch?locale=GB",
    );
  });

  test("an empty library explains where picks come from", async () => {
    await renderTonight([], []);
    expect(screen.getByText("Nothing lined up")).toBeOnTheScreen();
  });

  test("an empty library leads to Search", async () => {
    await renderTonight([], []);
    await pressButton("Search for a title");
    expect(screen).toHavePathname("/search");
  });
});

describe("filters", () => {
  test("a time limit removes longer titles", async () => {
    await renderTonight();
    await pressButton("2 hours");
    expect(getPickTitles()).toEqual(["Past Lives", "Severance", "Primer"]);
  });

  test("a genre keeps only its titles", async () => {
    await renderTonight();
    await chooseMenuAction("Genre", "Romance");
    expect(getPickTitles()).toEqual(["Past Lives"]);
  });

  test("the user's services apply from the start", async () => {
    await renderTonight([NETFLIX_ID]);
    expect(getPickTitles()).toEqual(["Prisoners", "Past Lives"]);
  });

  test("My services opens the picker if none is chosen, and then applies the choice", async () => {
    await renderTonight();
    await pressButton("My services");
    await pressElement(screen.getByRole("checkbox", { name: "Amazon Prime Video" }));
    await goBack();
    expect(getPickTitles()).toEqual(["Sicario"]);
  });

  test("a store that only rents a title does not count as a service", async () => {
    await renderTonight([APPLE_TV_STORE_ID]);
    expect(screen.getByText("Nothing fits tonight")).toBeOnTheScreen();
  });

  test("when nothing fits, one button relaxes only the filter that is responsible", async () => {
    await renderTonight([NETFLIX_ID]);
    await pressButton("30 min");
    await pressButton("Allow any length");
    expect(getPickTitles()).toEqual(["Prisoners", "Past Lives"]);
  });
});

describe("Not tonight", () => {
  test("the next candidate replaces the pick", async () => {
    await renderTonight();
    await pressButton("Not tonight");
    expect(getPickTitles()).toEqual(["Past Lives", "Severance", "Sicario"]);
  });

  test("Undo restores the pick", async () => {
    await renderTonight();
    await chooseMenuAction("More options for Severance", "Not tonight");
    await pressButton("Undo");
    expect(getPickTitles()).toContain("Severance");
  });

  test("the pick stays hidden after a restart", async () => {
    const app = await renderTonight();
    await pressButton("Not tonight");
    await app.restart();
    expect(getPickTitles()[0]).toBe("Past Lives");
  });

  test("the pick returns after a day", async () => {
    await renderApp({ path: "/tonight", library: LIBRARY, isOnline: false });
    await pressButton("Not tonight");
    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(MINUTE_MS);
    expect(getPickTitles()[0]).toBe("Prisoners");
  });
});
