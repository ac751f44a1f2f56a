import { fireEvent, screen } from "expo-router/testing-library";

import type { NamedEntry } from "../dev/libraries/named-entries";
import { answerAlert, getAlert } from "./support/alerts";
import { advanceTime } from "./support/clock";
import {
  chooseMenuAction,
  pressButton,
  pressElement,
  swipeRow,
  typeInSearchBar,
} from "./support/interactions";
import { getLibraryTitles } from "./support/library-rows";
import { renderApp, type RenderAppOptions, type RenderedApp } from "./support/render-app";

const WATCHED_TITLES: NamedEntry[] = [
  { name: "Arrival", list: "watched", daysAgo: 1 },
  { name: "Shōgun", list: "watched", daysAgo: 2 },
  { name: "Her", list: "watched", daysAgo: 3 },
];

function renderLibrary(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({ path: "/library", library: WATCHED_TITLES, ...options });
}

async function selectList(label: string): Promise<void> {
  await pressElement(screen.getByRole("tab", { name: new RegExp(`^${label}`) }));
}

async function chooseSwipeAction(title: string, actionLabel: string): Promise<void> {
  await swipeRow(screen.getByText(title));
  await pressButton(actionLabel);
}

describe("an empty library", () => {
  test.each(["Watched", "Watchlist"])(
    "acceptance check 1: %s offers a button that opens Search",
    async (label) => {
      await renderLibrary({ library: [] });
      await selectList(label);
      expect(screen.getByText("Nothing here yet")).toBeOnTheScreen();
      await pressButton("Search for a title");
      expect(screen).toHavePathname("/search");
    },
  );
});

describe("lists", () => {
  const library: NamedEntry[] = [
    ...WATCHED_TITLES,
    { name: "Sicario", list: "watchlist", daysAgo: 9 },
  ];

  test("acceptance check 3: a title moved to Watched leaves the Watchlist and comes first", async () => {
    await renderLibrary({ library });
    await selectList("Watchlist");
    await chooseSwipeAction("Sicario", "Move to Watched");
    expect(getLibraryTitles()).toEqual([]);
    await selectList("Watched");
    expect(getLibraryTitles()).toEqual(["Sicario", "Arrival", "Shōgun", "Her"]);
  });

  test("each list shows its count", async () => {
    await renderLibrary({ library });
    expect(screen.getByRole("tab", { name: "Watched · 3" })).toBeSelected();
    expect(screen.getByRole("tab", { name: "Watchlist · 1" })).not.toBeSelected();
  });

  test("the Watchlist opens first while Watched is empty", async () => {
    await renderLibrary({ library: [{ name: "Sicario", list: "watchlist" }] });
    expect(getLibraryTitles()).toEqual(["Sicario"]);
  });

  test("VoiceOver can move a title without a swipe", async () => {
    await renderLibrary();
    fireEvent(screen.getByText("Her"), "accessibilityAction", {
      nativeEvent: { actionName: "Move to Watchlist" },
    });
    await selectList("Watchlist");
    expect(getLibraryTitles()).toEqual(["Her"]);
  });

  test("a move made offline survives a restart", async () => {
    const app = await renderLibrary({ isOnline: false });
    await chooseSwipeAction("Her", "Move to Watchlist");
    await app.restart();
    expect(getLibraryTitles()).toEqual(["Arrival", "Shōgun"]);
  });

  test("a failing storage write is reported and changes nothing", async () => {
    const app = await renderLibrary({ isOnline: false });
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    jest.spyOn(app.services.openStorage("library"), "set").mockImplementation(() => {
      throw new Error("No space left on device");
    });
    await chooseSwipeAction("Her", "Move to Watchlist");
    expect(getAlert()?.title).toBe("Couldn’t save this change");
    expect(getLibraryTitles()).toEqual(["Arrival", "Shōgun", "Her"]);
  });
});

