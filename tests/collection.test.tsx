import { screen } from "expo-router/testing-library";

import { pressButton } from "./support/interactions";
import { renderApp, type RenderedApp } from "./support/render-app";

function renderHalfWatchedCollection(): Promise<RenderedApp> {
  return renderApp({
    path: "/collection/8091",
    library: [
      { name: "Alien", list: "watched" },
      { name: "Aliens", list: "watched" },
    ],
  });
}

function getBadgeLabels(): string[] {
  return screen.getAllByText(/^Watch(ed|list)$/).map(({ props }) => props.children);
}

test("a collection counts its watched titles", async () => {
  await renderHalfWatchedCollection();
  expect(screen.getByText("Seen 2 of 4")).toBeOnTheScreen();
});

test("adding the rest leaves watched titles in Watched", async () => {
  await renderHalfWatchedCollection();
  await pressButton("Add the rest to Watchlist");
  expect(getBadgeLabels()).toEqual(["Watched", "Watched", "Watchlist", "Watchlist"]);
});

test("adding the rest can be undone", async () => {
  await renderHalfWatchedCollection();
  await pressButton("Add the rest to Watchlist");
  await pressButton("Undo");
  expect(getBadgeLabels()).toEqual(["Watched", "Watched"]);
});

test("a movie's Title Detail links to its collection", async () => {
  await renderApp({ path: "/title/movie/348" });
  await pressButton("Part of Alien Collection");
  expect(screen.getByText("4 movies · 1979–1997")).toBeOnTheScreen();
});
