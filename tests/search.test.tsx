import { fireEvent, screen } from "expo-router/testing-library";
import { ScrollView } from "react-native";

import { advanceTime } from "./support/clock";
import { chooseMenuAction, pressButton, selectTab, typeInSearchBar } from "./support/interactions";
import { getLibraryTitles } from "./support/library-rows";
import { renderApp, type RenderAppOptions, type RenderedApp } from "./support/render-app";

async function renderSearch(query: string, options: RenderAppOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({ path: "/search", ...options });
  await typeInSearchBar(query);
  return app;
}

function getSearchParameters({ requests }: RenderedApp, name = "query"): (string | null)[] {
  return requests
    .filter(({ pathname }) => pathname === "/3/search/multi")
    .map(({ searchParams }) => searchParams.get(name));
}

describe("quick-add", () => {
  test("acceptance check 2: the added title is first in the Watchlist", async () => {
    await renderSearch("arrival", { library: [{ name: "Her", list: "watchlist" }] });
    await chooseMenuAction("Add Arrival", "Watchlist");
    await selectTab("Library");
    expect(getLibraryTitles()).toEqual(["Arrival", "Her"]);
  });

  test.each(["Watchlist", "Watched"])(
    "acceptance check 4: adding a Watchlist title to %s keeps one entry",
    async (list) => {
      await renderSearch("arrival", { library: [{ name: "Arrival", list: "watchlist" }] });
      await chooseMenuAction("Add Arrival", list);
      await selectTab("Library");
      expect(screen.getByRole("tab", { name: /·/ })).toHaveTextContent(`${list} · 1`);
    },
  );

  test("the result shows its list", async () => {
    await renderSearch("arrival");
    await chooseMenuAction("Add Arrival", "Watched");
    expect(screen.getByLabelText("Arrival, 2016, Movie, Watched")).toBeOnTheScreen();
  });

  test("a show added to Watched offers to mark all episodes", async () => {
    await renderSearch("severance");
    await chooseMenuAction("Add Severance", "Watched");
    await pressButton("Mark all episodes");
    await selectTab("Library");
    expect(screen.getByText("19/19")).toBeOnTheScreen();
  });
});

describe("requests", () => {
  test("one character sends nothing", async () => {
    expect(getSearchParameters(await renderSearch("a"))).toEqual([]);
  });

  test("only the text at a pause of 300 ms is sent", async () => {
    const app = await renderSearch("");
    await typeInSearchBar("ar", 290);
    await typeInSearchBar("arr", 400);
    expect(getSearchParameters(app)).toEqual(["arr"]);
  });

  test.each([
    ["URL delimiters", "fast & furious #1?page=2"],
    ["emoji", "🎬🍿"],
    ["right-to-left text", "وجدة"],
    ["500 characters", "x".repeat(500)],
  ])("a query with %s arrives unchanged", async (_description, query) => {
    expect(getSearchParameters(await renderSearch(query))).toEqual([query]);
  });

  test("scrolling to the end requests each page once", async () => {
    const app = await renderSearch("the");
    fireEvent(screen.getByText("People"), "endReached");
    await advanceTime();
    expect(getSearchParameters(app, "page")).toEqual(["1", "2", "3"]);
  });
});

describe("results", () => {
  test("a title opens Title Detail", async () => {
    await renderSearch("arrival");
    await pressButton("Arrival, 2016, Movie");
    expect(screen).toHavePathname("/title/movie/329865");
  });

  test("a person opens Person Detail", async () => {
    await renderSearch("amy adams");
    await pressButton(/^Amy Adams/);
    expect(screen).toHavePathname("/person/9273");
  });

  test("a new query scrolls the list to its top, below the header", async () => {
    await renderSearch("the");
    const list = screen.UNSAFE_getAllByType(ScrollView)[0]!;
    fireEvent.scroll(list, { nativeEvent: { contentOffset: { x: 0, y: 500 } } });
    await typeInSearchBar("star");
    expect(list.instance.scrollTo).toHaveBeenLastCalledWith({ x: 0, y: -44, animated: false });
  });

  test("the Shows chip hides movies", async () => {
    await renderSearch("dark");
    await pressButton("Shows");
    expect(screen.getByText("Dark")).toBeOnTheScreen();
    expect(screen.queryByText("The Dark Knight")).toBeNull();
  });

  test("the previous results stay while the next load", async () => {
    const app = await renderSearch("arrival");
    app.catalog.setFault("late");
    await typeInSearchBar("sicario");
    expect(screen.getByText("The Arrival")).toBeOnTheScreen();
  });

  test("a late response does not replace a newer one", async () => {
    const app = await renderSearch("");
    app.catalog.setFault("late");
    await typeInSearchBar("arrival");
    app.catalog.setFault("none");
    await typeInSearchBar("sicario", 5000);
    expect(screen.getByText("Sicario")).toBeOnTheScreen();
    expect(screen.queryByText("The Arrival")).toBeNull();
  });
});

describe("without results", () => {
  test("acceptance check 11: Search says that it needs a connection", async () => {
    await renderSearch("arrival", { isOnline: false });
    expect(screen.getByText("Search needs a connection")).toBeOnTheScreen();
  });

  test("reconnecting runs the search", async () => {
    const app = await renderSearch("arrival", { isOnline: false });
    await app.setOnline(true);
    expect(screen.getByText("The Arrival")).toBeOnTheScreen();
  });

  test("no matches names the query", async () => {
    await renderSearch("qqzz");
    expect(screen.getByText("No matches for 'qqzz'")).toBeOnTheScreen();
  });

  test("a failed search can be retried", async () => {
    const app = await renderSearch("");
    app.catalog.setFault("server-error");
    await typeInSearchBar("arrival", 2000);
    app.catalog.setFault("none");
    await pressButton("Try again");
    expect(screen.getByText("The Arrival")).toBeOnTheScreen();
  });
});

describe("recent searches", () => {
  test("one can be repeated after a restart", async () => {
    const app = await renderSearch("arrival");
    await app.restart();
    await pressButton("arrival");
    expect(await screen.findByText("The Arrival")).toBeOnTheScreen();
  });

  test("Clear removes them", async () => {
    await renderSearch("arrival");
    await typeInSearchBar("");
    await pressButton("Clear recent searches");
    expect(screen.queryByText("arrival")).toBeNull();
  });
});