describe("Remove", () => {
  async function removeSecondTitle(answer: string): Promise<void> {
    await renderLibrary();
    await chooseSwipeAction("Shōgun", "Remove");
    await answerAlert(answer);
  }

  test("removes the title after confirmation", async () => {
    await removeSecondTitle("Remove");
    expect(getLibraryTitles()).toEqual(["Arrival", "Her"]);
  });

  test("keeps the title when cancelled", async () => {
    await removeSecondTitle("Cancel");
    expect(getLibraryTitles()).toEqual(["Arrival", "Shōgun", "Her"]);
  });

  test("Undo restores the title at its index", async () => {
    await removeSecondTitle("Remove");
    await pressButton("Undo");
    expect(getLibraryTitles()).toEqual(["Arrival", "Shōgun", "Her"]);
  });

  test("Undo is offered for 5 seconds", async () => {
    await removeSecondTitle("Remove");
    await advanceTime(4800);
    expect(screen.getByText("Undo")).toBeOnTheScreen();
    await advanceTime(300);
    expect(screen.queryByText("Undo")).toBeNull();
  });
});

describe("sorting", () => {
  test("acceptance check 12: Rating uses the user's, then the community's, with unrated last", async () => {
    await renderLibrary({
      library: [
        { name: "Untitled Lighthouse Project", list: "watched" },
        { name: "Interstellar", list: "watched", userRating: 5 },
        { name: "Arrival", list: "watched" },
        { name: "Sicario", list: "watched", userRating: 9 },
      ],
    });
    await chooseMenuAction(/^Sort by/, "Rating");
    expect(getLibraryTitles()).toEqual([
      "Sicario",
      "Arrival",
      "Interstellar",
      "Untitled Lighthouse Project",
    ]);
  });

  test("the direction can be reversed", async () => {
    await renderLibrary();
    await chooseMenuAction(/^Sort by/, "Ascending");
    expect(getLibraryTitles()).toEqual(["Her", "Shōgun", "Arrival"]);
  });

  test("the default sort applies at launch", async () => {
    await renderLibrary({ settings: { defaultSort: "title", sortDescending: false } });
    expect(getLibraryTitles()).toEqual(["Arrival", "Her", "Shōgun"]);
  });
});

describe("filtering", () => {
  test("search ignores accents and works offline", async () => {
    await renderLibrary({ isOnline: false });
    await typeInSearchBar("shogun");
    expect(getLibraryTitles()).toEqual(["Shōgun"]);
  });

  test("a search without matches names the query", async () => {
    await renderLibrary();
    await typeInSearchBar("zodiac");
    expect(screen.getByText("No matches for 'zodiac'")).toBeOnTheScreen();
  });

  test("the Movies chip hides shows", async () => {
    await renderLibrary();
    await pressButton("Movies");
    expect(getLibraryTitles()).toEqual(["Arrival", "Her"]);
  });

  test("shows can be filtered by status", async () => {
    await renderLibrary({
      library: [
        { name: "Severance", list: "watched", markCount: 12 },
        { name: "Dark", list: "watched", markCount: 26 },
      ],
    });
    await pressButton("Shows");
    await chooseMenuAction("Any status", "Caught up");
    expect(getLibraryTitles()).toEqual(["Dark"]);
  });

  test("On my services keeps the titles that stream on a chosen service", async () => {
    const netflixId = 8;
    await renderLibrary({
      library: [
        { name: "Severance", list: "watchlist" },
        { name: "Dark", list: "watchlist" },
      ],
      settings: { providerIds: [netflixId] },
    });
    await pressButton("On my services");
    expect(getLibraryTitles()).toEqual(["Dark"]);
  });
});

test("a show's row gives its next episode and progress offline", async () => {
  await renderLibrary({
    library: [{ name: "Severance", list: "watched", markCount: 12 }],
    isOnline: false,
  });
  expect(screen.getByText("S2E4 · 12/19")).toBeOnTheScreen();
});
