import { screen } from "expo-router/testing-library";

import type { NamedEntry } from "../dev/libraries/named-entries";
import { chooseMenuAction, goBack, navigateTo, pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";

const LIBRARY: NamedEntry[] = [
  { name: "Arrival", userRating: 9 },
  { name: "Dark", list: "watchlist" },
];
const OPTIONS = { path: "/for-you", library: LIBRARY };

function getShownTitles(): string[] {
  return screen
    .queryAllByLabelText(/^Add /)
    .map(({ props }) => (props["aria-label"] ?? props.accessibilityLabel).slice("Add ".length));
}

describe("For you", () => {
  test("a top pick gives its reason", async () => {
    await renderApp(OPTIONS);
    expect(
      screen.getByLabelText(/^Annihilation, .*Because you rated Arrival 9$/),
    ).toBeOnTheScreen();
  });

  test("each seed has a row", async () => {
    await renderApp(OPTIONS);
    expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual([
      "Top picks",
      "Because you rated Arrival 9",
      "Because Dark is on your Watchlist",
    ]);
  });

  test("a top pick is not repeated in a row", async () => {
    await renderApp(OPTIONS);
    expect(screen.getAllByLabelText("Add Annihilation")).toHaveLength(1);
  });

  test("the type and genre chips filter together", async () => {
    await renderApp(OPTIONS);
    await pressButton("Shows");
    await pressButton("Crime");
    expect(getShownTitles().sort()).toEqual([
      "Breaking Bad",
      "Mare of Easttown",
      "Sharp Objects",
      "Sherlock",
      "Slow Horses",
    ]);
  });

  test("a filter without matches can be cleared", async () => {
    await renderApp(OPTIONS);
    await pressButton("Shows");
    await pressButton("Horror");
    await pressButton("Show all picks");
    expect(getShownTitles()).toContain("Annihilation");
  });

  test("an empty library leads to Search", async () => {
    await renderApp({ path: "/for-you" });
    await pressButton("Search for a title");
    expect(screen).toHavePathname("/search");
  });

  test("a failure offers a retry", async () => {
    const app = await renderApp({
      ...OPTIONS,
      prepare: ({ catalog }) => catalog.setFault("server-error"),
    });
    app.catalog.setFault("none");
    await pressButton("Try again");
    expect(getShownTitles()).toContain("Annihilation");
  });
});

describe("Not interested", () => {
  test("the list starts empty", async () => {
    await renderApp({ path: "/not-interested" });
    expect(screen.getByText("Nothing dismissed")).toBeOnTheScreen();
  });

  test("a dismissed title stays hidden after a restart", async () => {
    const app = await renderApp(OPTIONS);
    await chooseMenuAction("Add Annihilation", "Not interested");
    await app.restart();
    expect(getShownTitles()).toContain("Contact");
    expect(getShownTitles()).not.toContain("Annihilation");
  });

  test("a restored title is recommended again", async () => {
    await renderApp(OPTIONS);
    await chooseMenuAction("Add Annihilation", "Not interested");
    await navigateTo("/not-interested");
    await pressButton("Restore Annihilation");
    await goBack();
    expect(getShownTitles()).toContain("Annihilation");
  });
});
