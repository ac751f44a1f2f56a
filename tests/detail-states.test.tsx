import { screen } from "expo-router/testing-library";

import { addTitle } from "@/store/library-actions";

import { advanceTime } from "./support/clock";
import { pressButton } from "./support/interactions";
import { renderApp } from "./support/render-app";
import { createTitle } from "./support/title-fixtures";

describe.each([
  ["Title Detail", "/title/movie/329865", "Where to watch"],
  ["Cast and crew", "/credits/movie/329865", "Louise Banks"],
  ["Person Detail", "/person/9273", "Amy Adams"],
  ["Collection", "/collection/8091", "Seen 0 of 4"],
])("%s", (_screenName, path, loadedText) => {
  test("shows a skeleton while it loads", async () => {
    await renderApp({ path, prepare: ({ catalog }) => catalog.setFault("late") });
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  test("loads on a retry after a server error", async () => {
    const app = await renderApp({
      path,
      prepare: ({ catalog }) => catalog.setFault("server-error"),
    });
    await advanceTime(1000);
    app.catalog.setFault("none");
    await pressButton("Try again");
    expect(screen.getByText(loadedText)).toBeOnTheScreen();
  });

  test("says that the device is offline until it reconnects", async () => {
    const app = await renderApp({ path, isOnline: false });
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();

    await app.setOnline(true);
    expect(screen.getByText(loadedText)).toBeOnTheScreen();
  });

  test("opens offline from the cache after a restart", async () => {
    const app = await renderApp({ path });
    await app.setOnline(false);
    await app.restart();
    expect(screen.getByText(loadedText)).toBeOnTheScreen();
  });
});

test.each(["/title/book/11", "/title/movie/1e3", "/credits/tv/0", "/person/-1", "/collection/x"])(
  "the invalid link %s shows the not-found screen",
  async (path) => {
    await renderApp({ path });
    expect(screen.getByText("Page not found")).toBeOnTheScreen();
  },
);

test.each(["/title/movie/7", "/person/7777777", "/collection/7"])(
  "%s, which the catalog lacks, shows the not-found screen",
  async (path) => {
    await renderApp({ path });
    expect(screen.getByText("Page not found")).toBeOnTheScreen();
  },
);

test("Title Detail shows the pressed row's title before the catalog responds", async () => {
  const app = await renderApp({ path: "/person/9273" });
  app.catalog.setFault("never");
  await pressButton(/^Arrival/);
  expect(screen.getByRole("heading", { name: "Arrival" })).toBeOnTheScreen();
});

test("a library title opens offline from its saved record", async () => {
  await renderApp({
    path: "/title/movie/329865",
    library: [{ name: "Arrival", list: "watchlist" }],
    isOnline: false,
  });
  expect(screen.getByRole("heading", { name: "Arrival" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Watchlist" })).toBeSelected();
});

test("a library title that the catalog has deleted can still be moved", async () => {
  await renderApp({
    path: "/title/movie/7",
    prepare: ({ store }) => addTitle(store, createTitle(7), "watchlist"),
  });
  await pressButton("Watched");
  expect(screen.getByRole("button", { name: "Watched" })).toBeSelected();
});
