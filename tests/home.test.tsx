import { act, screen } from "expo-router/testing-library";
import { RefreshControl } from "react-native";

import { SECOND_MS } from "@/core/dates/durations";
import { addTitles } from "@/store/library-actions";
import { rankingsAtom } from "@/store/recommendations/recommendation-atoms";

import { advanceTime } from "./support/clock";
import { getHeadings } from "./support/headings";
import {
  chooseMenuAction,
  getMenuActionTitles,
  pressButton,
  selectTab,
  setAppState,
  typeInSearchBar,
} from "./support/interactions";
import { renderApp } from "./support/render-app";
import { createTitle } from "./support/title-fixtures";

const LIBRARY = [{ name: "Arrival", userRating: 9 }];
const ARRIVAL_ID = 329865;
const HER_ID = 152601;
const FIRST_FOR_YOU_SLIDE = "Interstellar, 2014 · Adventure, Because you rated Arrival 9";
const FIRST_TRENDING_SLIDE = "Severance, 2022 · Drama, No. 1 this week";

async function pullToRefresh(): Promise<void> {
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advanceTime();
}

describe("with an empty library", () => {
  test("For you is hidden", async () => {
    await renderApp();
    expect(screen.getByLabelText(FIRST_TRENDING_SLIDE)).toBeOnTheScreen();
    expect(screen.queryByText("For you")).toBeNull();
  });

  test("trending titles and collections fill the screen", async () => {
    await renderApp();
    expect(getHeadings()).toEqual(["Trending movies", "Trending shows", "Collections"]);
  });

  test("For you appears when several titles arrive at once", async () => {
    const app = await renderApp();
    act(
      () =>
        void addTitles(app.getStore(), [createTitle(ARRIVAL_ID), createTitle(HER_ID)], "watched"),
    );
    await advanceTime(SECOND_MS);
    expect(screen.getByRole("button", { name: "For you" })).toBeSelected();
  });
});

describe("carousel", () => {
  test("a For you slide opens Title Detail", async () => {
    await renderApp({ library: LIBRARY });
    await pressButton(FIRST_FOR_YOU_SLIDE);
    expect(screen).toHavePathname("/title/movie/157336");
  });

  test("a Collections slide opens its collection", async () => {
    await renderApp();
    await pressButton("Collections");
    await pressButton("View The Dark Knight Collection");
    expect(screen).toHavePathname("/collection/263");
  });

  test("a recommendation offers both lists and Not interested", async () => {
    await renderApp({ library: LIBRARY });
    expect(getMenuActionTitles("More options for Interstellar")).toEqual([
      "Watchlist",
      "Watched",
      "Not interested",
    ]);
  });

  test("an added slide stays with its checkmark while further lists load", async () => {
    await renderApp({ library: LIBRARY });
    await pressButton("Add Interstellar to Watchlist");
    await advanceTime(3 * SECOND_MS);
    expect(screen.getByLabelText("Remove Interstellar from Watchlist")).toBeOnTheScreen();
  });

  test("pull to refresh replaces an added slide", async () => {
    await renderApp({ library: LIBRARY });
    await pressButton("Add Interstellar to Watchlist");
    await pullToRefresh();
    expect(screen.queryByLabelText(FIRST_FOR_YOU_SLIDE)).toBeNull();
  });

  test("a return to the foreground replaces an added slide", async () => {
    await renderApp({ library: LIBRARY });
    await pressButton("Add Interstellar to Watchlist");
    await setAppState("background");
    await setAppState("active");
    await advanceTime(SECOND_MS);
    expect(screen.queryByLabelText(FIRST_FOR_YOU_SLIDE)).toBeNull();
  });

  test("Not interested removes a title from For you and Top picks", async () => {
    await renderApp({ library: [{ name: "Dark" }] });
    expect(screen.getAllByLabelText(/^Stranger Things, .*Dark/)).toHaveLength(2);
    await chooseMenuAction("More options for Stranger Things", "Not interested");
    expect(screen.queryAllByLabelText(/^Stranger Things, .*Dark/)).toHaveLength(0);
  });

  test("Undo restores a dismissed slide", async () => {
    await renderApp({ library: LIBRARY });
    await chooseMenuAction("More options for Interstellar", "Not interested");
    await pressButton("Undo");
    expect(screen.getByLabelText(FIRST_FOR_YOU_SLIDE)).toBeOnTheScreen();
  });
});

describe("after an addition on another tab", () => {
  async function addDarkFromSearch(): Promise<void> {
    await selectTab("Search");
    await typeInSearchBar("dark");
    await chooseMenuAction("Add Dark", "Watchlist");
  }

  test("nothing is ranked while Home is hidden", async () => {
    const app = await renderApp();
    const rankings = app.getStore().get(rankingsAtom);
    await addDarkFromSearch();
    expect(app.getStore().get(rankingsAtom)).toBe(rankings);
  });

  test("returning to Home recommends from the new title", async () => {
    await renderApp();
    await addDarkFromSearch();
    await selectTab("Home");
    expect(
      screen.getByLabelText("Severance, 2022 · Drama, Because Dark is on your Watchlist"),
    ).toBeOnTheScreen();
  });
});

describe("without a working catalog", () => {
  test("skeletons hold the layout until the responses arrive", async () => {
    await renderApp({ library: LIBRARY, prepare: ({ catalog }) => catalog.setFault("late") });
    expect(getHeadings()).toEqual([
      "Top picks",
      "Trending movies",
      "Trending shows",
      "Collections",
    ]);
    expect(screen.getAllByLabelText("Loading")).toHaveLength(5);
  });

  test("an offline launch shows the saved picks", async () => {
    const app = await renderApp({ library: LIBRARY });
    await app.setOnline(false);
    await app.restart();
    expect(screen.getByLabelText(FIRST_FOR_YOU_SLIDE)).toBeOnTheScreen();
    expect(screen.getByText("Showing saved picks")).toBeOnTheScreen();
  });

  test("Continue watching works offline with nothing cached", async () => {
    await renderApp({ library: [{ name: "Severance", markCount: 12 }], isOnline: false });
    expect(getHeadings()).toEqual(["Couldn’t load these picks", "Continue watching"]);
  });

  test("the picks load when the connection returns", async () => {
    const app = await renderApp({ library: LIBRARY, isOnline: false });
    await app.setOnline(true);
    expect(screen.getByLabelText(FIRST_FOR_YOU_SLIDE)).toBeOnTheScreen();
  });

  test("Try again loads the picks after a failure", async () => {
    const app = await renderApp({
      library: LIBRARY,
      prepare: ({ catalog }) => catalog.setFault("invalid-json"),
    });
    app.catalog.setFault("none");
    await pressButton("Try again");
    expect(screen.getByLabelText(FIRST_FOR_YOU_SLIDE)).toBeOnTheScreen();
  });
});

test("For you and Top picks together send 60 requests on the first day", async () => {
  const { requests } = await renderApp({ library: "sample" });
  await advanceTime(20 * SECOND_MS);
  expect(requests.filter(({ pathname }) => pathname.endsWith("/recommendations"))).toHaveLength(60);
});
