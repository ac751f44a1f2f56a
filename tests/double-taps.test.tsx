import { fireEvent, screen } from "expo-router/testing-library";

import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/double-tap-guard";
import { dismissTitle } from "@/store/library-actions";

import { getAlert } from "./support/alerts";
import { advanceTime } from "./support/clock";
import { createFile, toPickedFile } from "./support/import-fixtures";
import {
  chooseMenuAction,
  goBack,
  pressButton,
  pressElement,
  typeInSearchBar,
} from "./support/interactions";
import { renderApp } from "./support/render-app";
import { ARRIVAL, HEAT } from "./support/title-fixtures";

const TRACKER_PATH = "/episodes/95396";

async function pressImmediately(name: string): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime();
}

describe("a second tap at the same position", () => {
  test("does not mark another episode from Next up", async () => {
    await renderApp({ path: TRACKER_PATH });
    await pressButton("Mark S1E1 watched");
    await pressImmediately("Mark S1E2 watched");
    expect(screen.getByText("1/19")).toBeOnTheScreen();
  });

  test.each([
    ["/", "Add Severance to Watchlist", "Remove Severance from Watchlist"],
    ["/title/tv/95396", "Watchlist", "Watchlist"],
  ])("does not offer to remove a title added on %s", async (path, firstName, secondName) => {
    await renderApp({ path });
    await pressButton(firstName);
    await pressImmediately(secondName);
    expect(getAlert()).toBeNull();
  });

  test("does not unmark a season", async () => {
    await renderApp({ path: TRACKER_PATH });
    await pressButton("Mark season watched");
    await pressImmediately("Mark season unwatched");
    expect(screen.getByText("9/19")).toBeOnTheScreen();
  });

  test("does not mark another episode from Continue watching", async () => {
    await renderApp({ library: [{ name: "Dark", markCount: 1 }] });
    await pressButton("Mark Dark season 1 episode 2 watched");
    await pressImmediately("Mark Dark season 1 episode 3 watched");
    expect(screen.getByText("Marked S1E2 watched")).toBeOnTheScreen();
  });

  test("does not mark the show whose card replaces a finished one", async () => {
    await renderApp({
      library: [
        { name: "Dark", markCount: 25 },
        { name: "Andor", markCount: 1, daysAgo: 5 },
      ],
    });
    await pressButton("Mark Dark season 3 episode 8 watched");
    await pressImmediately("Mark Andor season 1 episode 2 watched");
    expect(screen.getByText("Marked S3E8 watched")).toBeOnTheScreen();
  });

  test("does not press an Undo that has just appeared", async () => {
    await renderApp({ path: TRACKER_PATH });
    await pressButton("Mark S1E1 watched");
    await pressImmediately("Undo");
    expect(screen.getByText("1/19")).toBeOnTheScreen();
  });

  test("does not undo a toast's Mark all episodes", async () => {
    await renderApp({ path: "/search" });
    await typeInSearchBar("severance");
    await chooseMenuAction("Add Severance", "Watched");
    await pressButton("Mark all episodes");
    await pressImmediately("Undo");
    expect(screen.getByText("Marked 19 episodes watched")).toBeOnTheScreen();
  });

  test("does not hide a second pick of Tonight", async () => {
    await renderApp({
      path: "/tonight",
      library: [
        { name: "Arrival", list: "watchlist" },
        { name: "Her", list: "watchlist" },
      ],
    });
    await pressButton("Not tonight");
    await pressImmediately("Not tonight");
    expect(screen.getByText("Where to watch")).toBeOnTheScreen();
  });

  test("does not restore a second dismissed title", async () => {
    await renderApp({
      path: "/not-interested",
      prepare: ({ store }) => [HEAT, ARRIVAL].forEach((title) => dismissTitle(store, title)),
    });
    await pressButton("Restore Arrival");
    await pressImmediately("Restore Heat");
    expect(screen.getByText("Heat")).toBeOnTheScreen();
  });

  test("does not undo an import", async () => {
    const file = toPickedFile(createFile("watched.csv", "Name,Year", "Arrival,2016"));
    const files = { pickFiles: async () => [file], shareJsonFile: jest.fn() };
    await renderApp({ path: "/import", services: { files } });
    await pressButton("Choose files");
    await advanceTime(2000);
    await pressButton("Import 1 title");
    await pressImmediately("Undo");
    expect(screen.getByText("1 title imported")).toBeOnTheScreen();
  });

  test("does not open a title twice", async () => {
    await renderApp({ path: "/person/9273" });
    const row = screen.getByRole("button", { name: /^Arrival/ });
    await pressElement(row);
    await pressElement(row);
    await goBack();
    expect(screen).toHavePathname("/person/9273");
  });
});

test("Next up marks another episode once the double tap interval has passed", async () => {
  await renderApp({ path: TRACKER_PATH });
  await pressButton("Mark S1E1 watched");
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await pressButton("Mark S1E2 watched");
  expect(screen.getByText("2/19")).toBeOnTheScreen();
});
